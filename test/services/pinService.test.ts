import { loadPinState, savePin, verifyPin } from '../../src/services/pinService';
import { createTestContext } from '../helpers/testContext';

async function createContextWithFailures(failureCount) {
  const context = await createTestContext();
  await savePin(context, '258036');
  for (let attempt = 0; attempt < failureCount; attempt += 1) await verifyPin(context, '000000');
  return context;
}

test.each(['123', '1234567', '12a4'])('savePin rejects %p', async (pin) => {
  await expect(savePin(await createTestContext(), pin)).rejects.toThrow('4 to 6 digits');
});

test('savePin salts the hash', async () => {
  const contexts = [await createContextWithFailures(0), await createContextWithFailures(0)];

  const hashes = contexts.map(
    ({ secureStorage }) => JSON.parse(secureStorage.items.get('pinCredential')).hash,
  );

  expect(hashes[0]).not.toBe(hashes[1]);
});

test('savePin keeps the stored PIN when secure storage rejects', async () => {
  const context = await createContextWithFailures(0);
  context.secureStorage.removeItem = () => Promise.reject(new Error('keystore'));

  await expect(savePin(context, '1234')).rejects.toThrow('keystore');

  expect((await loadPinState(context)).pinLength).toBe(6);
});

test('verifyPin accepts the correct PIN on the fifth attempt', async () => {
  expect(await verifyPin(await createContextWithFailures(4), '258036')).toBe(true);
});

test('verifyPin rejects the correct PIN during a lockout', async () => {
  expect(await verifyPin(await createContextWithFailures(5), '258036')).toBe(false);
});

test('a clock set back restarts the lockout, which then ends after 30 s', async () => {
  const context = await createContextWithFailures(5);
  context.clock.advance(-86_400_000);

  const isAcceptedAtOnce = await verifyPin(context, '258036');
  context.clock.advance(30_000);

  expect([isAcceptedAtOnce, await verifyPin(context, '258036')]).toEqual([false, true]);
});
