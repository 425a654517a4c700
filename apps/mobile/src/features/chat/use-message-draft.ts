import type { LoadLink } from '@fuel-fleet/domain/chat';
import { useEffect, useState } from 'react';
import { useAccount } from '../../data/session/session-context.ts';
import type { MessagePrefill } from '../../routes/chat.ts';

export interface MessageDraft {
  text: string;
  loadLink: LoadLink | null;
  photoPath: string | null;
}

/** Has no photo, because sign-out keeps drafts and deletes the files that no queued record names. */
type StoredDraft = Omit<MessageDraft, 'photoPath'>;

export const EMPTY_DRAFT: MessageDraft = { text: '', loadLink: null, photoPath: null };

/**
 * The message being written to `contactId`. Its text and load link outlast the screen and the app's process. A stored
 * text takes precedence over a prefilled one.
 */
export function useMessageDraft(
  contactId: string,
  { text: initialText = '', loadLink: initialLoadLink }: MessagePrefill = {},
): [MessageDraft, (changes: Partial<MessageDraft>) => void] {
  const { drafts } = useAccount();
  const [draft, setDraft] = useState({ ...EMPTY_DRAFT, text: initialText, loadLink: initialLoadLink ?? null });
  const [isRestored, setIsRestored] = useState(false);
  const draftKey = `message:${contactId}`;
  const { text, loadLink } = draft;

  // Storage failures are ignored: the draft stays on screen, and sending reports its own failure.
  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const stored = await drafts.findValue<StoredDraft>(draftKey);
      if (stored !== undefined) {
        setDraft((current) => ({
          ...current,
          text: current.text === initialText ? stored.text : current.text,
          loadLink: current.loadLink ?? stored.loadLink,
        }));
      }
      setIsRestored(true);
    }
    restoreDraft().catch(() => undefined);
  }, [drafts, draftKey, initialText]);

  useEffect(() => {
    if (isRestored) {
      const isUnedited = text === '' || text === initialText;
      const write = isUnedited ? drafts.deleteValue(draftKey) : drafts.setValue(draftKey, { text, loadLink });
      write.catch(() => undefined);
    }
  }, [drafts, draftKey, initialText, isRestored, text, loadLink]);

  return [draft, (changes) => setDraft((current) => ({ ...current, ...changes }))];
}
