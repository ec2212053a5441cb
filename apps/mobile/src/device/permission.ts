import type { Permission } from '@tuckbox/core/ports';

/** Android 13 says "denied" before it was ever asked, so only `canAskAgain` tells a refusal. */
export function permissionOf(answer: { status: string; canAskAgain: boolean }): Permission {
  if (answer.status === 'granted') return 'granted';
  return answer.canAskAgain ? 'askable' : 'denied';
}
