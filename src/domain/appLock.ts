export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_FAILURE_COUNT = 5;
export const LOCKOUT_DURATION_MS = 30_000;
export const LOCK_TIMEOUT_MS = 60_000;

export interface PinCredential {
  salt: string;
  hash: string;
  pinLength: number;
}

export interface PinAttempts {
  /** Wrong PINs since the last success or lockout. */
  failureCount: number;
  /** Epoch milliseconds. */
  lockoutStartMs: number | null;
}

export const NO_PIN_ATTEMPTS: PinAttempts = { failureCount: 0, lockoutStartMs: null };

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= MIN_PIN_LENGTH && pin.length <= MAX_PIN_LENGTH;
}

/** A clock that was set backwards locks, because the time in the background is then unknown. */
export function shouldLockOnResume(backgroundStartMs: number, nowMs: number): boolean {
  return nowMs < backgroundStartMs || nowMs - backgroundStartMs > LOCK_TIMEOUT_MS;
}

export function addPinFailure({ failureCount }: PinAttempts, nowMs: number): PinAttempts {
  return failureCount + 1 < MAX_PIN_FAILURE_COUNT
    ? { failureCount: failureCount + 1, lockoutStartMs: null }
    : { failureCount: 0, lockoutStartMs: nowMs };
}

/** A clock set before the start of the lockout counts as no time elapsed. */
export function getRemainingLockoutMs({ lockoutStartMs }: PinAttempts, nowMs: number): number {
  if (lockoutStartMs === null) return 0;
  return Math.max(0, LOCKOUT_DURATION_MS - Math.max(0, nowMs - lockoutStartMs));
}
