import type { Verse } from '@pathlamp/domain/bibles/passage';
import { Fragment } from 'react';
import { Text as NativeText, Platform, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { fontFor } from '@/constants/fonts';
import { useReadingSize } from '@/hooks/player/useReadingSize';
import { useColors } from '@/hooks/ui/useTheme';
import { type Block, blocksOf, type Run } from '@/lib/passageBlocks';

/** As in a lesson's page. */
const LESSON_TYPE = { size: 18, leading: 28.8 };

const HANGING: Partial<Record<Block['kind'], string>> = {
  line: 'web:ps-[2em] web:indent-[-2em]',
  indent: 'web:ps-[2em] web:indent-[-1em]',
};

/** A phone's text can't hang, so there a small gap tells a new line of poetry from one that wraps. */
const CAN_HANG = Platform.OS === 'web';
const GAPS = { betweenLines: CAN_HANG ? 0 : 0.3, betweenBlocks: CAN_HANG ? 0.7 : 0.9 };

interface PassageTextProps {
  verses: Verse[];
  /** Those to pick out from the rest. */
  marked: Verse[];
}

export function PassageText({ verses, marked }: PassageTextProps) {
  const colors = useColors();
  const { fontSize, lineHeight } = useReadingSize(LESSON_TYPE);
  const isMarked = ({ verse }: Run) =>
    marked.some((each) => each.chapter === verse?.chapter && each.verse === verse.verse);
  return (
    <View>
      {blocksOf(verses).map(({ kind, close, runs }, index) => (
        <Text
          key={index}
          selectable
          variant={kind === 'heading' ? 'strong' : 'body'}
          tone={kind === 'title' ? 'soft' : 'ink'}
          maxFontSizeMultiplier={0}
          className={HANGING[kind]}
          style={{
            fontSize: kind === 'title' ? fontSize * 0.85 : fontSize,
            lineHeight,
            marginTop: index === 0 ? 0 : fontSize * (close ? GAPS.betweenLines : GAPS.betweenBlocks),
            ...(kind === 'indent' && !CAN_HANG && { paddingHorizontal: fontSize }),
          }}
        >
          {runs.map((run, place) => (
            <Fragment key={place}>
              {run.number ? (
                <NativeText style={[fontFor(700), { fontSize: fontSize * 0.7, color: colors['gold-ink'] }]}>
                  {run.number}&nbsp;
                </NativeText>
              ) : null}
              <NativeText style={isMarked(run) && { backgroundColor: colors['gold-wash'] }}>
                {run.text}
              </NativeText>{' '}
            </Fragment>
          ))}
        </Text>
      ))}
    </View>
  );
}
