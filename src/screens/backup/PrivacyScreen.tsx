import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';

const GROUPS = [
  {
    key: 'network',
    items: [
      { key: 'registry', icon: 'storefront' },
      { key: 'map', icon: 'map' },
      { key: 'videos', icon: 'play-circle' },
    ],
  },
  {
    key: 'rider',
    items: [
      { key: 'links', icon: 'open' },
      { key: 'files', icon: 'share' },
    ],
  },
  { key: 'system', items: [{ key: 'phoneBackup', icon: 'cloud-upload' }] },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('backup.privacy.title')} />}>
      <Card variant="pastel">
        <AppText role="heading" variant="title">
          {t('backup.privacy.headline')}
        </AppText>
        <AppText>{t('backup.privacy.intro')}</AppText>
      </Card>
      {GROUPS.map((group) => (
        <Section key={group.key} title={t(`backup.privacy.groups.${group.key}`)}>
          <ListGroup>
            {group.items.map(({ key, icon }) => (
              <ListRow
                key={key}
                title={t(`backup.privacy.items.${key}.title`)}
                subtitle={t(`backup.privacy.items.${key}.body`)}
                leading={<Icon name={icon} size={22} tone="accent" />}
              />
            ))}
          </ListGroup>
          {group.key === 'network' && <Note text={t('backup.privacy.addressNote')} />}
        </Section>
      ))}
    </Screen>
  );
}
