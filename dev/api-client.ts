import axios from 'axios';

import type { User, UserRole } from '@/contract/accounts/shapes';
import { type AnyInput, type Call, type CallArguments, type CallResponse, pathOf } from '@/contract/call';
import * as calls from '@/contract/calls';
import { type Language, type RefusalBody, refusalShape } from '@/contract/shapes';

export type Caller = <C extends Call>(call: C, ...input: CallArguments<C>) => Promise<CallResponse<C>>;

/** Somebody signed in, as samples and tests act through the API. */
export interface Person extends User {
  token: string;
  call: Caller;
}

export interface Profile {
  phone: string;
  name?: string;
  role?: UserRole;
  language?: Language;
}

export class RefusedCall extends Error {
  readonly code: string;
  readonly values: RefusalBody['values'];

  constructor(
    call: Call,
    readonly status: number,
    body: RefusalBody,
  ) {
    super(`${call.method} ${call.path}: ${status} ${body.code} ${JSON.stringify(body.values)}`);
    this.code = body.code;
    this.values = body.values;
  }
}

export function callerAt(baseURL: string, token?: string): Caller {
  return async <C extends Call>(call: C, ...[input]: CallArguments<C>) => {
    const { params, query, body = {} } = (input ?? {}) as AnyInput;
    const { status, data } = await axios.request({
      baseURL,
      method: call.method,
      url: pathOf(call, params),
      params: query,
      paramsSerializer: { indexes: null },
      data: call.method === 'GET' ? undefined : body,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      proxy: false,
      maxRedirects: 0,
      validateStatus: null,
    });
    if (status >= 400) throw new RefusedCall(call, status, refusalShape.parse(data));
    return call.response.parse(data) as CallResponse<C>;
  };
}

/** Signs in as a user does: asks for a code, and types the one that `readLastSms` finds for the number. */
export async function signInAt(
  baseURL: string,
  { phone, name, role, language }: Profile,
  readLastSms: (phone: string) => string | undefined,
): Promise<Person> {
  const anonymous = callerAt(baseURL);
  await anonymous(calls.requestCode, { body: { phone, language } });
  const code = readLastSms(phone)?.match(/\d{6}/)?.[0] ?? '';
  const { token, user } = await anonymous(calls.verifyCode, { body: { phone, code, language } });
  const call = callerAt(baseURL, token);
  return { ...(name ? await call(calls.updateAccount, { body: { name, role } }) : user), token, call };
}
