import { LOOPBACK } from './loopback';

interface LocalSetup {
  databaseUrl: string;
  mediaDir: string;
  port: number;
  /** Where a stand-in inbox listens. Without one, hand in the `sms` and `mail` services. */
  smtpUrl?: string;
}

/** SMS reaches the stand-in inbox as mail to the number at this domain. */
export const SMS_DOMAIN = 'sms.stayswept.test';

/** The settings of a backend on this machine. Its key is public, so it protects nothing. */
export function localEnvironment({
  databaseUrl,
  mediaDir,
  port,
  smtpUrl,
}: LocalSetup): Record<string, string | undefined> {
  return {
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK,
    PORT: String(port),
    PUBLIC_URL: `http://${LOOPBACK}:${port}`,
    ENCRYPTION_KEY: Buffer.from('for development and tests only..').toString('base64'),
    MEDIA_DIR: mediaDir,
    WEB_DIR: process.env.WEB_DIR,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    SMTP_URL: smtpUrl ?? 'smtp://mail.invalid',
    MAIL_FROM: 'Stayswept <hello@stayswept.test>',
    SMS_EMAIL_PATTERN: `{number}@${SMS_DOMAIN}`,
  };
}
