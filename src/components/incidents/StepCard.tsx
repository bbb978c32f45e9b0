import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import type { GuideStep } from '@/logic/guide';
import { colors, spacing, touchTarget } from '@/theme/tokens';

type Props = {
  step: GuideStep;
  isDone: boolean;
  isExpanded: boolean;
  onToggleDone(): void;
  onToggleExpanded(): void;
  /** Buttons, shown under the body while expanded. */
  children: ReactNode;
};

export function StepCard({
  step,
  isDone,
  isExpanded,
  onToggleDone,
  onToggleExpanded,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = step.title[language];

  return (
    <Card
      variant={isExpanded ? 'pastel' : 'plain'}
      style={[styles.card, !isExpanded && styles.collapsed]}
    >
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={title}
          onPress={() => onToggleDone()}
          style={styles.checkbox}
        >
          <CheckMark isChecked={isDone} checkedColor={colors.ok} />
          <AppText
            variant="bodyStrong"
            tone={isDone ? 'secondary' : 'default'}
            style={styles.title}
          >
            {title}
          </AppText>
        </Touchable>
        <Touchable
          aria-expanded={isExpanded}
          aria-label={t('incidents.step.explain', { step: title })}
          onPress={() => onToggleExpanded()}
          style={styles.disclosure}
        >
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="secondary" />
        </Touchable>
      </View>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(150)} style={styles.body}>
          <AppText>{step.body[language]}</AppText>
          {step.legalBasis && (
            <AppText variant="caption" tone="secondary">
              {step.legalBasis[language]}
            </AppText>
          )}
          {children}
        </Animated.View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  // Matches the pastel card's border, so that the title does not shift on expansion.
  collapsed: { borderWidth: 2, borderColor: colors.transparent },
  row: { flexDirection: 'row' },
  checkbox: {
    flex: 1,
    minHeight: touchTarget.regular + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  disclosure: { width: touchTarget.regular, alignItems: 'center', justifyContent: 'center' },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
