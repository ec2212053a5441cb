import { createAutoLock } from '@tuckbox/core/lock/autoLock';
import { expect, test } from 'vitest';

/** Plays a script against a 60 s period. A number is that many seconds, with no timer running. */
function locksAfter(script) {
  const time = { wall: 1e12, monotonic: 0 };
  let locked = false;
  const autoLock = createAutoLock(
    { now: () => time.wall, monotonic: () => time.monotonic },
    { period: () => (locked ? null : 60_000), lock: () => (locked = true) },
  );
  const releases = [];
  const actions = {
    tick: autoLock.check,
    touch: autoLock.touch,
    leave: () => autoLock.setPresent(false),
    return: () => autoLock.setPresent(true),
    prompt: () => releases.push(autoLock.excuse()),
    job: () => releases.push(autoLock.hold()),
    done: () => releases.pop()(),
    lock: () => (locked = true),
    unlock() {
      locked = false;
      autoLock.restart();
    },
    clockBack: () => (time.wall -= 3_600_000),
    deepSleep: () => (time.wall += 61_000),
    clockHeld: () => (time.monotonic += 61_000),
  };
  for (const word of script.split(' ')) {
    time.wall += (Number(word) || 0) * 1000;
    time.monotonic += (Number(word) || 0) * 1000;
    if (!Number(word)) actions[word]();
  }
  return locked;
}

test.each([
  '60 tick',
  '61 touch',
  'leave',
  'job leave',
  'job 500 done 60 tick',
  'prompt leave 61 return',
  'prompt leave 61 done return',
  'job prompt leave 61 return',
  'prompt leave deepSleep return',
  'prompt leave clockHeld return',
  'prompt leave clockBack return',
  'prompt leave done 4 tick',
  'prompt leave done return leave',
  'prompt done leave',
  'lock leave unlock',
])('locks: %s', (script) => {
  expect(locksAfter(script)).toBe(true);
});

test.each([
  '59 tick',
  '50 touch 50 tick',
  'job 500 tick done 50 tick',
  '50 prompt leave 50 return done 50 tick',
  'prompt leave 5 done 1 tick return 5 tick',
  'lock 900 prompt leave 2 done unlock 1 tick return tick',
])('stays open: %s', (script) => {
  expect(locksAfter(script)).toBe(false);
});
