import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/hooks/navigation';
import { spacing, touchTarget } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  /** A tab's header has a larger title and no back button. */
  isTab?: boolean;
  /** Icon buttons after the title. */
  children?: ReactNode;
};

export function ScreenHeader({ title, isTab = false, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {!isTab && (
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('common.back')}
          onPress={navigateBack}
        />
      )}
      <AppText
        role="heading"
        variant={isTab ? 'display' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
});
