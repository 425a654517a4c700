import { groupItems } from '@fuel-fleet/domain/collections';
import type { ImportLayout, ImportPreviewRow, ImportResult, ImportRowError } from '@fuel-fleet/domain/imports';
import { RowError, type ImportRow } from './import-row.ts';
import { visitItems } from './visit-items.ts';

const MAX_LIST_LENGTH = 2500;

/** A row whose values have been read, and the record that it describes. */
export interface KeyedRow {
  row: ImportRow;
  /** Equal for rows that describe one record. */
  recordKey: string;
  /** Equal for rows with the same values. */
  valuesKey: string;
}

function listFirstRows<Item extends { rowNumber: number }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => first.rowNumber - second.rowNumber).slice(0, MAX_LIST_LENGTH);
}

/** Collects the outcome of each row of one import. */
export class ImportReport {
  unchangedCount = 0;
  newZoneNames: string[] = [];
  newCompanyNames: string[] = [];
  private readonly changes: ImportPreviewRow[] = [];
  private readonly errors: ImportRowError[] = [];

  addChange(change: Omit<ImportPreviewRow, 'action'>): void {
    this.changes.push({ ...change, action: change.previousValues === undefined ? 'create' : 'update' });
  }

  addErrors(errors: RowError[]): void {
    this.errors.push(...errors.map((error) => error.details));
  }

  /** Leaves out and reports each row for which `mapRow` throws a `RowError`. */
  async mapRows<Input, Output>(rows: Input[], mapRow: (row: Input) => Output): Promise<Output[]> {
    const outputs: Output[] = [];
    await visitItems(rows, (row) => {
      try {
        outputs.push(mapRow(row));
      } catch (error) {
        if (!(error instanceof RowError)) {
          throw error;
        }
        this.addErrors([error]);
      }
    });
    return outputs;
  }

  /** Keeps one row per record. A repeat counts as unchanged, and rows that disagree are all refused. */
  async removeDuplicates<Item extends KeyedRow>(items: Item[]): Promise<Item[]> {
    const groups = [...groupItems(items, (item) => item.recordKey).values()] as [Item, ...Item[]][];
    const uniqueItems: Item[] = [];
    const conflicts: { row: ImportRow; otherRow: ImportRow }[] = [];
    await visitItems(groups, (group) => {
      const [first] = group;
      const differing = group.find((item) => item.valuesKey !== first.valuesKey);
      if (differing === undefined) {
        uniqueItems.push(first);
        this.unchangedCount += group.length - 1;
        return;
      }
      for (const { row, valuesKey } of group) {
        conflicts.push({ row, otherRow: valuesKey === first.valuesKey ? differing.row : first.row });
      }
    });
    await visitItems(conflicts, ({ row, otherRow }) => {
      this.addErrors([new RowError(row, null, 'ROW_CONFLICT', otherRow.rowNumber)]);
    });
    return uniqueItems;
  }

  buildResult(layout: ImportLayout): ImportResult {
    const creations = this.changes.filter((change) => change.action === 'create');
    const updates = this.changes.filter((change) => change.action === 'update');
    return {
      createdCount: creations.length,
      updatedCount: updates.length,
      unchangedCount: this.unchangedCount,
      refusedCount: this.errors.length,
      previewRows: [...listFirstRows(creations), ...listFirstRows(updates)],
      errors: listFirstRows(this.errors),
      newZoneNames: this.newZoneNames.slice(0, MAX_LIST_LENGTH),
      newCompanyNames: this.newCompanyNames.slice(0, MAX_LIST_LENGTH),
      layout,
    };
  }
}
