import { clsx } from 'clsx';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsWide, useRoom } from '@/hooks/ui/useTheme';

const COMFORTABLE_HEIGHT = 320;

/** Room for the outline, the text and the fields side by side. */
const DESK_FROM = 1100;

interface WritingLayoutProps {
  outline: ReactNode;
  title: ReactNode;
  fields: ReactNode;
  writing: boolean;
  children: ReactNode;
}

function AtDesk({ outline, title, fields, children }: WritingLayoutProps) {
  return (
    <View className="flex-1 flex-row justify-center pl-5">
      <View className="w-[16.25rem] pb-5 pt-1">{outline}</View>
      <View className="max-w-reading flex-1">
        <View className="-mr-5">{title}</View>
        <View className="mb-5 ml-5 flex-1 overflow-hidden rounded-card border border-line bg-card">
          {children}
        </View>
      </View>
      <View className="w-[21.5rem]">
        <ScrollView keyboardShouldPersistTaps="handled">{fields}</ScrollView>
      </View>
    </View>
  );
}

/** Gives the text all the height that its fields leave. Under a keyboard, they scroll out of its way. */
function Stacked({ title, fields, writing, children }: WritingLayoutProps) {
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
        {title}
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

export function WritingLayout(props: WritingLayoutProps) {
  return useRoom() >= DESK_FROM ? <AtDesk {...props} /> : <Stacked {...props} />;
}
