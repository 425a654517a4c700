const ZERO_WIDTH_SPACE = '\u200b';

/**
 * Lets `email` wrap before its "@" and its periods instead of inside a word. The result is for display only: copied
 * from selectable text, it would not be a valid address.
 */
export function formatEmailAddress(email: string): string {
  return email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}
