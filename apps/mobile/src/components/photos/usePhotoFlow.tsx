import { failingAs, settle } from '@tuckbox/core/faults';
import type { Side } from '@tuckbox/core/items/item';
import { storedSize } from '@tuckbox/core/photos/crop';
import type { PhotoSource, Rect } from '@tuckbox/core/ports';
import { randomId } from '@tuckbox/core/random';
import { useTranslation } from 'react-i18next';

import { reported } from '../../feedback/notify';
import { useOverlay } from '../../feedback/overlays';
import { showFault } from '../../i18n/format';
import { useWallet } from '../../lock/useWallet';
import { useSession } from '../../session/useSession';
import { Button } from '../kit/Button';
import { Dialog, useAsk } from '../kit/Dialog';
import { Cropper } from './Cropper';

/** Null when the owner gave up; empty when they go on without photos. */
type Taken = Partial<Record<Side, string>> | null;

interface PhotoFlow {
  readonly takeSide: (source: PhotoSource, side: Side) => Promise<Taken>;
  readonly takeBothSides: (source: PhotoSource) => Promise<Taken>;
}

/** Picks, crops and re-encodes photos. However that ends, the unencrypted copies are deleted. */
export function usePhotoFlow(): PhotoFlow {
  const { t } = useTranslation();
  const { device, excused } = useWallet();
  const { run, store } = useSession();
  const open = useOverlay();
  const ask = useAsk();

  async function capture(source: PhotoSource, side: Side): Promise<Taken> {
    const photo = await excused(() => device.photos.pick(source));
    if (!photo) return null;
    const area = await open<Rect>((close) => <Cropper photo={photo} side={side} onClose={close} />);
    return area ? { [side]: await device.photos.encode(photo, area, storedSize(area)) } : null;
  }

  async function explainDenial(): Promise<Taken> {
    const answer = await open<Taken>((close) => (
      <Dialog title={t('photos.denied')} body={showFault(t, 'photo-denied')}>
        <Button
          label={t('actions.openSettings')}
          onPress={() => {
            close();
            return device.system.openSettings();
          }}
        />
        <Button look="bordered" label={t('actions.enterManually')} onPress={() => close({})} />
      </Dialog>
    ));
    return answer ?? null;
  }

  async function takeSide(source: PhotoSource, side: Side): Promise<Taken> {
    const result = await run(() => failingAs('photo-unreadable', () => capture(source, side)));
    await settle(() => device.files.sweepCopies());
    if (!result.ok && result.fault === 'photo-denied') return explainDenial();
    return reported(result) ? result.value : null;
  }

  async function takeBothSides(source: PhotoSource): Promise<Taken> {
    const taken = await takeSide(source, 'front');
    if (!taken?.front) return taken;
    // From here a lock keeps the front as a draft.
    store.setState({ unsaved: { itemId: randomId(device.crypto), changes: taken } });
    const wantsBack = await ask({
      title: t('photos.backTitle'),
      body: t('photos.backBody'),
      yes: t('photos.add.back'),
      no: t('photos.skip'),
      harmless: true,
    });
    return wantsBack ? { ...taken, ...(await takeSide(source, 'back')) } : taken;
  }

  return { takeSide, takeBothSides };
}
