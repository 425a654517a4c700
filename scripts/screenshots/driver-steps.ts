import { randomUUID } from 'node:crypto';
import type { PushPayload } from '@fuel-fleet/domain/push';
import { t } from './language.ts';
import type { PreviewPhone } from './preview-phone.ts';

/** Opens New Load from the Loads tab, and fills it with the most recent route. */
export async function fillNewLoad(phone: PreviewPhone, bolNumber = 'BL-30931'): Promise<void> {
  await phone.pressButton(t('loads.newLoad'));
  await phone.pressButton('→');
  await phone.fillField(t('loads.bolNumber'), bolNumber);
  await phone.fillField(t('loads.litres'), '48200');
}

export async function takePhoto(phone: PreviewPhone, number = 1): Promise<void> {
  await phone.pressButton(t('photos.camera'));
  await phone.page.getByLabel(t('photos.open', { number })).waitFor();
}

/** Waits until the toast that contains `text` has appeared and gone, so that it covers no later capture. */
export async function waitForToastToClose(phone: PreviewPhone, text: string): Promise<void> {
  await phone.waitForText(text);
  await phone.locateText(text).waitFor({ state: 'hidden' });
}

/** Taps a push that names a record which does not exist. */
export function openUnknownRecord(phone: PreviewPhone, type: PushPayload['type']): Promise<void> {
  const push = { payload: { type, id: randomUUID() } };
  return phone.page.evaluate((message) => window.postMessage(message), { action: 'tapPush', push });
}

export async function saveLoad(phone: PreviewPhone): Promise<void> {
  await phone.pressButton(t('loads.form.save'), { exact: true });
  await waitForToastToClose(phone, t('loads.form.saved', { pay: '' }));
}
