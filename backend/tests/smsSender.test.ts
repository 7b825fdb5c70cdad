import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { createHttpSmsSender } from '../adapters/httpSmsSender';

const sms = { to: '+447700900123', text: 'Your Ripieno code is 123456' };
const receivedRequests = [];
const gateway = Fastify().post('/', ({ headers, body }) =>
  receivedRequests.push({ authorization: headers.authorization, body }),
);
const url = await gateway.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => gateway.close());

test('a text message is posted to the gateway with its token', async () => {
  await createHttpSmsSender({ url, token: 'secret' }).send(sms);
  expect(receivedRequests).toEqual([{ authorization: 'Bearer secret', body: sms }]);
});

test('an error status from the gateway rejects', async () => {
  await expect(createHttpSmsSender({ url: `${url}/missing` }).send(sms)).rejects.toThrow(
    'status 404',
  );
});
