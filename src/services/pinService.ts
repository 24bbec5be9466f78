import { SECURE_STORAGE_KEYS } from '../adapters/keyValueStorage';
import { isDatabaseEmpty } from '../database/openDatabase';
import { AppError } from '../domain/appError';
import {
  addPinFailure,
  getRemainingLockoutMs,
  isValidPin,
  NO_PIN_ATTEMPTS,
  type PinAttempts,
  type PinCredential,
} from '../domain/appLock';
import type { ServiceContext } from './serviceContext';

const SALT_BYTE_COUNT = 16;

type PinContext = Pick<ServiceContext, 'secureStorage' | 'crypto' | 'clock'>;

export interface PinState {
  /** Null when no PIN is stored, as after a move to another phone. */
  pinLength: number | null;
  attempts: PinAttempts;
}

async function readCredential({ secureStorage }: PinContext): Promise<PinCredential | null> {
  return JSON.parse(
    (await secureStorage.getItem('pinCredential')) ?? 'null',
  ) as PinCredential | null;
}

async function writeAttempts({ secureStorage }: PinContext, attempts: PinAttempts) {
  await secureStorage.setItem('pinAttempts', JSON.stringify(attempts));
  return attempts;
}

async function readAttempts(context: PinContext): Promise<PinAttempts> {
  const text = await context.secureStorage.getItem('pinAttempts');
  const attempts = text === null ? NO_PIN_ATTEMPTS : (JSON.parse(text) as PinAttempts);
  const nowMs = context.clock.getNow().getTime();
  // Restarting the lockout keeps a clock that was set back from extending it indefinitely.
  const isInFuture = attempts.lockoutStartMs !== null && attempts.lockoutStartMs > nowMs;
  return isInFuture ? writeAttempts(context, { ...attempts, lockoutStartMs: nowMs }) : attempts;
}

export async function loadPinState(context: PinContext): Promise<PinState> {
  const credential = await readCredential(context);
  return { pinLength: credential?.pinLength ?? null, attempts: await readAttempts(context) };
}

export function resetPinAttempts({ secureStorage }: PinContext): Promise<void> {
  return secureStorage.removeItem('pinAttempts');
}

export async function savePin(context: PinContext, pin: string): Promise<void> {
  if (!isValidPin(pin)) throw new AppError('lock.create.message', 'pin is not 4 to 6 digits');
  const saltBytes = await context.crypto.generateRandomBytes(SALT_BYTE_COUNT);
  const salt = Array.from(saltBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  const hash = await context.crypto.computeSha256(salt + pin);
  const credential: PinCredential = { salt, hash, pinLength: pin.length };
  // The credential is written last, so that a rejection always means that the PIN is unchanged.
  await resetPinAttempts(context);
  await context.secureStorage.setItem('pinCredential', JSON.stringify(credential));
}

export async function removePin(context: PinContext): Promise<void> {
  await resetPinAttempts(context);
  await context.secureStorage.removeItem('pinCredential');
}

/** No PIN is correct during a lockout. */
export async function verifyPin(context: PinContext, pin: string): Promise<boolean> {
  const attempts = await readAttempts(context);
  const nowMs = context.clock.getNow().getTime();
  if (getRemainingLockoutMs(attempts, nowMs) > 0) return false;

  // The attempt is counted first, so that a failed write or a process kill leaves none uncounted.
  await writeAttempts(context, addPinFailure(attempts, nowMs));
  const credential = await readCredential(context);
  const isCorrect =
    credential !== null &&
    (await context.crypto.computeSha256(credential.salt + pin)) === credential.hash;
  if (isCorrect) await resetPinAttempts(context);
  return isCorrect;
}

export async function clearSecureStorage({ secureStorage }: PinContext): Promise<void> {
  for (const key of SECURE_STORAGE_KEYS) await secureStorage.removeItem(key);
}

/**
 * For a launch whose preferences say that the lock is off. Resolves with true when a PIN is stored
 * nevertheless, so that lost preferences never remove the lock.
 */
export async function checkForStoredPin(context: ServiceContext): Promise<boolean> {
  // The iOS keychain survives a reinstall; without a database its items belong to the earlier one.
  const isFirstLaunch = await isDatabaseEmpty(context.database).catch(() => false);
  if (isFirstLaunch) await clearSecureStorage(context);
  return (await readCredential(context)) !== null;
}
