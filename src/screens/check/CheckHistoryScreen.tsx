import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SavedCheckCard } from '@/components/check/SavedCheckCard';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LIST_WINDOW } from '@/components/common/listWindow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useStores } from '@/hooks/appContext';
import { navigateToTab } from '@/hooks/navigation';
import { summarizeCheck } from '@/logic/check';
import { spacing } from '@/theme/tokens';

export function CheckHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const savedChecks = useStore(useStores().checks, (state) => state.records);

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('check.history.title')} />}>
      <FlatList
        data={savedChecks}
        {...LIST_WINDOW}
        keyExtractor={(check) => check.id}
        renderItem={({ item }) => (
          <SavedCheckCard check={item} summary={summarizeCheck(item, savedChecks)} />
        )}
        ListEmptyComponent={
          <EmptyState
            pose="mechanic"
            title={t('check.history.emptyTitle')}
            message={t('check.history.emptyMessage')}
          >
            <Button
              label={t('check.history.emptyAction')}
              onPress={() => navigateToTab('/check')}
            />
          </EmptyState>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
