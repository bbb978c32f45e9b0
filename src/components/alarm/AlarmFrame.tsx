import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/appContext';

import { AlarmBar } from './AlarmBar';

type Props = { children: ReactNode };

/** Shows `AlarmBar` above every screen but the alarm's own while the alarm is on. */
export function AlarmFrame({ children }: Props): ReactElement {
  const status = useStore(useStores().alarm, (state) => state.status);
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const isBarVisible = status !== 'off' && pathname !== '/alarm';
  // The bar takes the top inset, so the screens below it must not add it again.
  const screenInsets = useMemo(
    () => (isBarVisible ? { ...insets, top: 0 } : insets),
    [insets, isBarVisible],
  );

  return (
    <View style={styles.frame}>
      {isBarVisible && <AlarmBar status={status} />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
