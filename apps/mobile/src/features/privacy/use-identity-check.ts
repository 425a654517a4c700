import { emailCodeSchema, passwordSchema } from '@fuel-fleet/domain/auth';
import { useState } from 'react';
import type { z } from 'zod';
import { hiddenFieldSchema } from '../../components/forms/hidden-field-schema.ts';
import { useAccountStatus } from '../../data/queries/account-status.ts';

export const EMPTY_IDENTITY_VALUES = { password: '', emailCode: '' };

export type IdentityValues = typeof EMPTY_IDENTITY_VALUES;
type IdentityMethod = keyof IdentityValues;

export interface IdentityCheck {
  hasPassword: boolean;
  method: IdentityMethod;
  setMethod: (method: IdentityMethod) => void;
  /** Validates the chosen method's field and omits the other. */
  fieldSchemas: Record<IdentityMethod, z.ZodType<string | undefined, string>>;
}

export function useIdentityCheck(): IdentityCheck {
  const { hasPassword } = useAccountStatus();
  const [chosenMethod, setMethod] = useState<IdentityMethod>('password');
  const method = hasPassword ? chosenMethod : 'emailCode';
  return {
    hasPassword,
    method,
    setMethod,
    fieldSchemas: {
      password: method === 'password' ? passwordSchema : hiddenFieldSchema,
      emailCode: method === 'emailCode' ? emailCodeSchema : hiddenFieldSchema,
    },
  };
}
