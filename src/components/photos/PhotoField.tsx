import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useServices, useStores } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PhotoSource } from '@/services/photos';
import { spacing } from '@/theme/tokens';

import { PhotoGrid } from './PhotoGrid';

type Props = {
  /** Unique in the app and stable across launches; see `Photos.recoverPendingResult`. */
  fieldId: string;
  label: string;
  hint?: string;
  names: readonly string[];
  maxCount: number;
  /** Receives the names of newly stored files. */
  onAdd(names: string[]): void;
  /** Called after the rider confirms. The caller deletes the file once no record names it. */
  onRemove(name: string): void;
  /** Saves unsaved input, because Android can end the process while the picker is open. */
  onBeforePick?: () => Promise<unknown>;
};

const SOURCE_ICONS = { camera: 'camera', library: 'images' } as const;

export function PhotoField(props: Props): ReactElement {
  const { fieldId, label, hint, names, maxCount, onAdd, onRemove, onBeforePick } = props;
  const { t } = useTranslation();
  const { photos, links } = useServices();
  const { dialogs } = useStores();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<'denied' | 'failed' | null>(null);
  const remainingCount = maxCount - names.length;
  useAnnouncement(failure && t(`bikes.photos.${failure}.title`));

  function addPhotos(addedNames: string[]): void {
    // Some Android pickers ignore the selection limit.
    if (addedNames.length > 0) onAdd(addedNames.slice(0, remainingCount));
  }

  const addRecoveredPhotos = useEffectEvent(addPhotos);
  useEffect(() => {
    photos.recoverPendingResult(fieldId).then(
      (recoveredNames) => addRecoveredPhotos(recoveredNames),
      () => setFailure('failed'),
    );
  }, [photos, fieldId]);

  async function pickPhotos(source: PhotoSource): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    setActiveSource(source);
    try {
      await onBeforePick?.();
      const result = await photos.pick({ source, maxCount: remainingCount, fieldId });
      if (result.status === 'denied') setFailure('denied');
      else addPhotos(result.names);
    } catch {
      setFailure('failed');
    }
    setActiveSource(null);
  }

  async function confirmRemoval(name: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('bikes.photos.removeTitle'),
      confirmLabel: t('bikes.photos.removeConfirm'),
      cancelLabel: t('common.keep'),
      isDestructive: true,
      hasMascot: false,
    });
    if (isConfirmed) onRemove(name);
  }

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="label" tone="secondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" tone="secondary">
          {names.length} / {maxCount}
        </AppText>
      </View>
      {names.length > 0 && <PhotoGrid label={label} names={names} onRemove={confirmRemoval} />}
      {remainingCount > 0 && (
        <View style={styles.buttons}>
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              label={t(`bikes.photos.${source}`)}
              accessibilityLabel={`${t(`bikes.photos.${source}`)}: ${label}`}
              variant="soft"
              icon={SOURCE_ICONS[source]}
              isLoading={activeSource === source}
              isDisabled={activeSource !== null}
              onPress={() => pickPhotos(source)}
              style={styles.button}
            />
          ))}
        </View>
      )}
      {failure && (
        <Banner
          title={t(`bikes.photos.${failure}.title`)}
          message={t(`bikes.photos.${failure}.message`)}
        >
          {failure === 'denied' && (
            <Button
              label={t('common.openSettings')}
              variant="white"
              onPress={links.openAppSettings}
            />
          )}
        </Banner>
      )}
      {hint ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 124 },
});
