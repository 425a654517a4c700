import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../src/adapters/smtp-mailer.ts';

const EMAIL = { to: 'marc@test.example', subject: 'Your code', text: 'Plain body', html: '<p>HTML body</p>' };

/** Returns a mailer that is connected to a loopback SMTP server, and the messages that the server accepts. */
async function startSmtpServer({ credentials = 'fleet:p%40ss', timeoutMs, ...handlers } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope, user }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ user, sender: envelope.mailFrom.address, recipients, source: await readText(stream) });
      done();
    },
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const smtpUrl = `smtp://${credentials}@127.0.0.1:${listener.address().port}`;
  return { messages, mailer: createSmtpMailer({ smtpUrl, from: 'Fuel Fleet <mail@fleet.example>', timeoutMs }) };
}

test('authenticates with the credentials of the URL and addresses one recipient', async () => {
  const { mailer, messages } = await startSmtpServer();

  await mailer.sendEmail(EMAIL);

  expect(messages).toMatchObject([{ user: 'fleet', sender: 'mail@fleet.example', recipients: ['marc@test.example'] }]);
});

test('sends the subject, both bodies and the attachment', async () => {
  const { mailer, messages } = await startSmtpServer();
  const attachments = [{ filename: 'shifts.ics', contentType: 'text/calendar', content: 'BEGIN:VCALENDAR' }];

  await mailer.sendEmail({ ...EMAIL, attachments });

  expect(messages[0].source).toMatch(/Subject: Your code.*Plain body.*<p>HTML body<\/p>.*filename=shifts\.ics/s);
});

test('a line break in the subject adds no header', async () => {
  const { mailer, messages } = await startSmtpServer();

  await mailer.sendEmail({ ...EMAIL, subject: 'Schedule\r\nBcc: other@test.example' });

  expect(messages[0].source).not.toMatch(/^Bcc:/m);
});

test('rejects when the server refuses the credentials', async () => {
  const { mailer } = await startSmtpServer({ credentials: 'fleet:wrong' });

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'EAUTH' });
});

test('rejects when the server refuses the recipient', async () => {
  const { mailer } = await startSmtpServer({ onRcptTo: (_address, _session, done) => done(new Error('No mailbox')) });

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ responseCode: 550 });
});

test.each(['onConnect', 'onRcptTo'])(
  'rejects after timeoutMs when the server does not answer %s',
  async (handler) => {
    const { mailer } = await startSmtpServer({ timeoutMs: 300, [handler]: () => undefined });

    await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  },
  15_000,
);
