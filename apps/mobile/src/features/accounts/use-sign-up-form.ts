import { newPasswordSchema } from '@fuel-fleet/domain/auth';
import { emailSchema, nameSchema } from '@fuel-fleet/domain/fields';
import { inviteCodeSchema } from '@fuel-fleet/domain/invites';
import { PRIVACY_NOTICE_VERSION } from '@fuel-fleet/domain/privacy';
import { provinceSchema, type Province } from '@fuel-fleet/domain/provinces';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { hiddenFieldSchema } from '../../components/forms/hidden-field-schema.ts';
import { useSubmittableForm, type Submission } from '../../components/forms/use-submittable-form.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { useAuthentication } from './use-authentication.ts';

type SignUpMethod = 'password' | 'email_code';

interface SignUpFormValues {
  organisationName: string;
  province: Province;
  inviteCode: string;
  fullName: string;
  email: string;
  password: string;
}

export interface SignUpForm {
  form: UseFormReturn<SignUpFormValues, unknown, FieldValues>;
  submission: Submission;
  method: SignUpMethod;
  setMethod: (method: SignUpMethod) => void;
}

export function useSignUpForm(kind: 'fleet' | 'invite', inviteCode = ''): SignUpForm {
  const navigation = useAppNavigation();
  const { requestSession, requestMagicLink } = useAuthentication();
  const [method, setMethod] = useState<SignUpMethod>('password');

  const { form, submission } = useSubmittableForm({
    schema: z.object({
      organisationName: kind === 'fleet' ? nameSchema : hiddenFieldSchema,
      province: provinceSchema,
      inviteCode: kind === 'invite' ? inviteCodeSchema : hiddenFieldSchema,
      fullName: nameSchema,
      email: emailSchema,
      password: method === 'password' ? newPasswordSchema : hiddenFieldSchema,
    }),
    defaultValues: { organisationName: '', province: 'ON', inviteCode, fullName: '', email: '', password: '' },
    async submitValues({ email, password, ...fields }) {
      const signUpDetails = { ...fields, privacyNoticeVersion: PRIVACY_NOTICE_VERSION };
      if (password === undefined) {
        await requestMagicLink({ email, purpose: 'sign_in' });
        navigation.navigate('EmailCode', { email, signUpDetails });
      } else {
        await requestSession('/auth/sign-up', { ...signUpDetails, email, password });
      }
    },
  });
  return { form, submission, method, setMethod };
}
