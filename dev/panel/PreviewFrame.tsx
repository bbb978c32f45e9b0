import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing } from '@/theme/tokens';

import type { Preview } from '../preview/createPreview';
import { ControlPanel } from './ControlPanel';

declare global {
  /** Set by browser tests and screenshots, which show the app alone. */
  var isPanelHidden: boolean | undefined;
}

const PHONE_WIDTH = 390;
const PANEL_WIDTH = 300;

type Props = { preview: Preview; children: ReactNode };

/** Puts the control panel beside the app in a wide window, and above it in a narrow one. */
export function PreviewFrame({ preview, children }: Props): ReactElement {
  const isWide = useWindowDimensions().width >= PHONE_WIDTH + 2 * PANEL_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);
  if (globalThis.isPanelHidden) return <>{children}</>;

  return (
    <View style={[styles.root, isWide && styles.wideRoot]}>
      <View style={isWide ? styles.sidePanel : styles.topPanel}>
        <Touchable
          aria-expanded={isWide || isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.heading}
        >
          <AppText variant="label" tone="accent">
            Preview controls: everything here is simulated
          </AppText>
        </Touchable>
        {(isWide || isExpanded) && <ControlPanel preview={preview} />}
      </View>
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.black },
  // The padding balances the panel, so that the app is centred under its dialogs.
  wideRoot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: PANEL_WIDTH,
  },
  sidePanel: { width: PANEL_WIDTH, height: '100%', maxHeight: 844 },
  topPanel: { maxHeight: '40%', paddingTop: initialWindowMetrics?.insets.top },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  phone: {
    width: PHONE_WIDTH,
    height: '100%',
    maxHeight: 844,
    overflow: 'hidden',
    borderRadius: radius.lg,
  },
  fill: { flex: 1 },
});
