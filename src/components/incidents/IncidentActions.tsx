import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useServices, useStores } from '@/hooks/appContext';
import { navigateBack } from '@/hooks/navigation';
import type { Incident } from '@/logic/incident';
import { spacing } from '@/theme/tokens';

type Props = { incident: Incident };

export function IncidentActions({ incident }: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { incidents, bikes, dialogs } = useStores();

  function closeIncident(): void {
    haptics.play('success');
    incidents.update(incident, { closed: true });
    navigateBack();
  }

  function startAnotherIncident(): void {
    const { id } = incidents.create(incident.kind, bikes.getState().records);
    router.replace(`/incidents/${id}`);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('incidents.record.deleteTitle'),
      message: t('incidents.record.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.keep'),
      isDestructive: true,
      hasMascot: false,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the not-found screen from appearing during the transition.
    navigateBack();
    await incidents.remove(incident);
  }

  return (
    <View style={styles.actions}>
      {!incident.closed && (
        <>
          <Button
            variant="soft"
            icon="checkmark-done"
            label={t('incidents.record.close')}
            onPress={closeIncident}
          />
          <Button
            variant="text"
            label={t('incidents.record.startAnother')}
            onPress={startAnotherIncident}
          />
        </>
      )}
      <Button
        variant="dangerText"
        label={t('incidents.record.delete')}
        onPress={() => void confirmDeletion()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.md },
});
