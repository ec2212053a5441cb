import { useTranslation } from 'react-i18next';

import { useAsk } from '../kit/Dialog';

export function useAskToDiscard(no?: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const ask = useAsk();
  return () =>
    ask({
      title: t('editor.discardTitle'),
      body: t('editor.discardBody'),
      yes: t('actions.discard'),
      no,
    });
}
