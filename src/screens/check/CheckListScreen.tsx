import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CheckListActions } from '@/components/check/CheckListActions';
import { CheckProgressCard } from '@/components/check/CheckProgressCard';
import { CheckResultRow } from '@/components/check/CheckResultRow';
import { RepairPrompt } from '@/components/check/RepairPrompt';
import { SavedCheckCard } from '@/components/check/SavedCheckCard';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useServices, useStores } from '@/hooks/appContext';
import { countAnswers, filterByStatus, resolveDraftBike, summarizeCheck } from '@/logic/check';

function openItem(itemId: number): void {
  router.navigate(`/checks/item/${itemId}`);
}

export function CheckListScreen(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const stores = useStores();
  const { checks, dialogs } = stores;
  const draft = useStore(checks.draft);
  const savedChecks = useStore(checks, (state) => state.records);
  const bikes = useStore(stores.bikes, (state) => state.records);

  const bike = resolveDraftBike(draft, bikes, savedChecks);
  const lastCheck = savedChecks.find((check) => check.bike?.id === bike?.id);
  const faults = filterByStatus(draft.results, 'repair');
  const isStarted = countAnswers(draft.results) > 0;

  async function saveCheck(): Promise<void> {
    const checkId = await checks.saveDraft(bike);
    if (!checkId) return;
    haptics.play('success');
    router.navigate(`/checks/${checkId}`);
  }

  async function discardCheck(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('check.discard.title'),
      message: t('check.discard.message'),
      confirmLabel: t('check.discard.confirm'),
      cancelLabel: t('check.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await checks.draft.clearResults();
  }

  return (
    <Screen
      header={
        <ScreenHeader isTab title={t('check.title')}>
          <IconButton
            icon="time-outline"
            accessibilityLabel={t('check.history.title')}
            onPress={() => router.navigate('/checks')}
          />
        </ScreenHeader>
      }
      footer={<CheckListActions results={draft.results} onOpenItem={openItem} onSave={saveCheck} />}
    >
      <CheckProgressCard
        bikeName={bike?.nickname}
        results={draft.results}
        onChangeBike={bikes.length > 1 ? () => router.navigate('/checks/bike') : undefined}
      />
      {faults.length > 0 && <RepairPrompt faults={faults} />}
      {lastCheck && !isStarted && (
        <SavedCheckCard
          check={lastCheck}
          summary={summarizeCheck(lastCheck, savedChecks)}
          caption={t('check.saved.latest')}
        />
      )}
      <ListGroup>
        {draft.results.map((result) => (
          <CheckResultRow
            key={result.itemId}
            result={result}
            onPress={() => openItem(result.itemId)}
          />
        ))}
      </ListGroup>
      <Note text={t('check.shopInspection')} />
      {isStarted && (
        <Button variant="text" label={t('check.discard.action')} onPress={discardCheck} />
      )}
    </Screen>
  );
}
