import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { useServices, useStores } from '@/hooks/appContext';
import { type Accident, isPositionCurrent } from '@/logic/incident';
import { spacing } from '@/theme/tokens';

import { PositionCard } from './PositionCard';

type Props = { accident: Accident };

/** The coordinates to read to the operator, or what to say without them. */
export function CurrentPosition({ accident }: Props): ReactElement {
  const { t } = useTranslation();
  const { clock, lifecycle, links } = useServices();
  const { incidents, locationAccess } = useStores();
  const isLocating = useStore(incidents, (state) => state.isLocating);
  const access = useStore(locationAccess, (state) => state.access);
  const { position } = accident;
  // Re-evaluated on the return from a call, which can outlast the position.
  const isCurrent = useSyncExternalStore(
    lifecycle.subscribe,
    () => position !== null && isPositionCurrent(position, clock.now()),
  );

  async function requestPosition(): Promise<void> {
    if (access === 'undetermined') await locationAccess.request();
    await incidents.locate(accident);
  }

  if (position) {
    const status = isCurrent ? 'current' : 'outdated';
    return (
      <PositionCard
        title={t(`incidents.position.${isLocating ? 'locating' : status}`)}
        position={position}
      >
        <IconButton
          icon="refresh"
          variant="raised"
          accessibilityLabel={t('incidents.position.update')}
          isDisabled={isLocating}
          onPress={() => void requestPosition()}
        />
      </PositionCard>
    );
  }

  const isAccessBlocked = access === 'denied' || access === 'disabled';
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">
        {t(isLocating ? 'incidents.position.locating' : 'incidents.position.unavailable')}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {t('incidents.position.landmarkHint')}
      </AppText>
      {isAccessBlocked && (
        <Button
          variant="soft"
          label={t('common.openSettings')}
          onPress={() => void links.openAppSettings()}
        />
      )}
      {!isAccessBlocked && !isLocating && (
        <Button
          variant="soft"
          icon="locate"
          label={t('incidents.position.allow')}
          onPress={() => void requestPosition()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
