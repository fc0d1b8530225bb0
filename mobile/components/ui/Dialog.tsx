import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoverContext, useCover } from '@/hooks/ui/useCover';
import { LayoutWindowContext, useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { useReducedMotion } from '@/stores/motion';
import { IconButton } from './IconButton';
import { SheetActionsProvider, SheetFoot } from './SheetActions';
import { TapGuard } from './TapGuard';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** While it is shown, a screen beneath keeps its layout, and a sheet beneath is hidden from screen readers. */
function CoverBeneath() {
  const cover = use(CoverContext);
  useEffect(() => cover?.(), [cover]);
  return null;
}

/** The dimmed layer. Escape, Android's back button and a tap outside all close it. */
export function Overlay({ open, title, onClose, children }: SheetProps) {
  const still = useReducedMotion();
  const [covered, cover] = useCover();
  // The layer makes room only for a keyboard that opens after it.
  useEffect(() => {
    if (open && Keyboard.isVisible()) Keyboard.dismiss();
  }, [open]);
  // Only a browser's Back and Forward can leave a screen from under its sheet.
  const left = !useIsFocused() && Platform.OS === 'web';
  useEffect(() => {
    if (open && left) onClose();
  }, [open, left, onClose]);
  if (!open || left) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={still ? 'none' : 'fade'}
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <ThemeScope className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <CoverBeneath />
          <CoverContext value={cover}>
            <LayoutWindowContext value={null}>
              <SheetActionsProvider>{children}</SheetActionsProvider>
            </LayoutWindowContext>
          </CoverContext>
        </KeyboardAvoidingView>
        <TapGuard />
      </ThemeScope>
    </Modal>
  );
}

/** Not a button, so that focus skips it: the sheet has a Close button of its own. */
export function Backdrop({ onClose }: Pick<SheetProps, 'onClose'>) {
  return (
    <View className="absolute inset-0" onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
  );
}

export function SheetContent({ title, onClose, children }: SheetProps) {
  const t = useT();
  return (
    <View className="gap-4 px-5 pb-5">
      <View className="-mb-1 -mr-2.5 flex-row items-center gap-2">
        <Text variant="heading" heading={2} className="flex-1">
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} tone="soft" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

function Panel(props: SheetProps) {
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <View className={clsx('flex-1 items-center', wide ? 'justify-center' : 'justify-end')}>
      <Backdrop onClose={props.onClose} />
      <View
        className={clsx(
          'max-h-[90%] w-full max-w-dialog overflow-hidden bg-card pt-4',
          wide ? 'rounded-dialog' : 'rounded-t-sheet',
        )}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <SheetContent {...props} />
        </ScrollView>
        <SheetFoot inset={wide ? 0 : bottom} />
      </View>
    </View>
  );
}

/** At the centre of a wide screen, and at the foot of a narrow one. */
export function Dialog(props: SheetProps) {
  return (
    <Overlay {...props}>
      <Panel {...props} />
    </Overlay>
  );
}
