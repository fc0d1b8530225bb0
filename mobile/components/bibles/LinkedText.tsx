import { Fragment } from 'react';
import { Text as NativeText, Platform, View } from 'react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { Button } from '@/components/ui/Button';
import { useColors } from '@/hooks/ui/useTheme';
import { useScripture } from './ScriptureScope';

function useLinksIn(texts: string[]) {
  const { scripture, open } = useScripture();
  return scripture.passageLinks.questions
    .filter(({ text }) => texts.includes(text))
    .flatMap(({ text, links }) =>
      links.map((link) => ({
        ...link,
        words: text.slice(link.from, link.to),
        open: () => open?.(link.osis),
      })),
    );
}

/** A browser gives the keyboard only to links that have an address. */
const byKeyboard = (open: () => void) =>
  Platform.OS === 'web' && {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      if (event.key !== 'Enter') return;
      // The same stroke would otherwise go on to press the sheet's Close button.
      event.preventDefault();
      open();
    },
  };

/** A question's wording, to go inside a `Text`, with its references as links. */
export function LinkedText({ text }: { text: string }) {
  const { accent } = useColors();
  const links = useLinksIn([text]);
  return (
    <>
      {links.map(({ from, words, open }, index) => (
        <Fragment key={from}>
          {text.slice(links[index - 1]?.to, from)}
          <NativeText
            role="link"
            style={{ color: accent, textDecorationLine: 'underline' }}
            onPress={open}
            {...byKeyboard(open)}
          >
            {words}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.to)}
    </>
  );
}

/** The references in a question's options, set apart so that looking one up doesn't choose it. */
export function OptionPassages({ options }: { options: { text: string }[] }) {
  const links = useLinksIn(options.map(({ text }) => text));
  if (links.length === 0) return null;
  return (
    <View className="-my-2 flex-row flex-wrap gap-x-5">
      {links.map(({ words, open }, index) => (
        <Button key={index} label={words} icon={BookOpen} look="plain" compact onPress={open} />
      ))}
    </View>
  );
}
