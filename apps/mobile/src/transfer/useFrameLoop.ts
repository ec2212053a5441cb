import { SHORTEST_FRAME_MS, TYPICAL_FRAME_MS } from '@tuckbox/core/transfer/send';
import { useEffect, useRef, useState } from 'react';

import { useWallet } from '../lock/useWallet';

/** The rate is measured over this many frames. */
const SAMPLE_FRAMES = 10;

interface FrameLoop {
  /** How many frames have been shown before this one. */
  readonly shown: number;
  readonly frameMs: number;
}

/** Counts up as fast as frames draw, but no faster than ten a second. */
export function useFrameLoop(): FrameLoop {
  const { clock } = useWallet().device;
  const [loop, setLoop] = useState({ shown: 0, frameMs: TYPICAL_FRAME_MS });
  const times = useRef<number[]>([]);

  useEffect(() => {
    const drawing = clock.monotonic() - (times.current.at(-1) ?? clock.monotonic());
    const timer = setTimeout(
      () => {
        const now = clock.monotonic();
        const [first = now] = times.current;
        const sampled = times.current.length === SAMPLE_FRAMES;
        times.current = sampled ? [now] : [...times.current, now];
        const frameMs = sampled ? (now - first) / SAMPLE_FRAMES : loop.frameMs;
        setLoop({ shown: loop.shown + 1, frameMs });
      },
      Math.max(0, SHORTEST_FRAME_MS - drawing),
    );
    return () => clearTimeout(timer);
  }, [loop, clock]);

  return loop;
}
