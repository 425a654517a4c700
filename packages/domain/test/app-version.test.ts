import { expect, test } from 'vitest';
import { isVersionBelow } from '../src/app-version.ts';

test.each([
  ['1.0.0', '1.0.1', true],
  ['1.9.0', '1.10.0', true],
  ['1.2.3', '1.2.3', false],
  ['2.0.0', '1.9.9', false],
])('%s is below %s: %s', (version, minimumVersion, expected) => {
  expect(isVersionBelow(version, minimumVersion)).toBe(expected);
});
