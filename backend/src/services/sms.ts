import axios from 'axios';

import type { MailSender, SmsSender } from '../platform/services';

const TIMEOUT_MS = 15_000;
const ALREADY_QUEUED = 409;
const EXPEDITED = 100;

/** For an e-mail-to-SMS service. In `pattern`, `{number}` is the E.164 number and `{digits}` drops its plus. */
export function smsByMail(mail: MailSender, pattern: string): SmsSender {
  return {
    send: ({ to, text }) =>
      mail.send({ to: pattern.replace('{number}', to).replace('{digits}', to.slice(1)), subject: '', text }),
  };
}

/** For a self-hosted SMS Gateway for Android. The address holds the user name and password. */
export function smsByGateway(url: string): SmsSender {
  return {
    async send({ id, to, text, lifeSeconds }) {
      await axios.post(
        url,
        {
          id,
          textMessage: { text },
          phoneNumbers: [to],
          ...(lifeSeconds && { ttl: lifeSeconds, priority: EXPEDITED }),
        },
        {
          timeout: TIMEOUT_MS,
          maxRedirects: 0,
          validateStatus: (status) => status < 300 || status === ALREADY_QUEUED,
        },
      );
    },
  };
}
