import { z } from 'zod';

export const pushTypeSchema = z.enum(['alert', 'doc_expiry', 'request', 'chat', 'load', 'statement', 'schedule']);
export type PushType = z.infer<typeof pushTypeSchema>;

/**
 * `id` names the alert, document, request, conversation, load or statement. For 'schedule' it is the week's start
 * date.
 */
export const pushPayloadSchema = z.object({ type: pushTypeSchema, id: z.string() });
export type PushPayload = z.infer<typeof pushPayloadSchema>;
