import { access, constants, mkdir } from 'node:fs/promises';

import type { Services } from '../platform/services';
import { type Settings, SetupError } from '../platform/settings';
import { runningClock } from './clock';
import { smtpSender } from './mail';
import { mediaFolder } from './media-folder';
import { publicOnlyClient } from './outbound';
import { smsByGateway, smsByMail } from './sms';

export async function productionServices(settings: Settings): Promise<Services> {
  const { MEDIA_DIR, SMS_GATEWAY_URL, SMS_EMAIL_PATTERN = '' } = settings;
  await mkdir(MEDIA_DIR, { recursive: true })
    .then(() => access(MEDIA_DIR, constants.W_OK))
    .catch(({ code }: NodeJS.ErrnoException) => {
      throw new SetupError(`MEDIA_DIR is not a folder that the server can write to (${code}).`);
    });

  const mail = smtpSender(settings.SMTP_URL, settings.MAIL_FROM);
  return {
    clock: runningClock(),
    mail,
    sms: SMS_GATEWAY_URL ? smsByGateway(SMS_GATEWAY_URL) : smsByMail(mail, SMS_EMAIL_PATTERN),
    outbound: publicOnlyClient(),
    vendorUrls: {
      hostaway: 'https://api.hostaway.com/v1',
      beds24: 'https://api.beds24.com/v2',
      smoobu: 'https://login.smoobu.com',
    },
    mediaStore: mediaFolder(MEDIA_DIR),
  };
}
