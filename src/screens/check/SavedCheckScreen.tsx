import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BicycleDrawing } from '@/components/check/BicycleDrawing';
import { CheckResultRow } from '@/components/check/CheckResultRow';
import { CheckVerdictCard } from '@/components/check/CheckVerdictCard';
import { toPartHighlights } from '@/components/check/partHighlights';
import { RepairPrompt } from '@/components/check/RepairPrompt';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useStores } from '@/hooks/appContext';
import { navigateBack } from '@/hooks/navigation';
import { useCheckItemTitles } from '@/hooks/useCheckItemTitles';
import { filterByStatus, getBikePart, summarizeCheck } from '@/logic/check';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

export function SavedCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { checks, dialogs } = useStores();
  const { joinTitles } = useCheckItemTitles();
  const savedChecks = useStore(checks, (state) => state.records);
  const check = savedChecks.find((candidate) => candidate.id === id);
  if (!check) return <NotFoundScreen />;

  const summary = summarizeCheck(check, savedChecks);
  const { openFaults } = summary;
  const highlightedResults =
    openFaults.length > 0 ? openFaults : filterByStatus(check.results, 'ok');

  async function markRepaired(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('check.repair.confirmTitle'),
      message: t('check.repair.confirmMessage', { parts: joinTitles(openFaults) }),
      confirmLabel: t('check.repair.confirm'),
    });
    if (isConfirmed) await checks.markRepaired(id);
  }

  async function deleteCheck(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('check.saved.deleteTitle'),
      message: t('check.saved.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the not-found screen from showing during the transition.
    navigateBack();
    await checks.remove(id);
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('check.saved.title')}>
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('check.saved.delete')}
            onPress={deleteCheck}
          />
        </ScreenHeader>
      }
    >
      <CheckVerdictCard check={check} summary={summary} />
      {openFaults.length > 0 && (
        <RepairPrompt faults={openFaults}>
          <Button
            variant="whiteOutline"
            label={t('check.repair.markRepaired')}
            onPress={markRepaired}
          />
        </RepairPrompt>
      )}
      <BicycleDrawing
        highlights={toPartHighlights(highlightedResults)}
        markedParts={openFaults.map(({ itemId }) => getBikePart(itemId))}
      />
      <ListGroup>
        {check.results.map((result) => (
          <CheckResultRow
            key={result.itemId}
            result={result}
            isRepaired={result.status === 'repair' && !openFaults.includes(result)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
