import { TestClient } from '../../../../test/support/test-client.ts';

export const FRENCH_HEADERS = { 'accept-language': 'fr-CA' };

/** Returns a client for the same session whose requests ask for French. */
export function createFrenchClient({ server, session }) {
  return new TestClient(server, session, FRENCH_HEADERS);
}

export function replaceNoBreakSpaces(text) {
  return text.replace(/[\u00a0\u202f]/g, ' ');
}
