import { z } from 'zod';
import type { Instant } from './calendar.ts';
import { emailSchema, nameSchema } from './fields.ts';
import { inviteCodeSchema } from './invites.ts';
import { noticeVersionSchema } from './privacy.ts';
import { provinceSchema } from './provinces.ts';
import type { UserRecord } from './users.ts';

export const APP_URL_PREFIX = 'fuelfleet://';
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_VALIDITY_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;

const secretSchema = z.string('REQUIRED').max(200, 'TOO_LONG');
const tokenSchema = secretSchema.min(1, 'REQUIRED');

export const passwordSchema = secretSchema.min(1, 'REQUIRED');
export const newPasswordSchema = secretSchema.min(MIN_PASSWORD_LENGTH, 'PASSWORD_TOO_SHORT');

export const emailCodeSchema = z
  .string('REQUIRED')
  .transform((code) => code.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), 'EMAIL_CODE_FORMAT'));

/** Exactly one of `password` and `emailCode`. */
export const identityProofSchema = z
  .object({ password: passwordSchema.optional(), emailCode: emailCodeSchema.optional() })
  .refine((input) => (input.password === undefined) !== (input.emailCode === undefined), {
    path: ['password'],
    error: 'REQUIRED',
  });
export type IdentityProof = z.infer<typeof identityProofSchema>;

export const passwordChangeSchema = identityProofSchema.safeExtend({ newPassword: newPasswordSchema });
export type PasswordChangeInput = z.infer<typeof passwordChangeSchema>;

export const organisationDeletionSchema = identityProofSchema.safeExtend({ organisationName: nameSchema });
export type OrganisationDeletionInput = z.infer<typeof organisationDeletionSchema>;

const deviceNameSchema = nameSchema.optional();

export const signInSchema = identityProofSchema.safeExtend({ email: emailSchema, deviceName: deviceNameSchema });
export type SignInInput = z.infer<typeof signInSchema>;

export const signUpSchema = signInSchema
  .safeExtend({
    fullName: nameSchema,
    password: newPasswordSchema.optional(),
    organisationName: nameSchema.optional(),
    province: provinceSchema.default('ON'),
    inviteCode: inviteCodeSchema.optional(),
    /** Records the user's consent to this version of the notice. */
    privacyNoticeVersion: noticeVersionSchema.optional(),
  })
  .refine((input) => (input.organisationName === undefined) !== (input.inviteCode === undefined), {
    path: ['organisationName'],
    error: 'REQUIRED',
  });
export type SignUpInput = z.infer<typeof signUpSchema>;

/** Selects the e-mail's wording and the screen that its link opens. A code or link is valid for any purpose. */
export const magicLinkPurposeSchema = z.enum(['sign_in', 'password_reset']);
export type MagicLinkPurpose = z.infer<typeof magicLinkPurposeSchema>;

export const magicLinkRequestSchema = z.object({
  email: emailSchema,
  /** 'confirmation' sends a code without a link, for a password change or a deletion. */
  purpose: z.enum([...magicLinkPurposeSchema.options, 'confirmation']).default('sign_in'),
});
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

/** The query of `/auth/link`. Parsing never fails, because a mail client can truncate the link. */
export const magicLinkQuerySchema = z.object({
  token: tokenSchema.catch(''),
  purpose: magicLinkPurposeSchema.catch('sign_in'),
});
export type MagicLinkQuery = z.infer<typeof magicLinkQuerySchema>;

export const linkSignInSchema = z.object({
  linkToken: secretSchema,
  /** Sent by a signed-in phone, so that another person's link cannot switch its account. */
  expectedEmail: emailSchema.optional(),
  deviceName: deviceNameSchema,
});
export type LinkSignInInput = z.infer<typeof linkSignInSchema>;

export const linkPasswordResetSchema = linkSignInSchema.extend({ newPassword: newPasswordSchema });
export type LinkPasswordResetInput = z.infer<typeof linkPasswordResetSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  emailCode: emailCodeSchema,
  newPassword: newPasswordSchema,
  deviceName: deviceNameSchema,
});
export type PasswordResetInput = z.infer<typeof passwordResetSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: tokenSchema });

export interface AuthResponse {
  accessToken: string;
  refreshToken: string;
  user: UserRecord;
}

export interface SignedInDevice {
  /** The session's id. */
  id: string;
  deviceName: string | null;
  createdAt: Instant;
  /** The last refresh of its access token. */
  lastUsedAt: Instant;
  isCurrent: boolean;
}

export interface SignedInDeviceList {
  sessions: SignedInDevice[];
}
