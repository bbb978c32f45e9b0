import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AlarmFrame } from '@/components/alarm/AlarmFrame';
import { colors } from '@/theme/tokens';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

export function RootLayout(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <AlarmFrame>
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        />
      </AlarmFrame>
    </ThemeProvider>
  );
}
