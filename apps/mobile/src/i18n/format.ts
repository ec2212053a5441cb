import { type Day, timeOn } from '@tuckbox/core/dates';
import type { FaultCode } from '@tuckbox/core/faults';
import { LIMITS, MEGABYTE } from '@tuckbox/core/limits';
import { format } from 'date-fns/format';
import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';

export const HOME_REGION = getLocales()[0].regionCode;

/** The month is a word, so that no reader mixes it up with the day. */
export function showDay(day: Day): string {
  return format(timeOn(day), HOME_REGION === 'US' ? 'MMM d, yyyy' : 'd MMM yyyy');
}

export function showCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function showDuration(t: TFunction, seconds: number): string {
  return seconds < 60
    ? t('units.seconds', { count: seconds })
    : t('units.minutes', { count: Math.ceil(seconds / 60) });
}

export function showSize(t: TFunction, bytes: number): string {
  return bytes < MEGABYTE
    ? t('units.kilobytes', { size: Math.ceil(bytes / 1000) })
    : t('units.megabytes', { size: Math.round((bytes / MEGABYTE) * 10) / 10 });
}

export function showFault(t: TFunction, fault: FaultCode): string {
  return t(`faults.${fault}`, {
    file: showSize(t, LIMITS.file),
    text: showSize(t, LIMITS.text),
    photo: showSize(t, LIMITS.photo),
    transfer: showSize(t, LIMITS.transfer),
    items: LIMITS.items,
    iterations: LIMITS.iterations,
  });
}
