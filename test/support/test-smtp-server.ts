import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function decodeQuotedPrintable(text) {
  return decodeURIComponent(text.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'));
}

/** Returns the decoded body of the MIME part with `contentType`, or undefined. */
function findPart(source, contentType) {
  const pattern = new RegExp(`^Content-Type: ${contentType}(.*?)\r\n\r\n(.*?)\r\n--`, 'ms');
  const [, headers = '', body] = pattern.exec(source) ?? [];
  if (headers.includes('base64')) {
    return Buffer.from(body, 'base64').toString();
  }
  return headers.includes('quoted-printable') ? decodeQuotedPrintable(body) : body;
}

function parseMessage(source, envelope) {
  return {
    recipients: envelope.rcptTo.map((recipient) => recipient.address),
    headers: source.split('\r\n\r\n')[0],
    text: findPart(source, 'text/plain'),
    html: findPart(source, 'text/html'),
    calendar: findPart(source, 'text/calendar'),
  };
}

/** A mail server on loopback. It answers 550 for `refusedAddresses`, and never answers for `stalledAddresses`. */
export async function startSmtpServer() {
  const messages = [];
  const refusedAddresses = new Set();
  const stalledAddresses = new Set();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      if (!stalledAddresses.has(address)) {
        callback(refusedAddresses.has(address) ? new Error('Mailbox unavailable') : null);
      }
    },
    async onData(stream, session, callback) {
      messages.push(parseMessage((await buffer(stream)).toString(), session.envelope));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    refusedAddresses,
    stalledAddresses,
    listMessages: (client) => messages.filter((message) => message.recipients.includes(client.user.email)),
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
