import type { Readable } from 'node:stream';

import type { AxiosInstance } from 'axios';

import type { Vendor } from '@/contract/management/shapes';

export interface Clock {
  now(): Date;
  waitUntil(moment: Date): Promise<void>;
}

export interface Sms {
  /** The same on every retry of one message, so that a transport can drop a repeat. */
  id: string;
  to: string;
  text: string;
  /** How long the message is worth sending, where it soon goes stale. */
  lifeSeconds?: number;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

export interface MediaStore {
  /** Resolves once the whole file is safely stored. After a failure, nothing is stored under `key`. */
  save(key: string, content: AsyncIterable<Uint8Array>): Promise<void>;
  /** `range` is inclusive at both ends, as in HTTP. */
  read(key: string, range?: { start: number; end: number }): Promise<Readable>;
  /** Removes a file, or everything below a `folder/` of keys. */
  remove(key: string): Promise<void>;
}

/** All that the backend takes from the outside world. An entry point hands these in. */
export interface Services {
  clock: Clock;
  sms: SmsSender;
  mail: MailSender;
  /** For calendar feeds and management software. In production it reaches public addresses only. */
  outbound: AxiosInstance;
  /** The base address of each management software's API. */
  vendorUrls: Record<Vendor, string>;
  mediaStore: MediaStore;
}
