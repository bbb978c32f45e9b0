import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import type { InsuranceVideo } from '@/data/insuranceVideos';
import { useStores } from '@/hooks/appContext';

import { VideoPanel } from './VideoPanel';
import { VideoPoster } from './VideoPoster';

type Props = {
  video: InsuranceVideo;
  /** Null when no video URL is configured. */
  url: string | null;
};

/** Mounts the player only while the video may play; unmounting it is what stops playback. */
export function VideoArea({ video, url }: Props): ReactElement {
  const { t } = useTranslation();
  const isAlarmOn = useStore(useStores().alarm, (state) => state.status !== 'off');
  const isFocused = useIsFocused();

  if (url === null || !isFocused) return <VideoPoster video={video} />;
  if (isAlarmOn) {
    return (
      <Banner
        icon="pause-circle"
        title={t('insurance.alarmOn.title')}
        message={t('insurance.alarmOn.message')}
      />
    );
  }
  return <VideoPanel key={url} url={url} />;
}
