import { toTimestamp } from './calendar-date';
import type { DeviceState } from './records/device-state';

export const minPinLength = 4;
export const maxPinLength = 6;
export const maxPinFailureCount = 5;
const lockoutDurationMs = 60_000;

export type PinAttempts = Pick<DeviceState, 'pinFailureCount' | 'pinLockoutEndsAt'>;

export const clearedPinAttempts: PinAttempts = { pinFailureCount: 0, pinLockoutEndsAt: null };

const pinPattern = new RegExp(`^[0-9]{${minPinLength},${maxPinLength}}$`);

export function isValidPin(pin: string): boolean {
  return pinPattern.test(pin);
}

/** Returns 0 if no lockout is active. */
export function getRemainingLockoutMs({ pinLockoutEndsAt }: PinAttempts, epochMs: number): number {
  return pinLockoutEndsAt === null ? 0 : Math.max(0, Date.parse(pinLockoutEndsAt) - epochMs);
}

/**
 * Ends an expired lockout, and shortens one that a clock set back has extended beyond
 * `lockoutDurationMs`. Returns `state` itself if neither applies.
 */
export function updateLockout(state: DeviceState, epochMs: number): DeviceState {
  if (state.pinLockoutEndsAt === null) return state;
  const remainingMs = getRemainingLockoutMs(state, epochMs);
  if (remainingMs === 0) return { ...state, ...clearedPinAttempts };
  if (remainingMs <= lockoutDurationMs) return state;
  return { ...state, pinLockoutEndsAt: toTimestamp(epochMs + lockoutDurationMs) };
}

export function recordPinFailure(state: DeviceState, epochMs: number): DeviceState {
  const pinFailureCount = state.pinFailureCount + 1;
  const pinLockoutEndsAt =
    pinFailureCount >= maxPinFailureCount ? toTimestamp(epochMs + lockoutDurationMs) : null;
  return { ...state, pinFailureCount, pinLockoutEndsAt };
}
