import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { StatusPill } from '@/components/common/StatusPill';
import { ITEM_KINDS, type ItemCounts } from '@/logic/backup';

import { ITEM_ICONS } from './itemIcons';

type Props = { fileCounts: ItemCounts; newCounts: ItemCounts };

/** What a backup holds of each kind, and how much of that a restore would add. */
export function PreviewList({ fileCounts, newCounts }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {ITEM_KINDS.map((kind) => (
        <ListRow
          key={kind}
          title={t(`backup.kinds.${kind}`)}
          subtitle={t('backup.restore.itemCount', { itemCount: fileCounts[kind] })}
          leading={<Icon name={ITEM_ICONS[kind]} size={22} tone="accent" />}
          trailing={
            newCounts[kind] > 0 ? (
              <StatusPill
                label={t('backup.restore.newCount', { newCount: newCounts[kind] })}
                icon="add"
                tone="ok"
              />
            ) : (
              <AppText variant="caption" tone="secondary">
                {t('backup.restore.nothingToAdd')}
              </AppText>
            )
          }
        />
      ))}
    </ListGroup>
  );
}
