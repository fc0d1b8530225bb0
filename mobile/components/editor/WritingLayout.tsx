import { clsx } from 'clsx';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { WIDTHS } from '@/constants/theme';
import { useFontScale, useIsWide, useRoom } from '@/hooks/ui/useTheme';

const COMFORTABLE_HEIGHT = 400;
/** Room for the text and its fields side by side, and for the outline too. */
const FIELDS_BESIDE_FROM = 860;
const OUTLINE_FROM = 1080;
const OUTLINE_WIDTH = 260;
const FIELDS_WIDTH = 344;
const GUTTER = 20;

interface WritingLayoutProps {
  outline: ReactNode;
  title: ReactNode;
  fields: ReactNode;
  writing: boolean;
  children: ReactNode;
}

export const useFieldsStandBeside = () => useRoom() >= FIELDS_BESIDE_FROM;

/** Only styles differ, so that turning a tablet keeps the caret and any open sheet. */
function usePlaces(): Record<'page' | 'fields', ViewStyle> & { outline?: ViewStyle } {
  const [room, scale] = [useRoom(), useFontScale()];
  if (!useFieldsStandBeside())
    return {
      page: { maxWidth: WIDTHS.reading * scale + 2 * GUTTER },
      fields: { flexGrow: 0, flexShrink: 0 },
    };
  const outlined = room >= OUTLINE_FROM;
  const [left, right] = [outlined ? OUTLINE_WIDTH * scale : 0, (FIELDS_WIDTH - GUTTER) * scale];
  return {
    page: { maxWidth: left + WIDTHS.reading + 2 * GUTTER + right, paddingLeft: left, paddingRight: right },
    outline: outlined ? { position: 'absolute', top: 0, bottom: 0, left: 0, width: left } : undefined,
    fields: { position: 'absolute', top: 0, bottom: 0, right: 0, width: FIELDS_WIDTH * scale },
  };
}

/**
 * At a desk the text has the full height, between the outline and its fields. Elsewhere it has all that
 * its fields leave, and under a keyboard they scroll out of its way.
 */
export function WritingLayout({ outline, title, fields, writing, children }: WritingLayoutProps) {
  const wide = useIsWide();
  const places = usePlaces();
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
      <View className="w-full grow self-center" style={places.page}>
        {places.outline && (
          <View className="pb-5 pl-5 pt-1" style={places.outline}>
            {outline}
          </View>
        )}
        {title}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          nestedScrollEnabled
          style={places.fields}
        >
          {fields}
        </ScrollView>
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
