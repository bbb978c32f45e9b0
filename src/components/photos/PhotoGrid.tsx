import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundIcon } from '@/components/common/RoundIcon';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing, touchTarget } from '@/theme/tokens';

import { Photo } from './Photo';

type Props = {
  /** Names the photos for screen readers. */
  label: string;
  names: readonly string[];
  /** Adds a remove button to each photo. */
  onRemove?: (name: string) => void;
};

/** Thumbnails, each of which opens the full-screen viewer. */
export function PhotoGrid({ label, names, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {names.map((name, index) => (
        <View key={name} style={styles.cell}>
          <Touchable
            aria-label={t('bikes.photos.view', { label, number: index + 1 })}
            onPress={() => router.navigate(`/photo/${name}`)}
          >
            <Photo name={name} style={styles.photo} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('bikes.photos.remove', { label, number: index + 1 })}
              onPress={() => onRemove(name)}
              style={styles.removeButton}
            >
              <RoundIcon name="close" size={28} backgroundColor={colors.backdrop} />
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  photo: { aspectRatio: 1, borderRadius: radius.md },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: touchTarget.regular,
    height: touchTarget.regular,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
