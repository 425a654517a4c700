import type { Email, Mailer } from '../../src/services/mailer.ts';

/** Records e-mails. Like a mail server, it refuses addresses under the reserved `.invalid` domain. */
export class FakeMailer implements Mailer {
  readonly sentEmails: Email[] = [];

  async sendEmail(email: Email): Promise<void> {
    if (email.to.endsWith('.invalid')) {
      throw new Error('550 Recipient domain does not exist');
    }
    this.sentEmails.push(email);
  }
}
