import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_SLIDE } from '../../feedback/animation';
import { type Close, useOverlay } from '../../feedback/overlays';
import { usePalette } from '../../theme/Theme';
import { RADII } from '../../theme/tokens';
import { IconButton } from './Button';
import { Txt } from './Txt';

interface Props {
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

function Sheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // Until it has slid in, a tap outside is the second half of a double tap.
  const [arrived, setArrived] = useState(false);
  return (
    <View role="dialog" aria-label={title} className="flex-1 overflow-hidden">
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={!arrived}
        onPress={onClose}
        className="flex-1 bg-shade"
      />
      <BottomSheet
        // By default the whole sheet is one control, which hides its rows from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        enablePanDownToClose
        animationConfigs={SHEET_SLIDE}
        topInset={insets.top + 32}
        onChange={() => setArrived(true)}
        onClose={onClose}
        style={{
          backgroundColor: palette.sheet,
          borderTopLeftRadius: RADII.surface,
          borderTopRightRadius: RADII.surface,
          overflow: 'hidden',
        }}>
        <BottomSheetScrollView>
          <View className="mt-2 h-1 w-9 self-center rounded-full bg-rule" />
          <View className="flex-row items-center pb-2 pl-4 pr-1.5">
            <Txt role="heading" type="heading" className="flex-1">
              {title}
            </Txt>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </View>
          <View className="gap-2 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

type OpenSheet = <T>(title: string, rows: (pick: Close<T>) => ReactNode) => Promise<T | undefined>;

/** Shows rows in a bottom sheet, and resolves to what one of them picks. */
export function useSheet(): OpenSheet {
  const open = useOverlay();
  return (title, rows) =>
    open((close) => (
      <Sheet title={title} onClose={() => close()}>
        {rows(close)}
      </Sheet>
    ));
}
