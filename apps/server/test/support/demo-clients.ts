import { sendRequest, TestClient } from '../../../../test/support/test-client.ts';
import { buildDemoEmail, DEMO_PASSWORD } from '../../dev/seed/demo-data.ts';

export async function signInDemoMember(server, fullName) {
  const credentials = { email: buildDemoEmail(fullName), password: DEMO_PASSWORD };
  return new TestClient(server, (await sendRequest(server, 'POST', '/auth/sign-in', credentials)).body);
}
