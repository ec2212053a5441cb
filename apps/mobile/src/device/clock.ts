import type { Clock } from '@tuckbox/core/ports';

export function phoneClock(device: { getUptimeAsync(): Promise<number> }): Clock {
  return {
    now: () => Date.now(),
    monotonic: () => performance.now(),
    uptime: () => device.getUptimeAsync(),
  };
}
