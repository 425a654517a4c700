import { z } from 'zod';
import type { Instant } from './calendar.ts';
import { allowBlank, creationSchema, nameSchema } from './fields.ts';
import { roleSchema, type Role } from './users.ts';

/** Omits 0, O, 1 and I, which are easily confused. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_VALIDITY_DAYS = 14;

export const inviteCodeSchema = z
  .string('REQUIRED')
  .transform((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[A-Z0-9]{8}$/, 'INVITE_CODE_FORMAT'));

export const inviteInputSchema = z.object({ role: roleSchema, label: allowBlank(nameSchema) });
export type InviteInput = z.infer<typeof inviteInputSchema>;

export const newInviteSchema = creationSchema.extend(inviteInputSchema.shape);
export type NewInvite = z.infer<typeof newInviteSchema>;

export interface InviteRecord {
  type: 'invite';
  id: string;
  orgId: string;
  code: string;
  role: Role;
  label: string | null;
  expiresAt: Instant;
  usedBy: string | null;
}

export function isInvitePending(invite: InviteRecord, now: Instant): boolean {
  return invite.usedBy === null && invite.expiresAt > now;
}

/** "K7QM2XPD" gives "K7QM 2XPD", which is easier to read aloud. Sign-up ignores the space. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
