/** The lockout rules, as a pure state machine. Times are milliseconds of device uptime. */
import { z } from 'zod';

export const lockoutSchema = z.object({
  failedAttempts: z.int().min(0),
  /** The wait that was left when `uptime` was read. */
  wait: z.int().min(0),
  uptime: z.int().min(0),
});

export type Lockout = z.infer<typeof lockoutSchema>;

export const NO_FAILURES: Lockout = { failedAttempts: 0, wait: 0, uptime: 0 };

const FAILURES_TO_LOCK = 5;
const FIRST_WAIT = 30_000;
const LONGEST_WAIT = 3_600_000;

/** Runs the wait down. An uptime below the stored one means a reboot, and counts from zero. */
export function advance(state: Lockout, uptime: number): Lockout {
  const passed = uptime >= state.uptime ? uptime - state.uptime : uptime;
  return { ...state, wait: Math.max(0, state.wait - passed), uptime };
}

/** Counts an attempt as failed before anyone knows whether it is. */
export function charge(state: Lockout): Lockout {
  const failedAttempts = state.failedAttempts + 1;
  const doublings = failedAttempts - FAILURES_TO_LOCK;
  const wait = doublings < 0 ? 0 : Math.min(FIRST_WAIT * 2 ** doublings, LONGEST_WAIT);
  return { ...state, failedAttempts, wait };
}
