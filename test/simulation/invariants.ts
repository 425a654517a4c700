import { isDeepStrictEqual } from 'node:util';

// Each invariant yields its violations. The expected state comes from the users' journals and the rules below, and
// this module imports no product code.

const DRIVER_SHARED_TYPES = new Set([
  'organisation',
  'zone',
  'company',
  'truck',
  'terminal',
  'station',
  'rate',
  'tax_rate',
  'colleague',
  'broker_contact',
]);
const BROKER_ONLY_FIELDS = ['contactEmail', 'billedAmount'];

/** Returns null for a load that does not exist. */
function pickEnteredValues(load) {
  return load
    ? { bolNumber: load.bolNumber, litres: load.litres, notes: load.notes, photoPaths: load.photoPaths }
    : null;
}

function pickSavedValues({ input, isDeleted }) {
  return isDeleted ? null : pickEnteredValues(input);
}

/** The last confirmed save must hold, unless a later save that a kill interrupted took effect. */
function listAcceptableValues(saves) {
  const history = [{ isDeleted: true, isConfirmed: true }, ...saves];
  return history.slice(history.findLastIndex((save) => save.isConfirmed)).map(pickSavedValues);
}

function isRefusalJustified({ refusal, input }, row, fleet) {
  return (
    (refusal.code === 'LOAD_APPROVED' && row?.status === 'approved') ||
    (refusal.code === 'CAPACITY_EXCEEDED' && input.litres > fleet.truck.capacityLitres)
  );
}

/** Returns the refused edit that the phone displays for a load. */
function findRefusedEdit(phone, loadId) {
  const load = phone.displayedLoads.find(({ id }) => id === loadId);
  return load?.syncState === 'conflict' && load.outboxEntry?.refusal ? load.outboxEntry : undefined;
}

function* checkSavedLoads({ fleet, phones, loadRows }) {
  for (const phone of phones) {
    for (const [id, saves] of Map.groupBy(phone.journal.saves, (save) => save.id)) {
      const row = loadRows.find((load) => load.id === id);
      const refusedEdit = findRefusedEdit(phone, id);
      const actual = refusedEdit ? pickSavedValues(refusedEdit) : pickEnteredValues(row);
      const expected = listAcceptableValues(saves);
      if (!expected.some((values) => isDeepStrictEqual(values, actual))) {
        yield `Load id=${id} is ${JSON.stringify(actual)}; expected one of ${JSON.stringify(expected)}`;
      }
      if (refusedEdit && !isRefusalJustified(refusedEdit, row, fleet)) {
        yield `Load id=${id} was refused without cause, with code=${refusedEdit.refusal.code}`;
      }
    }
  }
}

function* checkStoredLoads({ phones, loadRows, storedPhotoHashes }) {
  for (const row of loadRows) {
    const { saves, photoHashes } = phones.find(({ user }) => user.id === row.driverId).journal;
    if (!saves.some((save) => save.id === row.id && isDeepStrictEqual(pickSavedValues(save), pickEnteredValues(row)))) {
      yield `Load id=${row.id} has values that its driver never saved`;
    }
    if (row.creationCount !== 1) {
      yield `Load id=${row.id} has creationCount=${row.creationCount}`;
    }
    for (const path of row.photoPaths.filter((path) => storedPhotoHashes[path] !== photoHashes[path])) {
      yield `Photo path=${path} of load id=${row.id} is missing or has other bytes`;
    }
  }
}

function* checkDelivery(outcome) {
  yield* checkSavedLoads(outcome);
  yield* checkStoredLoads(outcome);
}

function listDifferingKeys(actualItems, expectedItems, getKey) {
  const [actual, expected] = [actualItems, expectedItems].map((items) => Map.groupBy(items, getKey));
  const keys = new Set([...actual.keys(), ...expected.keys()]);
  return [...keys].filter((key) => !isDeepStrictEqual(actual.get(key), expected.get(key)));
}

function pickDisplayedValues({ syncState = 'synced', ...load }) {
  return { ...pickEnteredValues(load), id: load.id, status: load.status, payAmount: load.payAmount, syncState };
}

function* checkConvergence({ phones, loadRows }) {
  for (const phone of phones) {
    const { user, records, serverRecords, displayedLoads, pendingEntryCount } = phone;
    if (pendingEntryCount > 0) {
      yield `A ${user.role}'s outbox has pendingEntryCount=${pendingEntryCount}`;
    }
    for (const key of listDifferingKeys(records, serverRecords, ({ type, id }) => `${type}:${id}`)) {
      yield `A ${user.role}'s record key=${key} differs from a full pull`;
    }
    const expectedLoads = loadRows.filter((row) => user.role === 'broker' || row.driverId === user.id);
    const [actual, expected] = [displayedLoads, expectedLoads].map((loads) => loads.map(pickDisplayedValues));
    for (const id of listDifferingKeys(actual, expected, (load) => load.id)) {
      if (findRefusedEdit(phone, id) === undefined) {
        yield `A ${user.role}'s list differs from the database for load id=${id}`;
      }
    }
  }
}

function* checkApprovedAmounts({ phones, loadRows }) {
  const approvedRows = loadRows.filter((row) => row.status === 'approved');
  for (const { id, payAmount } of phones.flatMap(({ journal }) => journal.seenApprovals)) {
    const finalAmount = approvedRows.find((row) => row.id === id)?.payAmount;
    if (finalAmount !== payAmount) {
      yield `Load id=${id} was shown approved with payAmount=${payAmount}, and ends with ${finalAmount}`;
    }
  }
  const requestedApprovals = phones.flatMap(({ journal }) => journal.requestedApprovals);
  for (const row of approvedRows) {
    const approvals = requestedApprovals.filter(({ id, payAmount }) => id === row.id && payAmount === row.payAmount);
    if (!approvals.some(({ input }) => isDeepStrictEqual(pickEnteredValues(input), pickEnteredValues(row)))) {
      yield `No broker approved load id=${row.id} with its final values and payAmount=${row.payAmount}`;
    }
  }
}

function canReadRecord(user, record) {
  const orgId = record.type === 'organisation' ? record.id : (record.orgId ?? user.orgId);
  if (orgId !== user.orgId) {
    return false;
  }
  if (user.role === 'broker') {
    return true;
  }
  const ownerId = record.type === 'user' ? record.id : record.driverId;
  const hasBrokerOnlyField = BROKER_ONLY_FIELDS.some((field) => record[field]);
  return !hasBrokerOnlyField && (DRIVER_SHARED_TYPES.has(record.type) || ownerId === user.id);
}

function* checkIsolation({ phones }) {
  for (const { user, records, journal } of phones) {
    for (const { type, id } of records.filter((record) => !canReadRecord(user, record))) {
      yield `A ${user.role}'s phone holds type=${type}, id=${id}`;
    }
    if (journal.signOutResidue.length > 0) {
      yield `A ${user.role}'s phone kept ${journal.signOutResidue.join(', ')} after sign-out`;
    }
  }
}

const INVARIANTS = {
  Delivery: checkDelivery,
  Convergence: checkConvergence,
  'Approved amounts': checkApprovedAmounts,
  Isolation: checkIsolation,
};

export function listViolations(outcome) {
  return Object.entries(INVARIANTS).flatMap(([name, checkInvariant]) =>
    [...new Set(checkInvariant(outcome))].map((violation) => `${name}: ${violation}`),
  );
}
