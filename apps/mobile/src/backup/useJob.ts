import type { Pace } from '@tuckbox/core/backup/envelope';
import { Fault, type Result } from '@tuckbox/core/faults';
import { useEffect, useRef, useState } from 'react';

import { useStayOpen } from '../lock/useStayOpen';
import { useSession } from '../session/useSession';

/** How long work may keep the thread before touches and drawing get a turn. */
const WORK_SLICE_MS = 50;

export interface Job {
  /** From 0 to 1 while the job runs; otherwise null. */
  readonly progress: number | null;
  readonly start: <T>(task: (pace: Pace) => Promise<T>) => Promise<Result<T>>;
  readonly cancel: () => void;
}

/** A long piece of work on the vault. It is cancelled when its screen is left or the vault locks. */
export function useJob(): Job {
  const { run, isOpen, device } = useSession();
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useStayOpen(progress !== null);
  useEffect(() => () => running.current?.abort(), []);

  async function start<T>(task: (pace: Pace) => Promise<T>): Promise<Result<T>> {
    if (running.current) return { ok: false, fault: 'cancelled' };
    running.current = new AbortController();
    const { signal } = running.current;
    const slice = { start: device.clock.monotonic() };
    const pace: Pace = async (done) => {
      if (device.clock.monotonic() - slice.start > WORK_SLICE_MS && isOpen()) {
        setProgress(done);
        await new Promise((resume) => {
          // Android stops timers in the background, where a lock still has to end the job.
          signal.onabort = resume;
          setTimeout(resume);
        });
        slice.start = device.clock.monotonic();
      }
      if (signal.aborted || !isOpen()) throw new Fault('cancelled');
    };
    setProgress(0);
    const result = await run(() => task(pace));
    running.current = null;
    setProgress(null);
    return result;
  }

  return { progress, start, cancel: () => running.current?.abort() };
}
