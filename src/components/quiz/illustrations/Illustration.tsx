import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ILLUSTRATION_LABELS } from '@/data/quiz/illustrationLabels';
import { useLanguage } from '@/hooks/useLanguage';
import type { IllustrationId } from '@/logic/quizQuestion';
import { radius } from '@/theme/tokens';

import { JUNCTIONS } from './junctions';
import { SIGNALS } from './signals';
import { SIGNS } from './signs';
import { STREETS } from './streets';

/** Every drawing fills a 320 × 160 canvas. */
const DRAWINGS: Record<IllustrationId, ReactElement> = {
  ...SIGNS,
  ...SIGNALS,
  ...STREETS,
  ...JUNCTIONS,
};

type Props = { id: IllustrationId };

export const Illustration = memo(function Illustration({ id }: Props): ReactElement {
  const language = useLanguage();
  return (
    <View accessible role="img" aria-label={ILLUSTRATION_LABELS[id][language]} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 320 160">
        {DRAWINGS[id]}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 2,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
  },
});
