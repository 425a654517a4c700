import { terminalInputSchema, type TerminalInput, type TerminalRecord } from '@fuel-fleet/domain/fleet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { RecordFormLayout } from './RecordFormLayout.tsx';
import { ReferenceField } from './ReferenceField.tsx';
import { useRecordForm } from './use-record-form.ts';
import { referenceChoiceSchema, useReferenceChoice } from './use-reference-choice.ts';

const terminalFormSchema = terminalInputSchema.omit({ zoneId: true }).extend({ zone: referenceChoiceSchema });

export function TerminalForm({ record }: { record?: TerminalRecord }): ReactNode {
  const { t } = useTranslation();
  const zoneChoice = useReferenceChoice('zone', record?.zoneId);
  const { form, editor } = useRecordForm({
    type: 'terminal',
    record,
    schema: terminalFormSchema,
    defaultValues: { name: record?.name ?? '', city: record?.city ?? '', zone: zoneChoice.defaultValue },
    buildBody: async ({ zone, ...fields }): Promise<TerminalInput> => ({
      ...fields,
      zoneId: await zoneChoice.resolveId(zone),
    }),
  });
  return (
    <RecordFormLayout editor={editor}>
      <FormTextField
        form={form}
        name="name"
        nextName="city"
        label={t('fleet.record.name')}
        autoCapitalize="words"
        autoFocus={!record}
      />
      <FormTextField
        form={form}
        name="city"
        label={t('fleet.record.city')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ReferenceField form={form} choice={zoneChoice} />
    </RecordFormLayout>
  );
}
