import type { Expiry } from '@tuckbox/core/items/item';
import type { Summary } from '@tuckbox/core/items/summary';
import { standingOf } from '@tuckbox/core/reminders/timing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGo } from '../../session/useGo';
import { useSessionState } from '../../session/useSession';
import { inkFor } from '../../theme/cardColors';
import { Icon } from '../kit/Icon';
import { Tap } from '../kit/Tap';
import { Txt } from '../kit/Txt';

const BADGES = {
  expired: { border: 'border-danger', tone: 'danger', text: 'expiry.expired' },
  due: { border: 'border-warning', tone: 'warning', text: 'expiry.due' },
  valid: { border: 'border-rule', tone: 'soft', text: 'expiry.left' },
} as const;

interface BadgeProps {
  readonly expiry: Expiry;
  /** Also shows the days left before the lead window. */
  readonly always?: boolean;
}

export function ExpiryBadge({ expiry, always }: BadgeProps): ReactNode {
  const { t } = useTranslation();
  const today = useSessionState((state) => state.today);
  const { state, daysLeft } = standingOf(expiry, today);
  if (state === 'valid' && !always) return null;
  const { border, tone, text } = BADGES[state];
  return (
    <View className={`rounded-chip border px-1.5 py-px ${border}`}>
      <Txt type="tag" tone={tone}>
        {daysLeft === 0 ? t('expiry.today') : t(text, { count: daysLeft })}
      </Txt>
    </View>
  );
}

interface Props {
  readonly entry: Summary;
  readonly subtitle: string;
  readonly badge: ReactNode;
  readonly footnote?: string;
  /** A control of its own, beside the row. */
  readonly trailing?: ReactNode;
}

/** An item in a list. It opens Item detail. */
export function ItemRow({ entry, subtitle, badge, footnote, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <View className="mx-4 flex-row items-center gap-3 border-b border-rule">
      <Tap
        grow
        onPress={() => go.to('/item', { itemId: entry.id })}
        className="flex-row items-center gap-3 py-3">
        <View
          className="h-[38px] w-[58px] items-center justify-center rounded-chip"
          style={{ backgroundColor: entry.color }}>
          <Icon name={entry.category} color={inkFor(entry.color)} />
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Txt type="action" numberOfLines={2} className="shrink">
              {entry.name}
            </Txt>
            {entry.favorite && (
              <View role="img" aria-label={t('fields.favorite')}>
                <Icon name="star" size={13} tone="accent" filled />
              </View>
            )}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Txt type="detail" tone="soft" numberOfLines={1} className="shrink">
              {subtitle}
            </Txt>
            {badge}
          </View>
          {footnote !== undefined && (
            <Txt type="small" tone="faint">
              {footnote}
            </Txt>
          )}
        </View>
      </Tap>
      {trailing}
    </View>
  );
}
