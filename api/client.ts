import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

import {
  type AnyInput,
  type Call,
  type CallArguments,
  type CallInput,
  type CallResponse,
  pathOf,
} from '@/contract/call';
import { refusalShape } from '@/contract/shapes';
import { HOUR, MINUTE } from '@/contract/time';

import { ApiError, UNREACHABLE } from './errors';

/** What the client is handed at start: where the backend is, and whom to tell about the session. */
interface Connection {
  address: string;
  token(): string | null;
  /** The backend no longer accepts the token. */
  onSignedOut(): void;
  /** A call or the socket got through, or did not. */
  onContact(reached: boolean): void;
  /** A write failed, and its caller does not show why. */
  onFailedWrite(error: unknown, retry?: () => void): void;
}

interface UploadOptions {
  form: FormData;
  /** Called with the share sent so far, from 0 to 1. */
  onProgress?(share: number): void;
  signal?: AbortSignal;
}

const GATEWAY_FAILURES = [502, 503, 504];
/** Android and browsers count this over the whole upload, and a video on a weak signal takes hours. */
const UPLOAD_TIMEOUT = 6 * HOUR;

const http = axios.create({ timeout: MINUTE, paramsSerializer: { indexes: null } });

let current: Connection | undefined;

export function connectApi(given: Connection): void {
  current = given;
}

export function connection(): Connection {
  if (!current) throw new Error('The API is used before connectApi.');
  return current;
}

/** The full address of a path on the backend, such as a photo's. */
export function backendUrl(path: string): string {
  return connection().address + path;
}

function toApiError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  if (!error.response) return new ApiError(UNREACHABLE);
  const { status, data } = error.response;
  const refusal = refusalShape.safeParse(data).data;
  // A proxy answers in its own words for a backend that is down.
  return new ApiError(!refusal && GATEWAY_FAILURES.includes(status) ? UNREACHABLE : status, refusal);
}

/** Makes any call and parses its reply. `send` and `upload` are its typed forms. */
export async function request<C extends Call>(
  call: C,
  { params, query, body }: AnyInput = {},
  config: AxiosRequestConfig = {},
): Promise<CallResponse<C>> {
  const backend = connection();
  const token = backend.token();
  try {
    const reply = await http.request({
      method: call.method,
      url: backendUrl(pathOf(call, params)),
      params: query,
      data: body,
      ...config,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': body !== undefined && 'application/json',
        ...config.headers,
      },
    });
    backend.onContact(true);
    return call.response.parse(reply.data) as CallResponse<C>;
  } catch (cause) {
    const error = toApiError(cause);
    if (error instanceof ApiError) {
      backend.onContact(error.status !== UNREACHABLE);
      // A late reply to an earlier session must not end the present one.
      if (error.status === 401 && !call.open && token && token === backend.token()) backend.onSignedOut();
    }
    throw error;
  }
}

/** Makes a call outside a hook. It refreshes no read and shows no error. */
export function send<C extends Call>(call: C, ...[input]: CallArguments<C>): Promise<CallResponse<C>> {
  return request(call, input as AnyInput | undefined);
}

export function upload<C extends Call & { multipart: true }>(
  call: C,
  input: CallInput<C>,
  { form, onProgress, signal }: UploadOptions,
): Promise<CallResponse<C>> {
  return request(call, input as AnyInput, {
    data: form,
    // React Native's networking needs the type named. Each platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
