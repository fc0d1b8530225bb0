import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '@/constants/theme';
import { useColors, useIsWide } from '@/hooks/theme';
import { Backdrop, Dialog, Overlay, SheetContent, type SheetProps } from './Dialog';

/** A sheet on a phone and a dialog on a tablet. Its content is mounted only while it is open. */
export function Sheet(props: SheetProps) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  if (useIsWide()) return <Dialog {...props} />;
  return (
    <Overlay {...props}>
      {/* On Android a modal is a window of its own, which gestures reach only through a new root. */}
      <GestureHandlerRootView>
        <Backdrop onClose={props.onClose} />
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          topInset={top + 12}
          onClose={props.onClose}
          backgroundStyle={{ backgroundColor: colors.card, borderRadius: RADII.sheet }}
          handleIndicatorStyle={{ backgroundColor: colors.field }}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottom }}
          >
            <SheetContent {...props} />
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}
