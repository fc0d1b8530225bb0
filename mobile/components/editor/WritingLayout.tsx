import { clsx } from 'clsx';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsWide } from '@/hooks/ui/useTheme';

const COMFORTABLE_HEIGHT = 320;

interface WritingLayoutProps {
  fields: ReactNode;
  writing: boolean;
  children: ReactNode;
}

/** Gives the text all the height that its fields leave. Under a keyboard, they scroll out of its way. */
export function WritingLayout({ fields, writing, children }: WritingLayoutProps) {
  const wide = useIsWide();
  const scroller = useRef<ScrollView>(null);
  const [height, setHeight] = useState(COMFORTABLE_HEIGHT);
  useEffect(() => {
    if (writing) scroller.current?.scrollToEnd();
  }, [writing, height]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View className="w-full max-w-reading grow self-center">
        {fields}
        <View
          className={clsx(
            'grow overflow-hidden border-t border-line bg-card',
            wide ? 'mx-5 mb-5 rounded-card border-x border-b' : 'border-x-0 border-b-0',
          )}
          style={{ minHeight: Math.min(height, COMFORTABLE_HEIGHT) }}
        >
          {children}
        </View>
      </View>
    </ScrollView>
  );
}
