import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { StatusPill } from '@/components/common/StatusPill';
import { useCheckItemTitles } from '@/hooks/useCheckItemTitles';
import type { CheckResult } from '@/logic/check';
import { spacing } from '@/theme/tokens';

import { BADGE_SIZE, NumberBadge } from './NumberBadge';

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

  return (
    <View>
      <ListRow
        title={title}
        accessibilityLabel={[title, statusLabel].join(t('check.listSeparator'))}
        leading={<NumberBadge value={result.itemId} />}
        trailing={
          <View style={styles.status}>
            {status === 'unchecked' ? (
              <AppText variant="label" tone="secondary">
                {statusLabel}
              </AppText>
            ) : (
              <StatusPill label={statusLabel} {...PILLS[status]} />
            )}
          </View>
        }
        onPress={onPress}
      />
      {note ? (
        <AppText variant="caption" tone="secondary" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '45%' },
  // Starts under the title, and is outside the row so that it also spans the status column.
  note: { marginLeft: BADGE_SIZE + spacing.md, marginBottom: spacing.md },
});
