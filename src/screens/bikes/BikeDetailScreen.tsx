import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BikeFormSection } from '@/components/bikes/BikeForm';
import { BikeHero } from '@/components/bikes/BikeHero';
import { BikePhotoSections } from '@/components/bikes/BikePhotoSections';
import { DetailRow } from '@/components/bikes/DetailRow';
import { InsuranceSection } from '@/components/bikes/InsuranceSection';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { useStores } from '@/hooks/appContext';
import { navigateBack } from '@/hooks/navigation';
import { useRouteBike } from '@/hooks/useRouteBike';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

export function BikeDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { bikes, dialogs } = useStores();
  const bike = useRouteBike();
  if (!bike) return <NotFoundScreen />;

  const { id, nickname, antiTheftRegNo, frameNo } = bike;

  function openForm(section?: BikeFormSection): void {
    router.navigate({ pathname: '/bike/[id]/edit', params: { id, section } });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('bikes.detail.deleteTitle', { nickname }),
      message: t('bikes.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the not-found screen from appearing during the transition.
    navigateBack();
    await bikes.remove(id);
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('bikes.detail.title')}>
          <IconButton icon="pencil" accessibilityLabel={t('common.edit')} onPress={openForm} />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t('bikes.policeCard.title')}
          icon="id-card-outline"
          onPress={() => router.navigate(`/bike/${id}/police-card`)}
        />
      }
    >
      <BikeHero bike={bike} />
      <Section title={t('bikes.sections.identification')}>
        {antiTheftRegNo || frameNo ? (
          <ListGroup>
            <DetailRow label={t('bikes.fields.antiTheftRegNo')} value={antiTheftRegNo} isCopyable />
            <DetailRow label={t('bikes.fields.frameNo')} value={frameNo} isCopyable />
          </ListGroup>
        ) : (
          <Banner
            title={t('bikes.detail.missingNumbers.title')}
            message={t('bikes.detail.missingNumbers.message')}
          >
            <Button
              label={t('bikes.detail.missingNumbers.action')}
              variant="white"
              onPress={() => openForm('identification')}
            />
          </Banner>
        )}
      </Section>
      <InsuranceSection insurance={bike.insurance} onEdit={() => openForm('insurance')} />
      <BikePhotoSections bike={bike} />
      <Button
        label={t('bikes.detail.delete')}
        icon="trash-outline"
        variant="dangerText"
        onPress={confirmDeletion}
      />
    </Screen>
  );
}
