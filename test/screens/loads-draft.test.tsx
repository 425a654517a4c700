import { randomUUID } from 'node:crypto';
import { findLoadDraft, saveLoadDraft } from '../../apps/mobile/src/data/mutations/load-draft.ts';
import { createEmptyFormValues } from '../../apps/mobile/src/features/load-form/load-form-schema.ts';
import {
  fireEvent,
  launchApp,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { fillNewLoad } from '../support/load-screens.ts';
import { createFleet } from '../support/test-fleet.ts';

let fleet;

beforeEach(async () => {
  fleet = await createFleet(server);
});

describe('the draft', () => {
  async function openYesterdaysDraft(overrides) {
    const { account } = await renderApp(fleet.driver);
    const values = createEmptyFormValues(account.userId, new Map(), [], '2027-01-07T15:00:00.000Z');
    await saveLoadDraft(account.drafts, { loadId: randomUUID(), values: { ...values, ...overrides } });
    await pressText('New load');
  }

  test('keeps its time when it has a BOL number', async () => {
    await openYesterdaysDraft({ bolNumber: 'BL-20931' });

    expect(await screen.findByRole('button', { name: /^Loaded/ })).toHaveTextContent(/Yesterday/);
  });

  test('takes the current time when it has only a terminal', async () => {
    await openYesterdaysDraft({ terminalId: fleet.terminal.id });

    expect(await screen.findByRole('button', { name: /^Loaded/ })).toHaveTextContent(/Today/);
  });

  test('reopens from a banner on the Loads tab', async () => {
    await renderApp(fleet.driver);
    await fillNewLoad();
    await pressText('Cancel');

    await pressText('A load isn’t saved yet');

    expect(await screen.findByLabelText('BOL number')).toHaveDisplayValue('BL-20931');
  });

  test('returns with its photo after the app is killed while the camera is open', async () => {
    const device = await renderApp(fleet.driver);
    await fillNewLoad();
    await pressText('Camera');
    await screen.findByLabelText('Open photo 1');
    device.services.photoPicker.createPhotoUri = () => new Promise(() => undefined);
    await pressText('Camera');

    await quitApp(device);
    await launchApp(device);
    await pressText('New load');

    expect(await screen.findByLabelText('Open photo 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('BOL number')).toHaveDisplayValue('BL-20931');
  });

  test('is gone after saving', async () => {
    const device = await renderApp(fleet.driver);
    await fillNewLoad();

    await pressText('Save load');

    await screen.findByText('Synced');
    expect(await findLoadDraft(device.account.drafts)).toBeUndefined();
  });

  test('is not created by opening and closing the form', async () => {
    const device = await renderApp(fleet.driver);
    await pressText('New load');
    await fireEvent(await screen.findByLabelText('BOL number'), 'blur');

    await pressText('Cancel');

    await screen.findByLabelText('Settings');
    expect(await findLoadDraft(device.account.drafts)).toBeUndefined();
  });
});
