import * as matchers from '@testing-library/react-native/matchers';
import { cleanup, configure } from '@testing-library/react-native/pure';
import { disposeTestDevices } from './test-device.ts';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// Updates come from real network and database I/O, so no test can wrap them in `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

expect.extend(matchers);
configure({ asyncUtilTimeout: 20_000 });

let loggedProblems = [];
for (const level of ['warn', 'error']) {
  console[level] = (...values) => loggedProblems.push(values.map(String).join(' '));
}

afterEach(async () => {
  await cleanup();
  await disposeTestDevices();

  const problems = loggedProblems;
  loggedProblems = [];
  expect(problems).toEqual([]);
});
