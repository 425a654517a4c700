import { nameSchema } from '@fuel-fleet/domain/fields';
import { FLEET_RESOURCE_PATHS, type CompanyRecord, type ZoneRecord } from '@fuel-fleet/domain/fleet';
import { normalizeSearchText } from '@fuel-fleet/domain/text-search';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { useCommand } from '../../../data/api/use-command.ts';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';

type ReferencedRecord = ZoneRecord | CompanyRecord;

/** The `id` of a choice whose record is created, under `newName`, when the form is saved. */
export const NEW_RECORD_ID = 'new';

export const referenceChoiceSchema = z
  .object({ id: z.string().min(1, 'REQUIRED'), newName: z.string() })
  .transform(({ id, newName }): { id: string; newName?: string } => (id === NEW_RECORD_ID ? { id, newName } : { id }))
  .pipe(z.object({ id: z.string(), newName: nameSchema.optional() }));

export interface ReferenceChoice {
  type: ReferencedRecord['type'];
  /** The active records, and the current one even if it is archived. */
  options: ReferencedRecord[];
  defaultValue: z.input<typeof referenceChoiceSchema>;
  /** Returns the id of the chosen record, after creating it if it is new. */
  resolveId: (value: z.output<typeof referenceChoiceSchema>) => Promise<string>;
}

/** A new fleet starts with typing a name, and a single option needs no choosing. */
function getDefaultId([firstOption, secondOption]: ReferencedRecord[]): string {
  return secondOption === undefined ? (firstOption?.id ?? NEW_RECORD_ID) : '';
}

/** Lets a site's form pick its zone or company, or create one in the same save. */
export function useReferenceChoice(type: ReferencedRecord['type'], currentId: string | undefined): ReferenceChoice {
  const formatter = useFormatter();
  const { zones, companies } = useReferenceData();
  const records: Map<string, ReferencedRecord> = type === 'zone' ? zones : companies;
  const options = formatter
    .sortByName(records.values(), (record) => record.name)
    .filter((record) => record.active || record.id === currentId);
  const [newId] = useState(() => generateUuid());
  const createCommand = useCommand((api, name: string) =>
    api.sendRequest<ReferencedRecord>('POST', FLEET_RESOURCE_PATHS[type], { body: { name, newId } }),
  );

  return {
    type,
    options,
    defaultValue: { id: currentId ?? getDefaultId(options), newName: '' },
    async resolveId({ id, newName }) {
      if (newName === undefined) {
        return id;
      }
      // Also finds the record that an earlier, partly failed save created.
      const existingRecord = options.find(
        (record) => normalizeSearchText(record.name) === normalizeSearchText(newName),
      );
      return (existingRecord ?? (await createCommand.mutateAsync(newName))).id;
    },
  };
}
