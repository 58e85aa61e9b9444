import { json } from 'node:stream/consumers';

import { expect, it, onTestFinished } from 'vitest';

import { smtpSender } from '@/backend/src/services/mail';
import { smsByGateway, smsByMail } from '@/backend/src/services/sms';
import { startInbox } from '@/dev/inbox';
import { serveLocally } from '@/dev/loopback';

const sms = { id: 'message-1', to: '+351912345678', text: 'Olá, Inês' };

async function gatewayAnswering(status) {
  const requests = [];
  const gateway = await serveLocally(async (request, response) => {
    requests.push({
      path: request.url,
      authorization: request.headers.authorization,
      body: await json(request),
    });
    response.writeHead(status).end('{}');
  });
  onTestFinished(() => gateway.close());
  return { requests, sender: smsByGateway(`${gateway.url.replace('//', '//sms:p%40ss@')}/message`) };
}

it('sends an SMS as mail to the address that the pattern gives', async () => {
  const inbox = await startInbox();
  onTestFinished(() => inbox.close());
  await smsByMail(smtpSender(inbox.smtpUrl, 'hello@stayswept.test'), '{digits}@texts.test').send(sms);
  expect(inbox.messages).toMatchObject([{ to: '351912345678@texts.test', text: 'Olá, Inês' }]);
});

it('posts an SMS to the gateway, and hurries one that soon goes stale', async () => {
  const { requests, sender } = await gatewayAnswering(202);
  await sender.send(sms);
  await sender.send({ ...sms, lifeSeconds: 600 });

  const body = { id: 'message-1', textMessage: { text: 'Olá, Inês' }, phoneNumbers: ['+351912345678'] };
  const request = { path: '/message', authorization: `Basic ${btoa('sms:p@ss')}` };
  expect(requests).toEqual([
    { ...request, body },
    { ...request, body: { ...body, ttl: 600, priority: 100 } },
  ]);
});

it('counts a message that the gateway already has as sent, and a full queue as a failure', async () => {
  await expect((await gatewayAnswering(409)).sender.send(sms)).resolves.toBeUndefined();
  await expect((await gatewayAnswering(503)).sender.send(sms)).rejects.toThrow('503');
});
