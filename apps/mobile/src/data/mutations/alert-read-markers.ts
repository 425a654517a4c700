import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import { listUniqueValues } from '@fuel-fleet/domain/collections';
import { map, type Observable } from 'rxjs';
import type { LocalValues } from '../database/local-values.ts';

const READ_MARKERS_KEY = 'alertReadMarkers';
const MAX_READ_MARKERS = 500;

/** An edit changes the marker, which makes the alert unread again. */
export function buildReadMarker(alert: AlertRecord): string {
  return `${alert.id}:${alert.editedAt ?? ''}`;
}

export function observeReadMarkers(cache: LocalValues): Observable<Set<string>> {
  return cache.observeValue<string[]>(READ_MARKERS_KEY).pipe(map((markers) => new Set(markers)));
}

export async function markAlertsRead(cache: LocalValues, alerts: AlertRecord[]): Promise<void> {
  const storedMarkers = (await cache.findValue<string[]>(READ_MARKERS_KEY)) ?? [];
  const markers = listUniqueValues([...alerts.map(buildReadMarker), ...storedMarkers]);
  await cache.setValue(READ_MARKERS_KEY, markers.slice(0, MAX_READ_MARKERS));
}
