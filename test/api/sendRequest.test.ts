import { sendRequest } from '../../src/api/sendRequest';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A request that never answers. */
function startPendingRequest() {
  const request = {};
  request.outcome = sendRequest((signal, restartTimeout) => {
    Object.assign(request, { signal, restartTimeout });
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  }).catch((error) => error);
  return request;
}

test('sendRequest rejects with a timeout after 30 s without progress', async () => {
  const { outcome } = startPendingRequest();

  jest.advanceTimersByTime(30_000);

  expect(await outcome).toMatchObject({ messageKey: 'backup.errors.timeout' });
});

test('sendRequest does not abort a transfer that keeps making progress', () => {
  const { signal, restartTimeout } = startPendingRequest();

  jest.advanceTimersByTime(29_999);
  restartTimeout();
  jest.advanceTimersByTime(29_999);

  expect(signal.aborted).toBe(false);
});

test('sendRequest maps a network error to unreachable', async () => {
  await expect(sendRequest(() => Promise.reject(new Error('offline')))).rejects.toMatchObject({
    messageKey: 'backup.errors.unreachable',
  });
});
