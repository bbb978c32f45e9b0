import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToneColor } from '@/hooks/useToneColor';
import { colors } from '@/theme/tokens';

import { Icon } from './Icon';

type Props = { isChecked: boolean; checkedColor?: string };

/** The box of a checkbox. The row around it takes the press and the checkbox role. */
export function CheckMark({ isChecked, checkedColor = colors.accent }: Props): ReactElement {
  const borderColor = useToneColor('secondary');
  const stateStyle = isChecked
    ? { borderColor: checkedColor, backgroundColor: checkedColor }
    : { borderColor };
  return (
    <View style={[styles.box, stateStyle]}>
      {isChecked && <Icon name="checkmark-sharp" size={20} color={colors.pastelText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
  },
});
