import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

type Props = { stepKey: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/**
 * Ignores touches briefly after mounting or a change of `stepKey`. Otherwise the second tap of a
 * double tap would press whichever control the new step puts under the finger.
 */
export function DoubleTapGuard({ stepKey, style, children }: Props): ReactElement {
  const [enabledStepKey, setEnabledStepKey] = useState<string | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setEnabledStepKey(stepKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [stepKey]);

  return (
    <View collapsable={false} style={[style, enabledStepKey !== stepKey && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
