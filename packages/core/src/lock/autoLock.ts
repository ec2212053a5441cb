import type { Clock, Unsubscribe } from '../ports';

/** Decides when an open vault locks. It has no timer: its owner calls `check` every so often. */
export interface AutoLock {
  /** A vault has just opened. */
  readonly restart: () => void;
  /** The owner touched the screen or typed. */
  readonly touch: () => void;
  readonly setPresent: (present: boolean) => void;
  /** The app opens a prompt, picker or share sheet. Until released, leaving applies the period. */
  readonly excuse: () => Unsubscribe;
  /** A long job runs. Until released, time in the app is not idle time. */
  readonly hold: () => Unsubscribe;
  readonly check: () => void;
}

export interface Lockable {
  /** The chosen period in milliseconds, or null while nothing is open. */
  period(): number | null;
  lock(): void;
}

/** A prompt's answer reaches the app a moment before the app is back in front. */
const RETURN_GRACE = 3000;

export function createAutoLock(clock: Clock, target: Lockable): AutoLock {
  /** Returns the time since now: the larger of both clocks, and forever if the wall clock went back. */
  function stopwatch(): () => number {
    const wall = clock.now();
    const monotonic = clock.monotonic();
    return () =>
      clock.now() < wall ? Infinity : Math.max(clock.now() - wall, clock.monotonic() - monotonic);
  }

  let idle = stopwatch();
  let sinceAnswer: (() => number) | null = null;
  let present = true;
  const excuses = new Set<object>();
  const holds = new Set<object>();

  function isDue(period: number): boolean {
    if (present) return holds.size === 0 && idle() >= period;
    const expected = excuses.size > 0 || (sinceAnswer !== null && sinceAnswer() < RETURN_GRACE);
    return !expected || idle() >= period;
  }

  function check(): void {
    const period = target.period();
    if (period !== null && isDue(period)) target.lock();
  }

  // Timers stop while the phone sleeps, so a touch may be the first sign that the time has run out.
  function touch(): void {
    check();
    idle = stopwatch();
  }

  function join(group: Set<object>, beforeLeaving: () => void): Unsubscribe {
    const member = {};
    touch();
    group.add(member);
    return () => {
      if (group.has(member)) beforeLeaving();
      group.delete(member);
    };
  }

  return {
    check,
    touch,
    restart() {
      idle = stopwatch();
      check();
    },
    setPresent(next) {
      check();
      present = next;
      if (next) sinceAnswer = null;
      check();
    },
    excuse: () =>
      join(excuses, () => {
        touch();
        if (!present) sinceAnswer = stopwatch();
      }),
    hold: () => join(holds, touch),
  };
}
