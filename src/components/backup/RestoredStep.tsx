import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { StatusPill } from '@/components/common/StatusPill';
import { useStores } from '@/hooks/appContext';
import { countItems, ITEM_KINDS } from '@/logic/backup';
import type { RestorePlan } from '@/logic/restorePlan';

import { ITEM_ICONS } from './itemIcons';
import { ResultStep } from './ResultStep';

type Props = { plan: RestorePlan };
type Row = { title: string; icon: IconName; status: string };

export function RestoredStep({ plan }: Props): ReactElement {
  const { t } = useTranslation();
  const { reset } = useStores().backupRestore;
  const counts = countItems(plan.additions);
  const rows: Row[] = ITEM_KINDS.filter((kind) => counts[kind] > 0).map((kind) => ({
    title: t(`backup.kinds.${kind}`),
    icon: ITEM_ICONS[kind],
    status: t('backup.restore.newCount', { newCount: counts[kind] }),
  }));
  if (plan.settings) {
    const status = t('backup.restore.settingsRestored');
    rows.push({ title: t('backup.restore.settings'), icon: 'settings', status });
  }

  return (
    <ResultStep
      outcome="success"
      title={t('backup.restore.restored')}
      footer={<Button label={t('backup.done')} onPress={reset} />}
    >
      <ListGroup>
        {rows.map(({ title, icon, status }) => (
          <ListRow
            key={icon}
            title={title}
            leading={<Icon name={icon} size={22} tone="accent" />}
            trailing={<StatusPill label={status} icon="checkmark" tone="ok" />}
          />
        ))}
      </ListGroup>
    </ResultStep>
  );
}
