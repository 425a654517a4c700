import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { enqueueReadMarker } from '../../data/mutations/chat.ts';
import type { MessageView } from '../../data/queries/chat.ts';
import { useObservable } from '../../data/queries/use-observable.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useServices } from '../../services/services-context.ts';

/** Marks the conversation read up to the newest of `messages`, but only while the user can see the thread. */
export function useReadMarker(contactId: string, messages: MessageView[] | undefined, hasUnread: boolean): void {
  const account = useAccount();
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useObservable(useMemo(() => appLifecycle.observeIsForeground(), [appLifecycle])) ?? true;
  const readSequence = messages?.find((message) => message.outboxEntry === null)?.sequence;
  const shouldMark = hasUnread && isFocused && isForeground;

  useEffect(() => {
    if (shouldMark && readSequence !== undefined) {
      // After a failed write the messages stay unread, and the next visit marks them.
      enqueueReadMarker(account, { contactId, readSequence }).catch(() => undefined);
    }
  }, [account, contactId, readSequence, shouldMark]);
}
