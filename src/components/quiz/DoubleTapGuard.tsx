import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

type Props = { stepKey: string; children: ReactNode };

/**
 * Ignores touches briefly after `stepKey` changes. Otherwise the second tap of a double tap would
 * press whichever control the new step puts under the finger.
 */
export function DoubleTapGuard({ stepKey, children }: Props): ReactElement {
  const [enabledStepKey, setEnabledStepKey] = useState<string | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setEnabledStepKey(stepKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [stepKey]);

  return (
    <View collapsable={false} style={[styles.fill, enabledStepKey !== stepKey && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  blocked: { pointerEvents: 'none' },
});
