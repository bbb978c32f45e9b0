import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormSection } from '@/components/bikes/FormSection';
import { AppText } from '@/components/common/AppText';
import { DateField } from '@/components/common/DateField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useStores } from '@/hooks/appContext';
import { useToday } from '@/hooks/useToday';
import { isDiscoveryBeforeParking, LOCK_STATUSES, type Theft } from '@/logic/incident';
import { spacing } from '@/theme/tokens';

import { DetailField } from './DetailField';

type Props = { theft: Theft };

export function TheftFields({ theft }: Props): ReactElement {
  const { t } = useTranslation();
  const { incidents } = useStores();
  const today = useToday();

  return (
    <FormSection title={t('incidents.sections.summary')}>
      <DateField
        mode="dateTime"
        label={t('incidents.fields.parkedAt')}
        maximumDate={today}
        value={theft.parkedAt}
        onChange={(parkedAt) => incidents.update(theft, { parkedAt })}
      />
      <DateField
        mode="dateTime"
        label={t('incidents.fields.discoveredAt')}
        maximumDate={today}
        error={
          isDiscoveryBeforeParking(theft) ? t('incidents.details.discoveredTooEarly') : undefined
        }
        value={theft.discoveredAt}
        onChange={(discoveredAt) => incidents.update(theft, { discoveredAt })}
      />
      <DetailField
        label={t('incidents.fields.location')}
        hint={t('incidents.details.locationHint')}
        value={theft.location}
        onChangeText={(location) => incidents.update(theft, { location })}
      />
      <View style={styles.lockField}>
        <AppText variant="label" tone="secondary">
          {t('incidents.details.lockQuestion')}
        </AppText>
        <SegmentedControl
          accessibilityLabel={t('incidents.details.lockQuestion')}
          options={LOCK_STATUSES.map((value) => ({
            value,
            label: t(`incidents.lockStatus.${value}`),
          }))}
          selectedValue={theft.lockStatus}
          onSelect={(lockStatus) => incidents.update(theft, { lockStatus })}
        />
      </View>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  lockField: { gap: spacing.xs },
});
