import { z } from 'zod';

const wholeNumber = (min: number, fallback: number): z.ZodType<number> =>
  z.coerce
    .number('must be a number')
    .int('must be a whole number')
    .min(min, `must be at least ${min}`)
    .default(fallback);

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${example}` });

const proxyList = z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]));

const settingsShape = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://localhost/stayswept'),
    DATABASE_POOL_SIZE: wholeNumber(4, 16),
    HOST: z.string().default('0.0.0.0'),
    PORT: wholeNumber(0, 3000),
    PUBLIC_URL: address(/^https?$/, 'https://stayswept.example').transform((url) => new URL(url).origin),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .refine(
        (proxies) => proxyList.safeParse(proxies).success,
        'must be addresses or ranges like 127.0.0.1, 10.0.0.0/8',
      )
      .optional(),
    ENCRYPTION_KEY: z
      .string()
      .refine(
        (key) => Buffer.from(key, 'base64').length === 32,
        'must be the output of `openssl rand -base64 32`',
      ),
    MEDIA_DIR: z.string(),
    WEB_DIR: z.string().default('dist/web'),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
      .default('info'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example'),
    MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
    SMS_EMAIL_PATTERN: z
      .string()
      .regex(/\{(number|digits)\}.*@./, 'must be an e-mail address with {number} or {digits} in it')
      .optional(),
    SMS_GATEWAY_URL: address(
      /^https?$/,
      'https://user:password@sms.example/api/3rdparty/v1/messages',
    ).optional(),
    SMS_DAILY_LIMIT: wholeNumber(0, 500),
    FEED_REQUESTS_PER_HOST: wholeNumber(1, 4),
    BILLING_FREE_PROPERTIES: wholeNumber(0, 1),
    BILLING_PRICE: z.coerce.number('must be an amount like 4.50').positive('must be above zero').optional(),
    BILLING_CURRENCY: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'must be a currency code like EUR')
      .default('EUR'),
  })
  .refine((settings) => Boolean(settings.SMS_EMAIL_PATTERN) !== Boolean(settings.SMS_GATEWAY_URL), {
    path: ['SMS_GATEWAY_URL'],
    error: 'or SMS_EMAIL_PATTERN must be set, and not both: sign-in codes go out by SMS',
    when: () => true,
  });

export type Settings = z.infer<typeof settingsShape>;

/** A fault in how the server was set up. Its message is all that the operator needs to read. */
export class SetupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const values: Record<string, string> = Object.fromEntries(given);
  const result = settingsShape.safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ code, path, message }) => {
    const name = String(path[0]);
    return `${name} ${code === 'custom' || name in values ? message : 'is not set'}.`;
  });
  throw new SetupError(problems.join('\n'));
}

export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
