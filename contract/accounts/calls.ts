import { z } from 'zod';

import { defineCall } from '../call';
import { channelShape } from '../notices/settings';
import { language, nothing } from '../shapes';
import { phoneNumber } from './phone';
import { emailAddress, oneTimeCode, personName, userRole, userShape } from './shapes';

export const requestCode = defineCall({
  method: 'POST',
  path: '/sign-in/code',
  summary: 'Send a sign-in code by SMS, or to the address that the account has verified',
  open: true,
  body: z.object({
    phone: phoneNumber,
    language: language.default('en'),
    channel: channelShape.default('sms'),
  }),
  response: nothing,
  topics: [],
});

export const verifyCode = defineCall({
  method: 'POST',
  path: '/sign-in',
  summary: 'Exchange a sign-in code for a token. A new number gets an account in the given language',
  open: true,
  body: z.object({ phone: phoneNumber, code: oneTimeCode, language: language.default('en') }),
  response: z.object({ token: z.string(), user: userShape }),
  topics: [],
});

export const signOut = defineCall({
  method: 'POST',
  path: '/sign-out',
  summary: 'End this session and its sockets',
  response: nothing,
  topics: [],
});

export const getAccount = defineCall({
  method: 'GET',
  path: '/account',
  summary: 'Read the signed-in user',
  response: userShape,
  topics: ['account'],
});

export const updateAccount = defineCall({
  method: 'PATCH',
  path: '/account',
  summary: 'Change name, home screen or language',
  body: z.object({ name: personName, role: userRole, language }).partial(),
  response: userShape,
  topics: ['account', 'organisations', 'team', 'checklists'],
});

export const requestEmailCode = defineCall({
  method: 'POST',
  path: '/account/email/code',
  summary: 'Send a verification code to an e-mail address. It cannot be used to sign in',
  body: z.object({ email: emailAddress }),
  response: nothing,
  topics: [],
});

export const verifyEmail = defineCall({
  method: 'PUT',
  path: '/account/email',
  summary: 'Add an e-mail address with the code that was sent to it',
  body: z.object({ email: emailAddress, code: oneTimeCode }),
  response: userShape,
  topics: ['account', 'notices'],
});

export const removeEmail = defineCall({
  method: 'DELETE',
  path: '/account/email',
  summary: 'Remove the e-mail address',
  response: userShape,
  topics: ['account', 'notices'],
});
