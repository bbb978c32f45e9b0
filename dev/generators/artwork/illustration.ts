import type { ReactElement } from 'react';

import type { MascotPose } from '@/components/common/MascotFace';
import type { InsuranceVideo } from '@/data/insuranceVideos';

export const GROUND_Y = 636;

/** `artwork` occupies x from 40 to 680 and y from 260 to `GROUND_Y`, left of the mascot. */
type Illustration = { pose: MascotPose; artwork: ReactElement };

/** One illustration for each caption of the video `VideoId`. */
export type Illustrations<VideoId> = Record<
  Extract<InsuranceVideo, { id: VideoId }>['captions'][number]['id'],
  Illustration
>;
