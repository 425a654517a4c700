import { z } from 'zod';
import { emailSchema, nameSchema } from './fields.ts';
import { inviteCodeSchema } from './invites.ts';
import { provinceSchema } from './provinces.ts';
import type { UserRecord } from './users.ts';

export const newPasswordSchema = z.string('REQUIRED').min(8, 'PASSWORD_TOO_SHORT').max(200, 'TOO_LONG');

export const signUpSchema = z
  .object({
    email: emailSchema,
    fullName: nameSchema,
    password: newPasswordSchema,
    organisationName: nameSchema.optional(),
    province: provinceSchema.default('ON'),
    inviteCode: inviteCodeSchema.optional(),
  })
  .refine((input) => (input.organisationName === undefined) !== (input.inviteCode === undefined), {
    path: ['organisationName'],
    error: 'REQUIRED',
  });
export type SignUpInput = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string('REQUIRED').min(1, 'REQUIRED').max(200, 'TOO_LONG'),
});
export type SignInInput = z.infer<typeof signInSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });

export interface AuthResponse {
  accessToken: string;
  refreshToken: string;
  user: UserRecord;
}
