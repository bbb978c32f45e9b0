import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { type CheckResult, countAnswers, findNextUncheckedItemId } from '@/logic/check';
import { spacing } from '@/theme/tokens';

type Props = {
  results: readonly CheckResult[];
  onOpenItem(itemId: number): void;
  onSave(): void;
};

export function CheckListActions({ results, onOpenItem, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const nextItemId = findNextUncheckedItemId(results);

  if (nextItemId === null) return <Button label={t('check.save')} onPress={onSave} />;
  if (countAnswers(results) === 0) {
    return <Button label={t('check.start')} onPress={() => onOpenItem(nextItemId)} />;
  }
  return (
    <View style={styles.row}>
      <Button variant="soft" label={t('check.save')} onPress={onSave} style={styles.button} />
      <Button
        label={t('check.continue')}
        onPress={() => onOpenItem(nextItemId)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
