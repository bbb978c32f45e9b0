import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, spacing } from '@/theme/tokens';

type Props = { isDisabled: boolean; isLoading: boolean; onPress(): void };

export function StartButton({ isDisabled, isLoading, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('ride.start')}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.button}
    >
      <LinearGradient
        colors={[colors.primary, colors.primaryGradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden size="large" color={colors.white} />
        ) : (
          <Icon name="play" size={44} />
        )}
        <AppText variant="display" maxFontSizeMultiplier={1.2} style={styles.label}>
          {t('ride.start')}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 112 },
  gradient: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: 28,
  },
  label: { fontSize: 42, lineHeight: 54 },
});
