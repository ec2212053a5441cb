import { captionOf } from '@tuckbox/core/barcodes/caption';
import { FORMATS } from '@tuckbox/core/barcodes/formats';
import { guessValue } from '@tuckbox/core/barcodes/guess';
import type { Refusal } from '@tuckbox/core/barcodes/recipes';
import { type Barcode, type BarcodeView, type Item } from '@tuckbox/core/items/item';
import { loadItem } from '@tuckbox/core/storage/items';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { useDrawing } from '../../barcode/useDrawing';
import { useEncoded } from '../../barcode/useEncoded';
import { useTillLight } from '../../barcode/useTillLight';
import { reported } from '../../feedback/notify';
import { amend } from '../../items/actions';
import { useGo } from '../../session/useGo';
import { useLoaded } from '../../session/useLoaded';
import { useSession } from '../../session/useSession';
import { Theme } from '../../theme/Theme';
import { useShortScreen } from '../../theme/useShortScreen';
import { Button } from '../kit/Button';
import { Message } from '../kit/Message';
import { Spinner } from '../kit/Progress';
import { Screen } from '../kit/Screen';
import { Stage } from '../kit/Stage';
import { Txt } from '../kit/Txt';
import { GoHome } from '../shell/GoHome';
import { LoadedView } from '../shell/LoadedView';
import { Bars } from './Bars';
import { ViewControls } from './ViewControls';

/** Nobody types more than this at a till, so a longer value gives its room to the code. */
const TYPEABLE_LENGTH = 48;

interface Props {
  readonly item: Item;
  readonly barcode: Barcode;
}

function Numbers({
  item: { details },
  barcode,
  lines,
}: Props & { readonly lines?: number }): ReactNode {
  const { t } = useTranslation();
  const caption = captionOf(barcode);
  const typeable = caption.length <= TYPEABLE_LENGTH;
  const member = details.kind === 'loyalty' ? details.memberNumber : '';
  // A licence's barcode spells out a home address. Its number is what a person needs.
  const shown = details.kind === 'document' && !typeable && lines ? details.docNumber : caption;
  const large = shown.length <= TYPEABLE_LENGTH;
  return (
    <View className="gap-2 px-4 py-2">
      <Txt
        type={large ? 'bigNumber' : 'number'}
        numberOfLines={large ? undefined : lines}
        maxFontSizeMultiplier={1.3}
        className="text-center">
        {shown}
      </Txt>
      {member !== '' && guessValue(member) !== guessValue(barcode.value) && (
        <View>
          <Txt type="tag" tone="soft" className="text-center">
            {t('fields.memberNumber')}
          </Txt>
          <Txt type="number" maxFontSizeMultiplier={1.3} className="text-center">
            {member}
          </Txt>
        </View>
      )}
    </View>
  );
}

function CannotDraw({ item, barcode, refusal }: Props & { readonly refusal: Refusal }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const reason = t(`barcode.refusals.${refusal}`, { format: FORMATS[barcode.format].label });
  const edit = (): void => go.to('/editor', { itemId: item.id });
  return (
    <Screen
      title={item.name}
      onBack={go.back}
      footer={<Button icon="edit" label={t('barcode.edit')} onPress={edit} />}>
      <Message icon="warning" tone="warning" title={t('barcode.cannotDraw')} body={reason}>
        <Numbers item={item} barcode={barcode} />
      </Message>
    </Screen>
  );
}

function Display({ item, barcode }: Props): ReactNode {
  const session = useSession();
  const go = useGo();
  const encoded = useEncoded(barcode, false);
  // Held here as well as stored, so that the code turns even when the disk is full.
  const [view, setView] = useState<BarcodeView>({ turn: barcode.turn, size: barcode.size });
  const short = useShortScreen();
  useTillLight();

  const { drawing, setStage } = useDrawing(encoded, view);
  if (encoded?.ok === false || drawing === null) {
    const refusal = encoded?.ok === false ? encoded.refusal : 'too-long';
    return <CannotDraw item={item} barcode={barcode} refusal={refusal} />;
  }

  function change(next: BarcodeView): void {
    setView(next);
    void amend(session, item.id, (stored) => ({
      ...stored,
      barcode: { ...barcode, ...next },
    })).then(reported);
  }

  const controls = (
    <ViewControls
      view={view}
      sideways={drawing?.sideways ?? false}
      compact={short}
      onChange={change}
    />
  );
  return (
    <Screen
      fixed
      title={item.name}
      onBack={go.back}
      actions={short && controls}
      footer={!short && controls}>
      <Stage className="flex-1" onSize={setStage}>
        {!encoded && <Spinner />}
        {drawing && <Bars drawing={drawing} format={barcode.format} />}
      </Stage>
      <View style={{ top: -(drawing?.spareBelow ?? 0) / PixelRatio.get() }}>
        <Numbers item={item} barcode={barcode} lines={4} />
      </View>
    </Screen>
  );
}

export function BarcodeScreen(): ReactNode {
  const loaded = useLoaded(loadItem);
  const focused = useIsFocused();
  return (
    <Theme scheme="till">
      {focused && <StatusBar style="dark" />}
      <LoadedView loaded={loaded}>
        {(item) => (item.barcode ? <Display item={item} barcode={item.barcode} /> : <GoHome />)}
      </LoadedView>
    </Theme>
  );
}
