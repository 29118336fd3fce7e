import { SECOND_MS } from '@earthshine/domain/time/durations';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

/** Below the app's 10 s request timeout, so that a stalled SMTP server is reported as such. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `message`. Its errors are safe to log. */
  sendMessage(message: MailMessage): Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMessage: async (message) => {
      await transport
        .sendMail({
          ...message,
          from: { name: 'Earthshine', address: MAIL_FROM },
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
        .catch(({ code, responseCode }) => {
          // The original message can quote the recipient.
          throw new Error(
            `SMTP failed with code ${code} and response code ${responseCode}`,
          );
        });
    },
  };
}
