import { expect, test } from 'vitest';
import { formatEmailAddress } from '../src/i18n/format-email-address.ts';

test('an address gets a line break opportunity before its "@" and each period', () => {
  expect(formatEmailAddress('marc.roy@demo.example')).toBe('marc\u200b.roy\u200b@demo\u200b.example');
});
