import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AnswerButtons } from '@/components/check/AnswerButtons';
import { BicycleDrawing } from '@/components/check/BicycleDrawing';
import { CheckPointList } from '@/components/check/CheckPointList';
import { toPartHighlights } from '@/components/check/partHighlights';
import { AppText } from '@/components/common/AppText';
import { Field } from '@/components/common/Field';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { CHECK_ITEMS } from '@/data/checkItems';
import { useServices, useStores } from '@/hooks/appContext';
import { navigateToTab } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCheckItemTitles } from '@/hooks/useCheckItemTitles';
import {
  CHECK_ITEM_COUNT,
  type CheckResult,
  type CheckStatus,
  countAnswers,
  findNextUncheckedItemId,
  getBikePart,
  MAX_NOTE_LENGTH,
} from '@/logic/check';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

/** Keeps the answer visible, and stops a double tap from answering the next item. */
export const NEXT_ITEM_DELAY_MS = 400;

export function CheckItemScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const results = useStore(useStores().checks.draft, (draft) => draft.results);
  const result = results.find((candidate) => String(candidate.itemId) === itemId);
  if (!result) return <NotFoundScreen />;
  // The key resets the note and the scroll position for each item.
  return <CheckItemForm key={itemId} result={result} results={results} />;
}

type Props = { result: CheckResult; results: readonly CheckResult[] };

function CheckItemForm({ result, results }: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { draft } = useStores().checks;
  const [note, setNote] = useState(result.note);
  const [isAnswered, setIsAnswered] = useState(false);

  const { itemId } = result;
  const part = getBikePart(itemId);
  const title = useCheckItemTitles().getTitle(itemId);
  const nextItemId = findNextUncheckedItemId(results, itemId);
  useAnnouncement(title);

  useFocusEffect(
    useCallback(() => {
      if (!isAnswered) return undefined;
      const timer = setTimeout(() => {
        if (nextItemId === null) navigateToTab('/check');
        else router.setParams({ itemId: String(nextItemId) });
      }, NEXT_ITEM_DELAY_MS);
      return () => clearTimeout(timer);
    }, [isAnswered, nextItemId]),
  );

  function changeNote(text: string): void {
    setNote(text);
    void draft.updateResult(itemId, { note: text });
  }

  async function answerItem(status: CheckStatus): Promise<void> {
    haptics.play('selection');
    if (await draft.updateResult(itemId, { status, note })) setIsAnswered(true);
  }

  const position = { itemId, itemCount: CHECK_ITEM_COUNT };
  const isNoteFull = note.length >= MAX_NOTE_LENGTH;
  return (
    <Screen
      header={
        <ScreenHeader title={title}>
          <AppText
            variant="bodyStrong"
            tone="secondary"
            maxFontSizeMultiplier={1.4}
            aria-label={t('check.item.position', position)}
          >
            {`${itemId}/${CHECK_ITEM_COUNT}`}
          </AppText>
        </ScreenHeader>
      }
      footer={<AnswerButtons selectedStatus={result.status} onAnswer={answerItem} />}
    >
      <ProgressBar
        value={countAnswers(results)}
        max={CHECK_ITEM_COUNT}
        accessibilityLabel={t('check.progressLabel')}
      />
      <BicycleDrawing
        highlights={isAnswered ? toPartHighlights([result]) : { [part]: 'current' }}
        markedParts={[part]}
        accessibilityLabel={t('check.item.drawingLabel', { title })}
      />
      <CheckPointList points={CHECK_ITEMS[part].points} />
      <Field
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        label={t('check.item.note')}
        placeholder={t('check.item.notePlaceholder')}
        error={isNoteFull ? t('check.item.noteLimit', { maxLength: MAX_NOTE_LENGTH }) : undefined}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={changeNote}
      />
    </Screen>
  );
}
