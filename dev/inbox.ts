import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { SMS_DOMAIN } from './environment';
import { LOOPBACK } from './loopback';

export interface InboxMessage {
  channel: 'sms' | 'email';
  /** A phone number or an e-mail address. */
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

/** A real SMTP server on this machine that keeps what it is sent: mail, and SMS that come as mail. */
export interface Inbox {
  smtpUrl: string;
  port: number;
  /** Oldest first. */
  messages: InboxMessage[];
  lastTextTo(recipient: string): string | undefined;
  close(): Promise<void>;
}

export async function startInbox(
  wantedPort = 0,
  onMessage?: (message: InboxMessage) => void,
): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const address = envelope.rcptTo[0]?.address ?? '';
        const to = address.replace(`@${SMS_DOMAIN}`, '');
        const channel = to === address ? 'email' : 'sms';
        const message: InboxMessage = {
          channel,
          to,
          subject,
          text: text.trim(),
          html: html || '',
          receivedAt: new Date(),
        };
        messages.push(message);
        onMessage?.(message);
        done();
      }, done);
    },
  });
  // A sender that dies mid-message is no reason to stop.
  smtp.on('error', () => undefined);
  await once(smtp.listen(wantedPort, LOOPBACK), 'listening');
  const { port } = smtp.server.address() as AddressInfo;

  return {
    smtpUrl: `smtp://${LOOPBACK}:${port}`,
    port,
    messages,
    lastTextTo: (recipient) => messages.findLast(({ to }) => to === recipient)?.text,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
