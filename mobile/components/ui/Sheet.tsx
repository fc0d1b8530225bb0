import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '@/constants/theme';
import { useColors, useIsWide } from '@/hooks/ui/useTheme';
import { Backdrop, Dialog, Overlay, SheetContent, type SheetProps } from './Dialog';
import { SheetFoot } from './SheetActions';

// The library's own background and handle are each a stop for screen readers.
function Ground({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      pointerEvents="none"
      style={[style, { backgroundColor: useColors().card, borderRadius: RADII.sheet }]}
    />
  );
}

function Grip() {
  return <View className="my-2.5 h-1 w-8 self-center rounded-full bg-field" />;
}

function OpenSheet(props: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  const topInset = top + 12;
  const [room, setRoom] = useState<number>();
  // Settled on opening, or turning the phone would rebuild the sheet and lose what was typed in it.
  const [wide] = useState(useIsWide());
  if (wide) return <Dialog {...props} />;
  return (
    <Overlay {...props}>
      {/* On Android a modal is a window of its own, which gestures reach only through a new root. */}
      <GestureHandlerRootView onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
        <Backdrop onClose={props.onClose} />
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          topInset={topInset}
          // One point short: the library ignores a move to the very top, and would stay under the keyboard.
          maxDynamicContentSize={room && room - topInset - 1}
          onClose={props.onClose}
          backgroundComponent={Ground}
          handleComponent={Grip}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <SheetContent {...props} />
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
      <SheetFoot inset={bottom} />
    </Overlay>
  );
}

/** A sheet on a phone and a dialog on a tablet. Its content is mounted only while it is open. */
export function Sheet(props: SheetProps) {
  return props.open ? <OpenSheet {...props} /> : null;
}
