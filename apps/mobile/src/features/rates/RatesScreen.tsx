import { RATE_TYPES, type RateType } from '@fuel-fleet/domain/customer-prices';
import { filterBySearch } from '@fuel-fleet/domain/text-search';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { EmptyState, NoResults } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { TOUCH_TARGET_SIZE } from '../../ui/tokens.ts';
import { RateMatrix } from './RateMatrix.tsx';
import { RatesHeader } from './RatesHeader.tsx';
import { useRateMatrix, type Matrix, type MatrixCell, type MatrixRow } from './use-rate-matrix.ts';

function listUnsetCells(row: MatrixRow): MatrixCell[] {
  return row.cells.filter((cell) => cell.rate === undefined);
}

function countWaitingLoads(row: MatrixRow): number {
  return listUnsetCells(row).reduce((count, cell) => count + cell.submittedLoadCount, 0);
}

/** Keeps the stations that lack a rate, starting with those where loads wait for one. */
function listUnsetRows(rows: MatrixRow[]): MatrixRow[] {
  return rows
    .filter((row) => listUnsetCells(row).length > 0)
    .sort((first, second) => countWaitingLoads(second) - countWaitingLoads(first));
}

interface FilterableMatrixProps extends Matrix {
  type: RateType;
  onChangeType: (type: RateType) => void;
}

function FilterableMatrix({ terminals, rows, type, onChangeType }: FilterableMatrixProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { syncEngine } = useAccount();
  const { companies } = useReferenceData();
  // At a large font scale, a banner in the toolbar leaves no height for the matrix.
  const isBannerScrollable = useIsCompactLayout();
  const [query, setQuery] = useState('');
  const [showsUnsetOnly, setShowsUnsetOnly] = useState(false);
  const unsetCount = rows.flatMap(listUnsetCells).length;
  const visibleRows = filterBySearch(showsUnsetOnly ? listUnsetRows(rows) : rows, query, ({ station }) =>
    joinDetails(station.name, station.address, station.city, companies.get(station.companyId)?.name),
  );

  function clearFilters(): void {
    setQuery('');
    setShowsUnsetOnly(false);
  }

  function renderContent(): ReactNode {
    if (showsUnsetOnly && unsetCount === 0) {
      return (
        <ScrollContent>
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t(`fleet.rates.${type}.allSetTitle`)}
            message={t(`fleet.rates.${type}.allSetMessage`)}
          >
            <Button variant="secondary" label={t('common.showAll')} onPress={clearFilters} />
          </EmptyState>
        </ScrollContent>
      );
    }
    if (visibleRows.length === 0) {
      return (
        <ScrollContent>
          <NoResults onClear={clearFilters} />
        </ScrollContent>
      );
    }
    return (
      <RateMatrix
        terminals={terminals}
        rows={visibleRows}
        banner={isBannerScrollable && <StatusBanner />}
        filterKey={`${showsUnsetOnly}:${query}`}
        onPressCell={({ terminal, station }) =>
          navigation.navigate('RateForm', { terminalId: terminal.id, stationId: station.id, type })
        }
        onRefresh={() => syncEngine.synchronize()}
      />
    );
  }

  return (
    <Screen
      header={<RatesHeader type={type} hasRoutes />}
      toolbar={
        <>
          {!isBannerScrollable && <StatusBanner />}
          <SearchField
            placeholder={t('fleet.rates.search', { count: rows.length })}
            value={query}
            onChangeText={setQuery}
          />
          <ChipRow>
            {RATE_TYPES.map((option) => (
              <Chip
                key={option}
                label={t(`fleet.rates.${option}.name`)}
                isSelected={option === type}
                onPress={() => onChangeType(option)}
              />
            ))}
            <Chip
              label={t('fleet.rates.notSetFilter', { count: unsetCount })}
              isSelected={showsUnsetOnly}
              onPress={() => setShowsUnsetOnly(!showsUnsetOnly)}
            />
          </ChipRow>
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}

function NoRoutes({ missingType }: { missingType: 'terminal' | 'station' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={Grid3x3} title={t('fleet.rates.emptyTitle')} message={t('fleet.rates.emptyMessage')}>
      <Button
        icon={Plus}
        label={t(`fleet.segment.${missingType}.add`)}
        onPress={() => navigation.navigate('FleetRecordForm', { type: missingType })}
      />
    </EmptyState>
  );
}

export function RatesScreen({ route }: RouteProps<'Rates'>): ReactNode {
  const [type, setType] = useState(route.params?.type ?? 'rate');
  const matrix = useRateMatrix(type);
  if (matrix !== undefined && matrix.terminals.length > 0 && matrix.rows.length > 0) {
    return <FilterableMatrix {...matrix} type={type} onChangeType={setType} />;
  }
  return (
    <Screen header={<RatesHeader type={type} hasRoutes={false} />}>
      <ScrollContent>
        <StatusBanner />
        {matrix === undefined ? (
          <ListSkeleton heroHeight={TOUCH_TARGET_SIZE} rowCount={8} />
        ) : (
          <NoRoutes missingType={matrix.terminals.length === 0 ? 'terminal' : 'station'} />
        )}
      </ScrollContent>
    </Screen>
  );
}
