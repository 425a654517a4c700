import { MAX_BOL_SEARCH_LENGTH, type LoadCriteria } from '@fuel-fleet/domain/load-search';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Truck from 'lucide-react-native/icons/truck';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { delay, of } from 'rxjs';
import { LoadDateFilterChip } from '../../components/LoadDateFilterChip.tsx';
import { DriverFilterChip, SiteFilterChip } from '../../components/LoadFilterChips.tsx';
import { LoadSearchResults } from '../../components/LoadSearchResults.tsx';
import { useObservable } from '../../data/queries/use-observable.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ChipRow } from '../../ui/Chip.tsx';
import { EmptyState, NoResults } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SearchField } from '../../ui/SearchField.tsx';

const DEBOUNCE_MS = 250;

function useDebouncedText(text: string): string {
  const source = useMemo(() => of(text).pipe(delay(DEBOUNCE_MS)), [text]);
  return useObservable(source, { keepsPreviousValue: true }) ?? '';
}

export function LoadSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<LoadCriteria>({});
  const bolNumber = useDebouncedText(searchText).trim().slice(0, MAX_BOL_SEARCH_LENGTH) || undefined;
  const criteria = { ...filters, bolNumber };
  const updateFilters = (changes: LoadCriteria): void => setFilters({ ...filters, ...changes });

  function clearCriteria(): void {
    setSearchText('');
    setFilters({});
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('approvals.search.title')}
          action={
            <IconButton
              icon={ScrollText}
              label={t('approvals.audit.title')}
              onPress={() => navigation.navigate('AuditLog')}
            />
          }
        />
      }
      toolbar={
        <>
          <SearchField
            placeholder={t('approvals.search.placeholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            <DriverFilterChip selectedId={filters.driverId} onChange={(driverId) => updateFilters({ driverId })} />
            <SiteFilterChip
              stop="station"
              selectedId={filters.stationId}
              onChange={(stationId) => updateFilters({ stationId })}
            />
            <LoadDateFilterChip range={filters} onChange={updateFilters} />
          </ChipRow>
        </>
      }
    >
      <LoadSearchResults
        criteria={criteria}
        empty={
          Object.values(criteria).some(Boolean) ? (
            <NoResults onClear={clearCriteria} />
          ) : (
            <EmptyState
              icon={Truck}
              title={t('approvals.search.emptyTitle')}
              message={t('approvals.search.emptyMessage')}
            >
              <Button
                variant="secondary"
                label={t('approvals.entry.title')}
                onPress={() => navigation.navigate('EnterLoad')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
