import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { useStores } from '@/hooks/appContext';
import { useLinks } from '@/hooks/useLinks';
import { createBikeShopSearchUrl } from '@/logic/mapsUrl';
import type { RegistryFailure } from '@/logic/registryReply';
import { selectOriginMunicipality } from '@/stores/shopStore';

import { ScrollableMessage } from './ScrollableMessage';

/** The Japan Traffic Management Technology Association, which certifies the shops. */
const REGISTRY_OPERATOR_URL = 'https://www.tmt.or.jp/';

const TITLE_KEYS = {
  unreachable: 'needsConnection',
  timeout: 'needsConnection',
  serverError: 'needsConnection',
  malformed: 'nothingListed',
  oversized: 'nothingListed',
  empty: 'nothingListed',
  notConfigured: 'nothingListed',
  unreadableCache: 'loadFailed',
} as const;

type Props = { reason: RegistryFailure | 'notConfigured' | 'unreadableCache'; onRetry?(): void };

/** Says why there are no shops, and offers other ways to find one. */
export function NoShops({ reason, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { openUrl, openWebPage } = useLinks();
  const municipality = useStore(useStores().shops, selectOriginMunicipality);

  return (
    <ScrollableMessage
      pose="worried"
      title={t(`shops.noShops.${TITLE_KEYS[reason]}`)}
      message={t(`shops.noShops.reasons.${reason}`)}
    >
      {onRetry && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
      <Button
        variant={onRetry ? 'outline' : 'primary'}
        icon="map"
        label={t('shops.noShops.searchMaps')}
        onPress={() => openUrl(createBikeShopSearchUrl(municipality, Platform))}
      />
      <Button
        variant="text"
        icon="open-outline"
        label={t('shops.noShops.openRegistry')}
        onPress={() => openWebPage(REGISTRY_OPERATOR_URL)}
      />
      <Note text={t('shops.noShops.mapsNote')} />
    </ScrollableMessage>
  );
}
