import { firstValueFrom } from 'rxjs';
import { observeRecords } from '../data/queries/records.ts';
import { useAccount } from '../data/session/session-context.ts';
import type { MessagePrefill } from '../routes/chat.ts';
import { useAppNavigation } from '../routes/routes.ts';

/** Returns a function that asks whom to write to. A member of a fleet with one broker goes straight to that broker. */
export function useStartConversation(): (prefill?: MessagePrefill) => Promise<void> {
  const navigation = useAppNavigation();
  const { database } = useAccount();

  return async function startConversation(prefill) {
    const [broker, ...otherBrokers] = await firstValueFrom(observeRecords(database, 'broker_contact'));
    if (broker !== undefined && otherBrokers.length === 0) {
      navigation.navigate('Conversation', { userId: broker.id, prefill });
    } else {
      navigation.navigate('NewConversation', { prefill });
    }
  };
}
