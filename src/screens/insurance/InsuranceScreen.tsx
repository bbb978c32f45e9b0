import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Note } from '@/components/common/Note';
import { RoundIcon } from '@/components/common/RoundIcon';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ApplyButton } from '@/components/insurance/ApplyButton';
import { TsMarkPageButton } from '@/components/insurance/TsMarkPageButton';
import { VideoCard } from '@/components/insurance/VideoCard';
import { INSURANCE_CONTENT_DATE, INSURANCE_VIDEOS } from '@/data/insuranceVideos';
import { useServices } from '@/hooks/appContext';
import { navigateToTab } from '@/hooks/navigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsOnline } from '@/hooks/useIsOnline';

export function InsuranceScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const { insuranceApplicationUrl, videoBaseUrl } = useServices().config;
  const hasVideos = videoBaseUrl !== null;
  const isOnline = useIsOnline();

  return (
    <Screen header={<ScreenHeader title={t('insurance.title')} />} footer={<ApplyButton />}>
      {hasVideos && !isOnline && (
        <Banner
          icon="cloud-offline"
          title={t('insurance.offline.title')}
          message={t('insurance.offline.message')}
        />
      )}
      <AppText tone="secondary">{t('insurance.introduction')}</AppText>
      {INSURANCE_VIDEOS.map((video) => (
        <VideoCard key={video.id} video={video} isPlayable={hasVideos} />
      ))}
      {insuranceApplicationUrl === null && <TsMarkPageButton />}
      <ListGroup>
        <ListRow
          title={t('insurance.savePolicy.title')}
          subtitle={t('insurance.savePolicy.subtitle')}
          leading={<RoundIcon name="shield-checkmark" />}
          onPress={() => navigateToTab('/bikes')}
        />
      </ListGroup>
      {hasVideos && <Note icon="wifi" text={t('safety.notes.videos')} />}
      <Note
        text={t('insurance.disclaimer', {
          date: formatCalendarDate(INSURANCE_CONTENT_DATE, 'yearMonth'),
        })}
      />
    </Screen>
  );
}
