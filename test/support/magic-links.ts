import { sendRequest } from './test-client.ts';

export async function listEmailsTo(server, address) {
  const { body: emails } = await sendRequest(server, 'GET', '/dev/emails');
  return emails.filter((email) => email.to === address);
}

/** Returns the code and link of the newest e-mail to `address`. An address without an account gets no link. */
export async function readMagicLink(server, address) {
  const { text } = (await listEmailsTo(server, address)).at(-1);
  const url = text.match(/http\S+/)?.[0];
  return { emailCode: text.match(/^\d{6}$/m)[0], url, linkToken: url?.match(/token=([^&]+)/)[1] };
}

export async function requestMagicLink(server, email, purpose = 'sign_in') {
  const response = await sendRequest(server, 'POST', '/auth/magic-link', { email, purpose });
  if (response.statusCode !== 204) {
    throw new Error(`POST /auth/magic-link returned ${response.statusCode}: ${JSON.stringify(response.body)}`);
  }
  return readMagicLink(server, email);
}

export function buildWrongCode(emailCode) {
  return emailCode === '000000' ? '111111' : '000000';
}
