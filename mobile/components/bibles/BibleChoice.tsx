import { Chips } from '@/components/ui/Chips';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useBibles } from '@/hooks/bibles/useBibles';
import { useChooseBible } from '@/hooks/bibles/usePassages';
import { useT } from '@/lib/i18n';

/** Draws nothing unless there are Bibles to choose between. */
export function BibleChoice() {
  const t = useT();
  const { data } = useBibles();
  const choose = useChooseBible();
  if (!data || data.items.length < 2) return null;
  return (
    <>
      <Text variant="label" tone="soft">
        {t('bibles.title')}
      </Text>
      <Chips
        label={t('bibles.title')}
        options={[
          { value: null, label: t('bibles.byCourse') },
          ...data.items.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={choose.isPending ? choose.variables.bibleId : data.chosenId}
        onChange={(bibleId) => choose.isPending || choose.mutate({ bibleId })}
      />
      <ErrorNotice error={choose.error} />
    </>
  );
}
