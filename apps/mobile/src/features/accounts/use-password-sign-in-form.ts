import { passwordSchema } from '@fuel-fleet/domain/auth';
import { emailSchema } from '@fuel-fleet/domain/fields';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useSubmittableForm, type Submission } from '../../components/forms/use-submittable-form.ts';
import { useAuthentication } from './use-authentication.ts';

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

interface PasswordSignInForm {
  form: UseFormReturn<z.infer<typeof formSchema>>;
  submission: Submission;
}

export function usePasswordSignInForm(email = ''): PasswordSignInForm {
  const { requestSession } = useAuthentication();
  return useSubmittableForm({
    schema: formSchema,
    defaultValues: { email, password: '' },
    submitValues: (values) => requestSession('/auth/sign-in', values),
    guardsUnsavedChanges: false,
  });
}
