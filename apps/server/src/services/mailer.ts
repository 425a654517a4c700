export interface EmailAttachment {
  filename: string;
  contentType: string;
  content: string | Buffer;
}

/** Has one recipient, because SMTP reports a partial refusal as success. */
export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: EmailAttachment[];
}

export interface Mailer {
  /** Rejects when the mail server refuses the message or times out. */
  sendEmail(email: Email): Promise<void>;
}
