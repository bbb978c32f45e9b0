import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ListGroup } from '@/components/common/ListGroup';
import { Note } from '@/components/common/Note';
import { ToggleRow } from '@/components/settings/ToggleRow';
import type { RestoreChoices, RestorePlan } from '@/logic/restorePlan';
import { MAX_RIDE_COUNT } from '@/logic/ride';

type Props = {
  plan: RestorePlan;
  /** The plan with every choice on, which shows which choices have any effect. */
  fullPlan: RestorePlan;
  choices: RestoreChoices;
  onChange(choices: RestoreChoices): void;
};

export function RestoreOptions({ plan, fullPlan, choices, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { evictedRides, skippedRideCount } = plan;
  const capMessages = [
    evictedRides.length > 0 && t('backup.restore.cap.evicted', { count: evictedRides.length }),
    skippedRideCount > 0 && t('backup.restore.cap.skipped', { count: skippedRideCount }),
  ].filter(Boolean);

  return (
    <>
      {capMessages.length > 0 && (
        <Banner
          icon="archive"
          title={t('backup.restore.cap.title', { maxCount: MAX_RIDE_COUNT })}
          message={capMessages.join('\n')}
        />
      )}
      {fullPlan.evictedRides.length > 0 && (
        <ListGroup>
          <ToggleRow
            label={t('backup.restore.cap.toggle')}
            icon="trash"
            isOn={choices.shouldEvictRides}
            onChange={(shouldEvictRides) => onChange({ ...choices, shouldEvictRides })}
          />
        </ListGroup>
      )}
      {fullPlan.settings && (
        <>
          <ListGroup>
            <ToggleRow
              label={t('backup.restore.replaceSettings')}
              icon="settings"
              isOn={choices.shouldReplaceSettings}
              onChange={(shouldReplaceSettings) => onChange({ ...choices, shouldReplaceSettings })}
            />
          </ListGroup>
          <Note text={t('backup.restore.settingsNote', fullPlan.settings)} />
        </>
      )}
    </>
  );
}
