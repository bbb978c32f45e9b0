import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { ApplyButton } from '@/components/insurance/ApplyButton';
import { Transcript } from '@/components/insurance/Transcript';
import { TsMarkPageButton } from '@/components/insurance/TsMarkPageButton';
import { VideoArea } from '@/components/insurance/VideoArea';
import { getVideoUrl, INSURANCE_VIDEOS } from '@/data/insuranceVideos';
import { useServices } from '@/hooks/appContext';
import { useLanguage } from '@/hooks/useLanguage';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

export function InsuranceVideoScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const { videoBaseUrl } = useServices().config;

  const videoIndex = INSURANCE_VIDEOS.findIndex(({ id }) => id === videoId);
  const video = INSURANCE_VIDEOS[videoIndex];
  const nextVideo = INSURANCE_VIDEOS[videoIndex + 1];
  if (!video) return <NotFoundScreen />;

  const url = videoBaseUrl === null ? null : getVideoUrl(videoBaseUrl, video, language);
  const footer = (
    <DoubleTapGuard stepKey={video.id}>
      {nextVideo ? (
        <Button
          label={t('insurance.next', { title: nextVideo.title[language] })}
          onPress={() => router.replace(`/insurance/${nextVideo.id}`)}
        />
      ) : (
        <ApplyButton />
      )}
    </DoubleTapGuard>
  );

  return (
    <Screen header={<ScreenHeader title={video.title[language]} />} footer={footer}>
      <VideoArea video={video} url={url} />
      <Section title={t(url === null ? 'insurance.keyPoints' : 'insurance.transcript')}>
        <Transcript video={video} hasTimestamps={url !== null} />
      </Section>
      {video.id === 'ts-mark' && <TsMarkPageButton />}
      <Note
        icon="library-outline"
        text={t('insurance.sources', { sources: video.sources[language] })}
      />
    </Screen>
  );
}
