import { randomUUID } from 'node:crypto';
import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { pickLoadInput } from '@fuel-fleet/domain/loads';
import { DateTime } from 'luxon';
import { upsertAccessorialPrices } from '../../src/modules/approvals/approvals.repository.ts';
import { insertAuditEntries, type NewAuditEntry } from '../../src/modules/audit/audit.repository.ts';
import { replaceFileReferences } from '../../src/modules/files/file-references.service.ts';
import { uploadFile } from '../../src/modules/files/files.service.ts';
import { refreshDuplicateFlags, upsertLoads, type StoredLoad } from '../../src/modules/loads/loads.repository.ts';
import { renderBolImage } from './bol-image.ts';
import { DEMO_TIME_ZONE } from './demo-data.ts';
import { buildDemoLoads } from './demo-loads.ts';
import type { SeedContext } from './seed-context.ts';

/** Only the newest loads get a photo, because drawing one takes longer than inserting a hundred loads. */
const PHOTOGRAPHED_LOAD_COUNT = 45;
const INSERT_BATCH_SIZE = 500;
const DEMO_ACCESSORIAL_PRICES = { waitTimeHourlyAmount: '60.00', freeWaitMinutes: 45, splitDropAmount: '35.00' };

async function attachBolPhoto(context: SeedContext, load: StoredLoad): Promise<void> {
  const station = context.stations.find(({ id }) => id === load.stationId);
  const image = await renderBolImage({
    ...load,
    terminalName: context.terminals.find(({ id }) => id === load.terminalId)?.name ?? '',
    destination: `${station?.name}, ${station?.city}`,
    loadedAtText: DateTime.fromISO(load.loadedAt, { zone: DEMO_TIME_ZONE }).toFormat('yyyy-MM-dd HH:mm'),
    unitNumber: context.trucks.find(({ id }) => id === load.truckId)?.unitNumber ?? '',
  });
  const driver = context.drivers.find(({ userId }) => userId === load.driverId) ?? context.broker;
  const { path } = await uploadFile(context.dependencies, driver, randomUUID(), image);
  load.photoPaths = [path];
}

function listAuditEntries(context: SeedContext, load: StoredLoad): NewAuditEntry[] {
  const record = { recordType: 'load', recordId: load.id };
  const creation = {
    ...record,
    actorId: load.driverId,
    action: 'created',
    details: pickLoadInput(load),
    createdAt: load.editedAt,
  };
  if (load.status === 'submitted') {
    return [creation];
  }
  const details =
    load.status === 'approved'
      ? { payAmount: load.payAmount, payWeekStart: load.payWeekStart }
      : { reason: load.rejectReason };
  return [
    creation,
    { ...record, actorId: context.broker.userId, action: load.status, details, createdAt: load.updatedAt },
  ];
}

export async function seedLoads(context: SeedContext, firstDate: LocalDate): Promise<void> {
  const loads = buildDemoLoads(context, firstDate);
  await Promise.all(loads.slice(-PHOTOGRAPHED_LOAD_COUNT).map((load) => attachBolPhoto(context, load)));

  await context.dependencies.database.runTenantTransaction(context.broker.orgId, async (scope) => {
    await upsertAccessorialPrices(scope, DEMO_ACCESSORIAL_PRICES);
    for (let index = 0; index < loads.length; index += INSERT_BATCH_SIZE) {
      const batch = loads.slice(index, index + INSERT_BATCH_SIZE);
      await upsertLoads(scope, batch);
      await refreshDuplicateFlags(
        scope,
        batch.map((load) => load.bolNumber),
      );
      await replaceFileReferences(
        scope,
        'load',
        batch.map((load) => ({ id: load.id, filePaths: load.photoPaths })),
      );
      await insertAuditEntries(
        scope,
        batch.flatMap((load) => listAuditEntries(context, load)),
      );
    }
  });
}
