import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarContext } from '@/hooks/tabBarContext';
import { colors, spacing } from '@/theme/tokens';

type Props = {
  children: ReactNode;
  /** Fixed above the content; usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Fixed below the content, within thumb reach; usually the primary button. */
  footer?: ReactNode;
  /** False for a virtualised list or a map, which then fills the space without padding. */
  isScrollable?: boolean;
  backgroundColor?: string;
};

/** The frame of every screen: safe areas, scrolling and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  backgroundColor = colors.background,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarContext);
  const frameStyle = {
    backgroundColor,
    paddingTop: insets.top + spacing.sm,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

/** The gap between the caret and the keyboard, which leaves a field's error message visible. */
const KEYBOARD_CLEARANCE = 64;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
