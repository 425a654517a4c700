import { z } from 'zod';
import type { Role } from './users.ts';

export const pushTypeSchema = z.enum(['alert', 'doc_expiry', 'request', 'chat', 'load', 'statement', 'schedule']);
export type PushType = z.infer<typeof pushTypeSchema>;

/** The types that each role receives, and so has a switch and a screen for. */
export const ROLE_PUSH_TYPES: Record<Role, readonly PushType[]> = {
  broker: ['alert', 'chat', 'doc_expiry', 'request'],
  driver: ['alert', 'chat', 'doc_expiry', 'load', 'statement', 'schedule', 'request'],
  mechanic: ['alert', 'chat'],
};

/**
 * `id` names the alert, document, request, conversation, load or statement. For 'schedule' it is the week's start
 * date.
 */
export const pushPayloadSchema = z.object({ type: pushTypeSchema, id: z.string() });
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export interface PushNotification {
  title: string;
  body: string;
  payload: PushPayload;
}

export const pushTokenInputSchema = z.object({
  token: z
    .string('REQUIRED')
    .max(2048, 'TOO_LONG')
    .regex(/^[!-~]+$/, 'TEXT_INVALID'),
});

export const pushSettingInputSchema = z.object({ pushType: pushTypeSchema, isEnabled: z.boolean('REQUIRED') });
export type PushSettingInput = z.infer<typeof pushSettingInputSchema>;

/** One user's notification switches. It exists once the user has changed one. */
export interface PushSettingsRecord {
  type: 'push_settings';
  /** The user's id. */
  id: string;
  disabledTypes: PushType[];
}

export function applyPushSetting(disabledTypes: PushType[], { pushType, isEnabled }: PushSettingInput): PushType[] {
  const otherTypes = disabledTypes.filter((type) => type !== pushType);
  return isEnabled ? otherTypes : [...otherTypes, pushType];
}
