import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS } from '@/constants/theme';
import { ScreenChrome } from './ScreenChrome';

const { night, dusk, navy } = FIXED_COLORS;

/** A whole screen in the header's gradient, with its content in a narrow column at the centre. */
export function NightScreen({ title, children }: { title: string; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[night, dusk, navy]} style={{ flex: 1 }}>
      <ScreenChrome title={title} darkTop />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingBottom: bottom }}
        >
          <View className="w-full max-w-dialog gap-6 self-center px-5 py-8">{children}</View>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
