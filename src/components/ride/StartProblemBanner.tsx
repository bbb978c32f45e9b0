import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { useServices, useStores } from '@/hooks/appContext';
import type { StartProblem } from '@/hooks/useStartProblem';

type Props = { problem: StartProblem };

export function StartProblemBanner({ problem }: Props): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const { rideCompletion } = useStores();

  async function retrySave(): Promise<void> {
    const rideId = await rideCompletion.retrySave();
    if (rideId) router.navigate(`/rides/${rideId}`);
  }

  if (problem === 'unsaved') {
    return (
      <Banner title={t('ride.unsaved.title')} message={t('ride.unsaved.message')}>
        <Button label={t('common.retry')} variant="white" onPress={retrySave} />
      </Banner>
    );
  }
  if (problem === 'heat' || problem === 'tracking') {
    return (
      <Banner
        title={t(`ride.startFailure.${problem}.title`)}
        message={t(`ride.startFailure.${problem}.message`)}
      >
        {problem === 'heat' && <Note text={t('safety.notes.temperature')} />}
      </Banner>
    );
  }
  return (
    <Banner
      icon="location"
      title={t(`ride.access.${problem}.title`)}
      message={t(`ride.access.${problem}.message`)}
    >
      <Button label={t('common.openSettings')} variant="white" onPress={links.openAppSettings} />
    </Banner>
  );
}
