import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import type { TenantScope } from '../../src/database/database.ts';
import { saveMessages } from '../../src/modules/chat/chat.service.ts';
import { advanceReadMarker } from '../../src/modules/chat/conversations.repository.ts';
import {
  DEMO_DRIVER_CONVERSATIONS,
  DEMO_MECHANIC_CONVERSATION,
  DEMO_MECHANIC_NAME,
  type DemoMessage,
} from './demo-conversations.ts';
import { pickItem, type SeedContext } from './seed-context.ts';
import { seedInvitedMember } from './seed-members.ts';
import { seedRepairs } from './seed-repairs.ts';

interface MemberMessage extends Omit<DemoMessage, 'text'> {
  memberId: string;
  text?: string;
  photoPath?: string;
}

/** A conversation about the driver's rejected load, with the photo of a recent one. */
async function buildLoadConversation({ transaction }: TenantScope, memberId: string): Promise<MemberMessage[]> {
  const loads = transaction.selectFrom('loads').select(['bolNumber', 'photoPaths']).where('driverId', '=', memberId);
  const { bolNumber } = await loads.where('status', '=', 'rejected').executeTakeFirstOrThrow();
  const [photoPath] = (await loads.orderBy('loadedAt').execute()).flatMap((load) => load.photoPaths);
  const photoMessage: MemberMessage = { memberId, sender: 'member', ageMinutes: 49, photoPath };
  return [
    { memberId, sender: 'broker', ageMinutes: 58, text: `The photo on ${bolNumber} is blurry. Can you take it again?` },
    { memberId, sender: 'member', ageMinutes: 50, text: 'Sure, it’s in the cab. Here’s the other one first.' },
    ...(photoPath === undefined ? [] : [photoMessage]),
    {
      memberId,
      sender: 'broker',
      ageMinutes: 41,
      text: 'Thanks. Rack 2 is down, so load at North York next.',
      isUnread: true,
    },
  ];
}

async function seedMessage(scope: TenantScope, { broker, now }: SeedContext, message: MemberMessage): Promise<void> {
  const { memberId, sender, ageMinutes, isUnread, text = null, photoPath = null } = message;
  const [senderId, recipientId] = sender === 'broker' ? [broker.userId, memberId] : [memberId, broker.userId];
  const sentAt = addMilliseconds(now, -ageMinutes * MINUTE_MS);
  await saveMessages(scope, [{ id: randomUUID(), senderId, recipientId, text, photoPath, loadLink: null, sentAt }]);
  if (!isUnread) {
    await advanceReadMarker(scope, recipientId, { contactId: senderId, readSequence: Number.MAX_SAFE_INTEGER });
  }
}

export async function seedChat(context: SeedContext): Promise<void> {
  const { dependencies, broker, drivers } = context;
  const mechanic = await seedInvitedMember(dependencies, broker, 'mechanic', DEMO_MECHANIC_NAME);
  await seedRepairs(context, mechanic.userId);

  await dependencies.database.runTenantTransaction(broker.orgId, async (scope) => {
    const messages = [
      ...(await buildLoadConversation(scope, pickItem(drivers, 0).userId)),
      ...DEMO_MECHANIC_CONVERSATION.map((message) => ({ ...message, memberId: mechanic.userId })),
      ...DEMO_DRIVER_CONVERSATIONS.flatMap((conversation, index) =>
        conversation.map((message) => ({ ...message, memberId: pickItem(drivers, index + 1).userId })),
      ),
    ];
    for (const message of messages.sort((first, second) => second.ageMinutes - first.ageMinutes)) {
      await seedMessage(scope, context, message);
    }
  });
}
