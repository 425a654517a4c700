import { createTransport } from 'nodemailer';
import type { Mailer } from '../services/mailer.ts';

interface SmtpMailerOptions {
  smtpUrl: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer({ smtpUrl, from, timeoutMs = 10_000 }: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from });
    },
  };
}
