import * as calls from '@/contract/calls';

import type { Capability } from '../platform/capability';
import { forgetOldCounts } from '../platform/rate-limit';
import { forgetOldReceipts } from '../platform/receipts';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { forgetExpiredCodes } from './codes';
import { removeEmail, sendEmailCode, verifyEmail } from './email';
import type { NewcomerSteps } from './newcomers';
import { loadUser, updateProfile } from './profile';
import { endExpiredSessions, endSession } from './sessions';
import { sendSignInCode, signIn } from './sign-in';

export function accountsCapability(newcomer: NewcomerSteps): Capability {
  return {
    routes: [
      route(calls.requestCode, ({ ctx, body, request }) => sendSignInCode(ctx, body, request.ip)),
      route(calls.verifyCode, ({ ctx, body }) => signIn(ctx, body, newcomer)),
      route(calls.signOut, ({ ctx, viewer }) => endSession(ctx, viewer.sessionId)),
      route(calls.getAccount, ({ ctx, viewer }) => loadUser(ctx, viewer.userId)),
      route(calls.updateAccount, ({ ctx, viewer, body }) =>
        transact(ctx, (tx) => updateProfile(tx, viewer.userId, body, newcomer)),
      ),
      route(calls.requestEmailCode, ({ ctx, viewer, body }) => sendEmailCode(ctx, viewer, body.email)),
      route(calls.verifyEmail, ({ ctx, viewer, body }) => verifyEmail(ctx, viewer, body.email, body.code)),
      route(calls.removeEmail, ({ ctx, viewer }) => removeEmail(ctx, viewer)),
    ],
    sweeps: [forgetExpiredCodes, endExpiredSessions, forgetOldCounts, forgetOldReceipts],
  };
}
