import { z } from 'zod';

import { id, language, text } from '../shapes';

export const CODE_LENGTH = 6;

export const oneTimeCode = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'accounts.badCode');

export const emailAddress = text(254).toLowerCase().regex(z.regexes.email, 'accounts.badEmail');

export const personName = text(80).min(1);

/** Which home screen a person sees. Rights come from memberships. */
export const userRole = z.enum(['organiser', 'cleaner']);
export type UserRole = z.infer<typeof userRole>;

export const userShape = z.object({
  id,
  phone: z.string(),
  /** Null, like `role`, until a new user has given it. */
  name: z.string().nullable(),
  role: userRole.nullable(),
  language,
  /** Only ever a verified address. */
  email: z.string().nullable(),
});
export type User = z.infer<typeof userShape>;
