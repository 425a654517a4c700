import fs from 'node:fs';
import path from 'node:path';
import { en } from '../../apps/mobile/src/i18n/en/index.ts';
import { SCREENS } from '../../apps/mobile/src/navigation/screens.ts';

/** `npm run screenshots` writes these files from the screens that it captures. */
const COVERAGE_DIRECTORY = path.join(__dirname, '../../scripts/screenshots/coverage');

test('the screenshots cover every registered screen and tab', () => {
  const capturedNames = fs
    .readdirSync(COVERAGE_DIRECTORY)
    .flatMap((fileName) => fs.readFileSync(path.join(COVERAGE_DIRECTORY, fileName), 'utf8').split('\n'));
  const screenNames = [...Object.keys(SCREENS), ...Object.keys(en.tabs)].filter((name) => name !== 'Tabs');

  expect(screenNames.filter((name) => !capturedNames.includes(name))).toEqual([]);
});
