import type { MessageInput } from '@fuel-fleet/domain/chat';
import type { TFunction } from 'i18next';

/** One line that stands for a message in a list. */
export function formatMessagePreview(t: TFunction, { text, loadLink }: MessageInput): string {
  if (text !== null) {
    return text.replace(/\s+/g, ' ');
  }
  return loadLink === null ? t('chat.photo') : t('chat.loadLink', { bolNumber: loadLink.bolNumber });
}
