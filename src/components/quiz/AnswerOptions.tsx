import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import { type QuizQuestion, TRUE_INDEX } from '@/logic/quizQuestion';
import { colors, radius, spacing } from '@/theme/tokens';

/** `open` until the question is answered; `wrong` marks only the option that was selected. */
type OptionState = 'open' | 'correct' | 'wrong' | 'unselected';

const PALETTES: Record<OptionState, { color: string; background: string; border: string }> = {
  open: { color: colors.text, background: colors.card, border: colors.border },
  correct: { color: colors.ok, background: colors.okSurface, border: colors.ok },
  wrong: { color: colors.caution, background: colors.cautionSurface, border: colors.caution },
  unselected: { color: colors.textSecondary, background: colors.card, border: colors.card },
};

function getOptionState(
  index: number,
  answerIndex: number,
  selectedIndex: number | null,
): OptionState {
  if (selectedIndex === null) return 'open';
  if (index === answerIndex) return 'correct';
  return index === selectedIndex ? 'wrong' : 'unselected';
}

function TrueFalseSymbol({ isTrue, color }: { isTrue: boolean; color: string }): ReactElement {
  return (
    <Svg width={52} height={52} viewBox="0 0 52 52" fill="none" stroke={color} strokeWidth={6}>
      {isTrue ? (
        <Circle cx={26} cy={26} r={21} />
      ) : (
        <Path d="M9 9l34 34M43 9L9 43" strokeLinecap="round" />
      )}
    </Svg>
  );
}

type OptionProps = {
  label: string;
  state: OptionState;
  /** Present for the tiles of a true/false question: whether this tile is ○. */
  isTrue?: boolean;
  onPress(): void;
};

function AnswerOption({ label, state, isTrue, onPress }: OptionProps): ReactElement {
  const { t } = useTranslation();
  const { color, background, border } = PALETTES[state];
  const isTile = isTrue !== undefined;
  const style = [
    styles.option,
    isTile ? styles.tile : styles.row,
    { backgroundColor: background, borderColor: border },
  ];
  const content = (
    <>
      {isTile && (
        <TrueFalseSymbol isTrue={isTrue} color={state === 'open' ? colors.accent : color} />
      )}
      <AppText variant="bodyStrong" style={[!isTile && styles.rowLabel, { color }]}>
        {label}
      </AppText>
      <View style={isTile ? styles.tileMark : styles.rowMark}>
        {state === 'correct' && <Icon name="checkmark-circle" size={22} color={color} />}
        {state === 'wrong' && <Icon name="alert-circle" size={22} color={color} />}
      </View>
    </>
  );

  if (state === 'open') {
    return (
      <Touchable aria-label={label} onPress={() => onPress()} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role="group" aria-label={t(`quiz.option.${state}`, { label })} style={style}>
      {content}
    </View>
  );
}

type Props = {
  question: QuizQuestion;
  selectedIndex: number | null;
  onSelect(optionIndex: number): void;
};

export function AnswerOptions({ question, selectedIndex, onSelect }: Props): ReactElement {
  const language = useLanguage();
  const isStatement = question.type === 'truefalse';
  return (
    <View style={[styles.options, isStatement && styles.tiles]}>
      {question.options.map((option, index) => (
        <AnswerOption
          key={option.en}
          label={option[language]}
          state={getOptionState(index, question.answerIndex, selectedIndex)}
          isTrue={isStatement ? index === TRUE_INDEX : undefined}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.md },
  option: { alignItems: 'center', gap: spacing.sm, borderRadius: radius.md, borderWidth: 2 },
  tile: { flex: 1, paddingVertical: spacing.lg },
  tileMark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  rowLabel: { flex: 1 },
  rowMark: { minWidth: 22 },
});
