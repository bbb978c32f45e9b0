import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BikeChooser } from '@/components/bikes/BikeChooser';
import { BikePhotoSections } from '@/components/bikes/BikePhotoSections';
import { PoliceCard } from '@/components/bikes/PoliceCard';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Section } from '@/components/common/Section';
import { useStores } from '@/hooks/appContext';
import { useBike } from '@/hooks/useBike';
import type { Bike } from '@/logic/bike';
import { bikeSnapshotSchema, type Incident } from '@/logic/incident';

type Props = { incident: Incident; isCompact?: boolean };

/** The police card of the incident's bike, or the question of which bike it was. */
export function IncidentBike({ incident, isCompact = false }: Props): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const bikes = useStore(stores.bikes, (state) => state.records);
  const savedBike = useBike(incident.bike?.id);
  const [isChanging, setIsChanging] = useState(false);

  function chooseBike(bike: Bike | null): void {
    stores.incidents.update(incident, { bike: bike && bikeSnapshotSchema.parse(bike) });
    setIsChanging(false);
  }

  if (!incident.bike && bikes.length === 0) {
    return (
      <Card>
        <Note icon="bicycle" text={t('incidents.bike.none')} />
        <Button
          variant="soft"
          icon="add"
          label={t('bikes.add')}
          onPress={() => router.navigate('/bike/new')}
        />
      </Card>
    );
  }

  if (!incident.bike || isChanging) {
    return (
      <Section title={t(`incidents.bike.question.${incident.kind}`)}>
        <BikeChooser bikes={bikes} onChoose={chooseBike} />
        {isChanging ? (
          <>
            <Button
              variant="soft"
              label={t('incidents.bike.other')}
              onPress={() => chooseBike(null)}
            />
            <Button
              variant="text"
              label={t('common.cancel')}
              onPress={() => setIsChanging(false)}
            />
          </>
        ) : (
          <Note text={t('incidents.bike.notListed')} />
        )}
      </Section>
    );
  }

  const isNumberMissing = !incident.bike.antiTheftRegNo || !incident.bike.frameNo;
  return (
    <>
      <PoliceCard bike={incident.bike} isCompact={isCompact} />
      {!savedBike && <Note text={t('incidents.bike.deleted')} />}
      {savedBike && isNumberMissing && !incident.closed && (
        <Button
          variant="soft"
          icon="add"
          label={t('bikes.detail.missingNumbers.action')}
          onPress={() => router.navigate(`/bike/${savedBike.id}/edit?section=identification`)}
        />
      )}
      {savedBike && !isCompact && <BikePhotoSections bike={savedBike} isBilingual />}
      {savedBike && isCompact && (
        <Button
          variant="text"
          label={t('incidents.bike.change')}
          onPress={() => setIsChanging(true)}
        />
      )}
    </>
  );
}
