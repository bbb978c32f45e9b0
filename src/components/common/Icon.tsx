import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { useToneColor } from '@/hooks/useToneColor';
import type { Tone } from '@/theme/tones';

export type IconName = IoniconsIconName;

type Props = {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
};

/** Decorative: the text or the label beside an icon carries its meaning. */
export function Icon({ name, size = 20, tone = 'default', color }: Props): ReactElement {
  const toneColor = useToneColor(tone);
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
