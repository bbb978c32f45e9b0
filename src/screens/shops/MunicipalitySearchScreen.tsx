import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Note } from '@/components/common/Note';
import { RoundIcon } from '@/components/common/RoundIcon';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { MunicipalityRow } from '@/components/shops/MunicipalityRow';
import { PREFECTURES } from '@/data/municipalities';
import { useStores } from '@/hooks/appContext';
import { navigateBack, navigateToTab } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSearchNearRider } from '@/hooks/useRiderLocation';
import type { Municipality } from '@/logic/municipality';
import { searchMunicipalities } from '@/logic/municipalitySearch';
import { spacing } from '@/theme/tokens';

export function MunicipalitySearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { shops } = useStores();
  const lastMunicipality = useStore(shops, (state) => state.lastMunicipality);
  const searchNearRider = useSearchNearRider();
  const [query, setQuery] = useState('');
  const municipalities = useMemo(() => searchMunicipalities(PREFECTURES, query), [query]);
  const hasQuery = query.trim() !== '';
  useAnnouncement(
    hasQuery ? t('shops.search.resultCount', { count: municipalities.length }) : null,
  );

  function selectMunicipality(municipality: Municipality): void {
    void shops.selectMunicipality(municipality);
    navigateToTab('/shops');
  }

  function selectRiderPosition(): void {
    void searchNearRider();
    navigateToTab('/shops');
  }

  function selectOnlyResult(): void {
    const [municipality] = municipalities;
    if (municipality && municipalities.length === 1) selectMunicipality(municipality);
  }

  const header = (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={navigateBack}
      />
      <SearchField
        autoFocus
        accessibilityLabel={t('shops.search.placeholder')}
        clearLabel={t('shops.search.clear')}
        placeholder={t('shops.search.placeholder')}
        style={styles.searchField}
        query={query}
        onChange={setQuery}
        onSubmit={selectOnlyResult}
      />
    </View>
  );

  return (
    <Screen header={header}>
      {!hasQuery && (
        <>
          <ListGroup>
            <ListRow
              title={t('shops.useMyLocation')}
              leading={<RoundIcon name="locate" />}
              onPress={selectRiderPosition}
            />
            {lastMunicipality && (
              <MunicipalityRow
                isLastMunicipality
                municipality={lastMunicipality}
                onSelect={selectMunicipality}
              />
            )}
          </ListGroup>
          <Note text={t('shops.search.hint')} />
        </>
      )}
      {municipalities.length > 0 && (
        <ListGroup>
          {municipalities.map((municipality) => (
            <MunicipalityRow
              key={municipality.code}
              municipality={municipality}
              onSelect={selectMunicipality}
            />
          ))}
        </ListGroup>
      )}
      {hasQuery && municipalities.length === 0 && (
        // The wrapper keeps the message at the top, clear of the keyboard.
        <View>
          <EmptyState
            pose="thinking"
            title={t('shops.search.noResults')}
            message={t('shops.search.noResultsHint')}
          />
        </View>
      )}
      <AppText variant="caption" tone="secondary" isCentered style={styles.credit}>
        {t('shops.search.credit')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchField: { flex: 1 },
  credit: { marginTop: 'auto' },
});
