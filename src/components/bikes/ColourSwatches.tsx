import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { useServices } from '@/hooks/appContext';
import { useLanguage } from '@/hooks/useLanguage';
import { BIKE_COLOUR_NAMES, BIKE_COLOURS, findBikeColour } from '@/logic/bikeColour';
import type { BikeFormValues } from '@/logic/bikeForm';
import { frameColors } from '@/theme/bikeColors';
import { colors, radius, spacing, touchTarget } from '@/theme/tokens';

/** Fills the form's colour with a common one, which the police card can show in both languages. */
export function ColourSwatches(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { haptics } = useServices();
  const { control, setValue } = useFormContext<BikeFormValues>();
  const selectedColour = findBikeColour(useWatch({ control, name: 'colour' }));

  function selectColour(name: string): void {
    haptics.play('selection');
    setValue('colour', name, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('bikes.form.commonColours')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {BIKE_COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-label={BIKE_COLOUR_NAMES[colour][language]}
          aria-checked={colour === selectedColour}
          onPress={() => selectColour(BIKE_COLOUR_NAMES[colour][language])}
          style={[styles.target, colour === selectedColour && styles.selected]}
        >
          <View style={[styles.swatch, { backgroundColor: frameColors[colour] }]} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches the screen's edges, so that a cut-off swatch shows that the row scrolls.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: 2, paddingHorizontal: spacing.md },
  target: {
    width: touchTarget.regular,
    height: touchTarget.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.placeholder,
  },
});
