import { useTranslation } from 'react-i18next';

import { useGo } from '../../session/useGo';
import { Row } from '../kit/Row';
import { useSheet } from '../kit/Sheet';
import { usePhotoFlow } from '../photos/usePhotoFlow';

const METHODS = [
  { method: 'scan', icon: 'scan' },
  { method: 'camera', icon: 'camera' },
  { method: 'scanId', icon: 'id' },
  { method: 'gallery', icon: 'gallery' },
  { method: 'manual', icon: 'keyboard' },
] as const;

/** Offers the five ways to add an item, and starts the chosen one. */
export function useAddSheet(): () => Promise<void> {
  const { t } = useTranslation();
  const go = useGo();
  const openSheet = useSheet();
  const { takeBothSides } = usePhotoFlow();

  return async () => {
    const chosen = await openSheet<(typeof METHODS)[number]['method']>(t('add.title'), (pick) =>
      METHODS.map(({ method, icon }) => (
        <Row key={method} icon={icon} title={t(`add.${method}`)} onPress={() => pick(method)} />
      )),
    );
    if (chosen === 'scan') go.to('/scan');
    else if (chosen === 'scanId') go.to('/scan-id');
    else if (chosen) {
      const prefill = chosen === 'manual' ? {} : await takeBothSides(chosen);
      if (prefill) go.toNewItem(prefill);
    }
  };
}
