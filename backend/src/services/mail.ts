import { createTransport } from 'nodemailer';

import type { MailSender } from '../platform/services';

const TIMEOUT_MS = 15_000;

export function smtpSender(url: string, from: string): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      // As an object, the address is never read as a list of several.
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}
