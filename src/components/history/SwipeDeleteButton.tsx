import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius } from '@/theme/tokens';

type Props = { onPress(): void };

export const SWIPE_BUTTON_WIDTH = 80;

/** The button behind a row. Screen readers skip it and use the row's own Delete action. */
export function SwipeDeleteButton({ onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable aria-hidden tabIndex={-1} onPress={() => onPress()} style={styles.button}>
      <Icon name="trash" size={22} />
      <AppText variant="label" maxFontSizeMultiplier={1.4}>
        {t('common.delete')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    width: SWIPE_BUTTON_WIDTH,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.danger,
  },
});
