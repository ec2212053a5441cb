import type { Result } from '@tuckbox/core/faults';
import { getI18n } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { showFault } from '../i18n/format';
import { buzz } from './buzz';

export function notify(text: string): void {
  buzz('success');
  Toast.show({ type: 'success', text1: text, visibilityTime: 2000 });
}

export function hideToast(): void {
  Toast.hide();
}

/** Shows the failure, if there is one that the owner did not ask for. Returns whether it succeeded. */
export function reported<T>(result: Result<T>): result is Extract<Result<T>, { ok: true }> {
  if (!result.ok && result.fault !== 'cancelled') {
    buzz('error');
    Toast.show({
      type: 'error',
      text1: showFault(getI18n().t, result.fault),
      visibilityTime: 6000,
    });
  }
  return result.ok;
}
