import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '../../theme/Theme';

interface Props {
  readonly label: string;
  /** From 0 to 1. */
  readonly done: number;
}

export function ProgressBar({ label, done }: Props): ReactNode {
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-chip bg-rule">
      <View className="h-2 bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return (
    <View className="flex-1 items-center justify-center">
      <ActivityIndicator aria-label={t('actions.loading')} color={accent} />
    </View>
  );
}
