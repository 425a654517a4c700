import { expect, test } from 'vitest';
import { buildConversationId } from '../src/chat.ts';

test('both participants derive the same conversation id', () => {
  const firstId = '11111111-1111-4111-8111-111111111111';
  const secondId = 'aaaaaaaa-aaaa-4aaa-aaaa-aaaaaaaaaaaa';

  expect(buildConversationId(firstId, secondId)).toBe('11111111-1111-4111-aaaa-aaaaaaaaaaaa');
  expect(buildConversationId(secondId, firstId)).toBe('11111111-1111-4111-aaaa-aaaaaaaaaaaa');
});
