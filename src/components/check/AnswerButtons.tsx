import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { CheckStatus } from '@/logic/check';
import { colors, radius, spacing, touchTarget } from '@/theme/tokens';
import { statusBackgrounds, toneColors } from '@/theme/tones';

const ANSWERS = [
  { status: 'repair', icon: 'build', tone: 'caution' },
  { status: 'ok', icon: 'checkmark-circle', tone: 'ok' },
] as const;

type Props = { selectedStatus: CheckStatus; onAnswer(status: CheckStatus): void };

export function AnswerButtons({ selectedStatus, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {ANSWERS.map(({ status, icon, tone }) => {
        const isSelected = status === selectedStatus;
        const toneColor = toneColors.dark[tone];
        const color = isSelected ? colors.sunken : toneColor;
        const backgroundColor = isSelected ? toneColor : statusBackgrounds.dark[tone];
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`check.status.${status}`)}
            onPress={() => onAnswer(status)}
            style={[styles.button, { backgroundColor, borderColor: toneColor }]}
          >
            <Icon name={icon} color={color} />
            <AppText
              variant="bodyStrong"
              isCentered
              maxFontSizeMultiplier={1.6}
              style={[styles.label, { color }]}
            >
              {t(`check.status.${status}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '40%',
    minHeight: touchTarget.regular + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
});
