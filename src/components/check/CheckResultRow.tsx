import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { StatusPill } from '@/components/common/StatusPill';
import { Touchable } from '@/components/common/Touchable';
import { useCheckItemTitles } from '@/hooks/useCheckItemTitles';
import type { CheckResult } from '@/logic/check';
import { spacing, touchTarget } from '@/theme/tokens';

import { NumberBadge } from './NumberBadge';

const PILLS = {
  ok: { icon: 'checkmark', tone: 'ok' },
  repair: { icon: 'build', tone: 'caution' },
  repaired: { icon: 'checkmark-done', tone: 'ok' },
} as const;

type Props = { result: CheckResult; isRepaired?: boolean; onPress?: () => void };

export function CheckResultRow({ result, isRepaired = false, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const title = useCheckItemTitles().getTitle(result.itemId);
  const status = isRepaired ? 'repaired' : result.status;
  const statusLabel = t(`check.status.${status}`);
  const note = result.note.trim();

  const content = (
    <>
      <NumberBadge value={result.itemId} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {status === 'unchecked' ? (
            <AppText variant="label" tone="secondary">
              {statusLabel}
            </AppText>
          ) : (
            <StatusPill label={statusLabel} {...PILLS[status]} />
          )}
        </View>
        {note ? (
          <AppText variant="caption" tone="secondary">
            {note}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={[title, statusLabel, note].filter(Boolean).join(t('check.listSeparator'))}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget.regular + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  // The status wraps under a title that needs the full width.
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
