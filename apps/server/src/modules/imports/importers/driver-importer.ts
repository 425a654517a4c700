import { groupItems, listUniqueValues } from '@fuel-fleet/domain/collections';
import { nameSchema } from '@fuel-fleet/domain/fields';
import { formatInviteCode, isInvitePending, type InviteInput, type InviteRecord } from '@fuel-fleet/domain/invites';
import type { UserRecord } from '@fuel-fleet/domain/users';
import { listRoleInvites } from '../../invites/invites.repository.ts';
import { issueInvites } from '../../invites/invites.service.ts';
import { listUsers } from '../../users/users.repository.ts';
import { buildMatchKey } from '../cells/cell-text.ts';
import { findCellText, readCell, type ImportRow } from '../import-row.ts';
import { EXPORT_HEADERS } from '../imports.messages.ts';
import { visitItems } from '../visit-items.ts';
import type { ImportContext, Importer } from './importer.ts';
import { createListCsv } from './list-csv.ts';

interface Roster {
  drivers: UserRecord[];
  /** Used or pending. */
  invites: InviteRecord[];
}

async function readRoster({ scope, now }: ImportContext): Promise<Roster> {
  const users = await listUsers(scope);
  const invites = await listRoleInvites(scope, 'driver');
  return {
    drivers: users.filter((user) => user.role === 'driver'),
    invites: invites.filter((invite) => invite.usedBy !== null || isInvitePending(invite, now)),
  };
}

/** A driver counts under their own name and under their invite's label, since they may have signed up with another. */
function countPeopleByName({ drivers, invites }: Roster): Map<string, number> {
  const people = [
    ...drivers.map((driver) => ({ id: driver.id, name: driver.fullName })),
    ...invites.map((invite) => ({ id: invite.usedBy ?? invite.id, name: invite.label })),
  ];
  const groups = [...groupItems(people, (person) => buildMatchKey(person.name))];
  return new Map(groups.map(([key, group]) => [key, listUniqueValues(group.map((person) => person.id)).length]));
}

/** Beside a first name, `name` is the last name or the full name. */
function readFullName(row: ImportRow): string {
  const name = readCell(row, 'name', nameSchema);
  const firstName = findCellText(row, 'firstName');
  if (firstName === undefined || buildMatchKey(name).startsWith(`${buildMatchKey(firstName)} `)) {
    return name;
  }
  const cell = { text: `${firstName} ${name}`, column: row.cells.firstName?.column ?? null };
  return readCell({ ...row, cells: { firstName: cell } }, 'firstName', nameSchema);
}

export const driverImporter: Importer = {
  async planImport(context, { rows }, report) {
    const unmatchedCounts = countPeopleByName(await readRoster(context));
    // Two drivers can have one name, so rows repeat each other only when their other cells are equal too.
    const namedRows = await report.mapRows(rows, (row) => ({
      row,
      name: readFullName(row),
      recordKey: buildMatchKey(...row.texts),
      valuesKey: '',
    }));
    const invites: InviteInput[] = [];
    await visitItems(await report.removeDuplicates(namedRows), ({ row, name }) => {
      const nameKey = buildMatchKey(name);
      const unmatchedCount = unmatchedCounts.get(nameKey) ?? 0;
      if (unmatchedCount > 0) {
        unmatchedCounts.set(nameKey, unmatchedCount - 1);
        report.unchangedCount += 1;
      } else {
        invites.push({ role: 'driver', label: name });
        report.addChange({ rowNumber: row.rowNumber, values: { name } });
      }
    });
    return () => issueInvites(context.scope, invites, context.now);
  },

  async exportList(context) {
    const { drivers, invites } = await readRoster(context);
    return createListCsv<keyof typeof EXPORT_HEADERS.drivers>(EXPORT_HEADERS.drivers, [
      ...drivers
        .filter((driver) => driver.active)
        .map(({ fullName, email, phone }) => ({ name: fullName, email, phone: phone ?? undefined })),
      ...invites.flatMap(({ usedBy, label, code }) =>
        usedBy === null && label !== null ? { name: label, inviteCode: formatInviteCode(code) } : [],
      ),
    ]);
  },
};
