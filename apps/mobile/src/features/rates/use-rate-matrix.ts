import { groupItems } from '@fuel-fleet/domain/collections';
import type { RateType, RateVersion } from '@fuel-fleet/domain/customer-prices';
import { findEffectiveVersion } from '@fuel-fleet/domain/effective-dates';
import type { StationRecord, TerminalRecord } from '@fuel-fleet/domain/fleet';
import { buildRouteKey, type RateTerms } from '@fuel-fleet/domain/rates';
import { useMemo } from 'react';
import { useToday } from '../../data/queries/current-time.ts';
import { useLoads } from '../../data/queries/loads.ts';
import { useUnreplacedRecords } from '../../data/queries/records.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';

export interface MatrixCell {
  type: RateType;
  terminal: TerminalRecord;
  station: StationRecord;
  /** The rate that is effective today. */
  rate: RateTerms | undefined;
  submittedLoadCount: number;
}

export interface MatrixRow {
  station: StationRecord;
  /** In the order of `Matrix.terminals`. */
  cells: MatrixCell[];
}

export interface Matrix {
  terminals: TerminalRecord[];
  rows: MatrixRow[];
}

/** An archived site stays in the matrix while it has submitted loads, which need its rates. Undefined while reading. */
export function useRateMatrix(type: RateType): Matrix | undefined {
  const formatter = useFormatter();
  const today = useToday();
  const { terminals, stations } = useReferenceData();
  // Both types stay observed, so that switching between them shows no loading state.
  const versions = { rate: useUnreplacedRecords('rate'), customer_price: useUnreplacedRecords('customer_price') };
  const rates: RateVersion[] | undefined = versions[type];
  const submittedLoads = useLoads({ status: 'submitted' });

  return useMemo(() => {
    if (rates === undefined || submittedLoads === undefined) {
      return undefined;
    }
    const ratesByRoute = groupItems(rates, buildRouteKey);
    const loadsByRoute = groupItems(submittedLoads, buildRouteKey);
    const loadSiteIds = new Set(submittedLoads.flatMap((load) => [load.terminalId, load.stationId]));

    function listSites<Site extends TerminalRecord | StationRecord>(sites: Map<string, Site>): Site[] {
      return formatter
        .sortByName(sites.values(), (site) => site.name)
        .filter((site) => site.active || loadSiteIds.has(site.id));
    }

    function buildCell(terminal: TerminalRecord, station: StationRecord): MatrixCell {
      const routeKey = buildRouteKey({ terminalId: terminal.id, stationId: station.id });
      const rate = findEffectiveVersion(ratesByRoute.get(routeKey) ?? [], today);
      return { type, terminal, station, rate, submittedLoadCount: loadsByRoute.get(routeKey)?.length ?? 0 };
    }

    const listedTerminals = listSites(terminals);
    const rows = listSites(stations).map((station) => ({
      station,
      cells: listedTerminals.map((terminal) => buildCell(terminal, station)),
    }));
    return { terminals: listedTerminals, rows };
  }, [type, formatter, today, terminals, stations, rates, submittedLoads]);
}
