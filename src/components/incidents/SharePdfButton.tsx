import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useServices, useStores } from '@/hooks/appContext';
import { useBike } from '@/hooks/useBike';
import { getBikePhotoNames } from '@/logic/bike';
import type { Incident } from '@/logic/incident';
import { toCalendarDate } from '@/logic/time';

import { renderReportHtml } from './report/reportHtml';

type Props = { incident: Incident };

export function SharePdfButton({ incident }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { clock, pdf, photos } = useServices();
  const { dialogs } = useStores();
  const bike = useBike(incident.bike?.id);
  const [isSharing, setIsSharing] = useState(false);

  /** A theft report also shows the missing bike. A photo whose file is gone is left out. */
  async function readPhotos(): Promise<string[]> {
    const bikePhotoNames = incident.kind === 'theft' && bike ? getBikePhotoNames(bike) : [];
    const storedNames = new Set((await photos.list()).map(({ name }) => name));
    const names = [...bikePhotoNames, ...incident.photoNames].filter((name) =>
      storedNames.has(name),
    );
    return Promise.all(names.map((name) => photos.readBase64(name)));
  }

  async function sharePdf(): Promise<void> {
    const createdAtMs = Date.parse(incident.createdAt);
    const date = toCalendarDate(createdAtMs, clock.getUtcOffsetMinutes(createdAtMs));
    setIsSharing(true);
    try {
      const html = renderReportHtml(incident, await readPhotos(), i18n);
      await pdf.share({ fileName: `chirin-${incident.kind}-${date}.pdf`, html });
    } catch {
      void dialogs.inform({
        title: t('incidents.record.shareFailedTitle'),
        message: t('incidents.record.shareFailedMessage'),
        hasMascot: false,
      });
    }
    setIsSharing(false);
  }

  return (
    <Button
      variant="outline"
      icon="share-outline"
      label={t('incidents.record.share')}
      isLoading={isSharing}
      onPress={() => void sharePdf()}
    />
  );
}
