import { webhookSmsSender } from '../../src/hosting/webhookSmsSender';
import { startSmsReceiver } from './smsReceiver';

const TO = '+12025550100';

test('the gateway gets the number and the text as they are, with the secret', async () => {
  const { url, received } = await startSmsReceiver();
  const text = 'Code "424242"\n✓';
  await webhookSmsSender({ url, secret: 'shared' }).send(TO, text);
  await webhookSmsSender({ url }).send(TO, text);
  expect(received).toEqual([
    { to: TO, text, authorization: 'Bearer shared' },
    { to: TO, text },
  ]);
});

test('a refusal fails the send, without quoting the reply', async () => {
  const { url } = await startSmsReceiver(r => r.writeHead(500).end(TO));
  await expect(webhookSmsSender({ url }).send(TO, 'x')).rejects.toThrow(
    /^SMS_WEBHOOK_URL answered 500$/,
  );
});

test('a redirect is not followed', async () => {
  const other = await startSmsReceiver();
  const { url } = await startSmsReceiver(response =>
    response.writeHead(307, { location: other.url }).end(),
  );
  await expect(webhookSmsSender({ url }).send(TO, 'x')).rejects.toThrow('307');
  expect(other.received).toEqual([]);
});

test('a gateway that never answers is given up on', async () => {
  const { url } = await startSmsReceiver(() => {});
  await expect(
    webhookSmsSender({ url, timeoutMs: 50 }).send(TO, 'x'),
  ).rejects.toThrow('gave no answer: TimeoutError');
});
