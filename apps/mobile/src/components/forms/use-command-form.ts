import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { ApiClient } from '../../data/api/api-client.ts';
import { useCommand } from '../../data/api/use-command.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { useToast } from '../../ui/Toast.tsx';
import { useSubmittableForm, type SubmittableForm } from './use-submittable-form.ts';

interface CommandFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  sendCommand: (api: ApiClient, values: Output) => Promise<unknown>;
  successMessage: string;
}

/** A form that sends one command, then shows a toast and closes its screen. */
export function useCommandForm<Values extends FieldValues, Output extends FieldValues>(
  options: CommandFormOptions<Values, Output>,
): SubmittableForm<Values, Output> {
  const { schema, defaultValues, sendCommand, successMessage } = options;
  const navigation = useAppNavigation();
  const showToast = useToast();
  const command = useCommand(sendCommand);
  return useSubmittableForm<Values, Output, unknown>({
    schema,
    defaultValues,
    submitValues: (values) => command.mutateAsync(values),
    onSuccess() {
      showToast(successMessage);
      navigation.goBack();
    },
  });
}
