import { FLEET_RESOURCE_PATHS, type FleetRecord, type FleetRecordType } from '@fuel-fleet/domain/fleet';
import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import type { z } from 'zod';
import { useSubmittableForm, type Submission } from '../../../components/forms/use-submittable-form.ts';
import { useCommand } from '../../../data/api/use-command.ts';
import { useAppNavigation } from '../../../routes/routes.ts';
import { useToast } from '../../../ui/Toast.tsx';
import { getRecordName } from '../record-names.ts';

interface RecordFormTarget {
  type: FleetRecordType;
  /** Undefined for a new record. */
  record: FleetRecord | undefined;
}

interface RecordFormOptions<Values extends FieldValues, Output> extends RecordFormTarget {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Turns the validated values into the request body, when the two differ. */
  buildBody?: (values: Output) => Promise<object>;
}

export interface RecordEditor extends RecordFormTarget {
  submission: Submission;
  /** Submits the form, and replaces it with an empty one. */
  submitAndAddAnother: () => void;
}

/** A form that creates or edits one fleet record, and closes after saving. */
export function useRecordForm<Values extends FieldValues, Output extends FieldValues>(
  options: RecordFormOptions<Values, Output>,
): { form: UseFormReturn<Values, unknown, Output>; editor: RecordEditor } {
  const { type, record, schema, defaultValues, buildBody } = options;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [newId] = useState(() => generateUuid());
  const addsAnotherRef = useRef(false);
  const path = FLEET_RESOURCE_PATHS[type];
  const saveCommand = useCommand((api, body: object) =>
    record === undefined
      ? api.sendRequest<FleetRecord>('POST', path, { body: { ...body, newId } })
      : api.sendRequest<FleetRecord>('PUT', `${path}/${record.id}`, { body }),
  );

  const { form, submission } = useSubmittableForm<Values, Output, FleetRecord>({
    schema,
    defaultValues,
    submitValues: async (values) => saveCommand.mutateAsync(buildBody ? await buildBody(values) : values),
    onSuccess(savedRecord) {
      showToast(t('fleet.record.saved', { name: getRecordName(t, savedRecord) }));
      if (addsAnotherRef.current) {
        navigation.replace('FleetRecordForm', { type, previousRecordId: savedRecord.id });
      } else {
        navigation.goBack();
      }
    },
  });

  function submitRecord({ addsAnother }: { addsAnother: boolean }): void {
    addsAnotherRef.current = addsAnother;
    submission.submitForm();
  }

  return {
    form,
    editor: {
      type,
      record,
      submission: { ...submission, submitForm: () => submitRecord({ addsAnother: false }) },
      submitAndAddAnother: () => submitRecord({ addsAnother: true }),
    },
  };
}
