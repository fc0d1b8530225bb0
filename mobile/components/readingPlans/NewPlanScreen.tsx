import { readingPlansApi } from '@pathlamp/domain/readingPlans';
import { translate } from '@pathlamp/locales/message';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { courseListAddress } from '@/components/editor/addresses';
import { LanguageField } from '@/components/editor/LanguageField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LeaveQuestion } from '@/components/ui/LeaveQuestion';
import { Loaded } from '@/components/ui/Loaded';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TextField } from '@/components/ui/TextField';
import { useBibles } from '@/hooks/bibles/useBibles';
import { useCreatePlan, usePlanBooks, usePlanPreview } from '@/hooks/readingPlans/useReadingPlans';
import { i18n, useT } from '@/lib/i18n';
import { BookPicker } from './BookPicker';
import { suggestTitle } from './bookSets';
import { PlanSummary } from './PlanSummary';

const WAYS = ['fromBooks', 'fromList'] as const;
/** More books than the New Testament has are offered as a year. */
const MONTH_OF_BOOKS = 27;

function usePlanForm() {
  const t = useT();
  const [typed, setTyped] = useState({
    way: 'fromBooks' as (typeof WAYS)[number],
    language: i18n.language,
    books: [] as string[],
    list: '',
    // These two follow the books until someone types in them.
    days: undefined as string | undefined,
    title: undefined as string | undefined,
  });
  const { way, language, list } = typed;
  const offered = usePlanBooks(language);
  const known = offered.data?.items ?? [];
  const books = known.map(({ osis }) => osis).filter((osis) => typed.books.includes(osis));
  const days = typed.days ?? (books.length > MONTH_OF_BOOKS ? '365' : '30');
  const fromBooks = way === 'fromBooks';
  return {
    ...typed,
    offered,
    books,
    days,
    fromBooks,
    title:
      typed.title ?? (fromBooks ? suggestTitle(known, books, Number(days)) : t('readingPlans.listTitle')),
    source: fromBooks ? { language, books, days: Number(days) } : { language, list },
    isEmpty: fromBooks ? books.length === 0 : !list.trim(),
    change: (change: Partial<typeof typed>) => setTyped((before) => ({ ...before, ...change })),
  };
}

export function NewPlanScreen() {
  const t = useT();
  const churchId = useLocalSearchParams<{ churchId?: string }>().churchId || undefined;
  const { source, title, fromBooks, isEmpty, change, ...form } = usePlanForm();
  const noBible = useBibles().data?.items.length === 0;
  const { days, fault } = usePlanPreview(isEmpty ? undefined : source);
  const create = useCreatePlan();
  const [tried, setTried] = useState(false);
  const titleIssue = readingPlansApi.create.input.shape.title.safeParse(title).error?.issues[0];
  const titleFault = titleIssue && !isEmpty ? translate(t, titleIssue.message) : undefined;
  const obstacle = isEmpty ? t('readingPlans.errors.nothingChosen') : (fault ?? titleFault);

  // Only once the question about leaving has been lifted.
  const createdId = create.data?.id;
  useEffect(() => {
    if (createdId) router.replace(`/editor/${createdId}`);
  }, [createdId]);

  function submit() {
    setTried(Boolean(obstacle));
    if (!obstacle) create.mutate({ ...source, title, churchId });
  }

  const footer = (
    <>
      {tried && obstacle ? <Notice tone="danger" message={obstacle} /> : <PlanSummary days={days} />}
      <ErrorNotice error={!obstacle && create.error} />
      <Button label={t('readingPlans.create')} busy={create.isPending || create.isSuccess} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('readingPlans.title')} parent={courseListAddress(churchId)} footer={footer}>
      <View className="gap-4">
        <OfflineNotice message={t('readingPlans.offline')} />
        {noBible && <Notice message={t('readingPlans.noBible')} />}
        <Segments
          on="page"
          label={t('readingPlans.source')}
          options={WAYS.map((value) => ({ value, label: t(`readingPlans.${value}`) }))}
          value={form.way}
          onChange={(way) => change({ way })}
        />
        <Card className="gap-4 p-4">
          {fromBooks ? (
            <TextField
              key="days"
              label={t('readingPlans.days')}
              inputMode="numeric"
              selectTextOnFocus
              value={form.days}
              error={fault}
              onChangeText={(text) => change({ days: text })}
            />
          ) : (
            <TextField
              key="list"
              label={t('readingPlans.list')}
              placeholder={t('readingPlans.listExample')}
              multiline
              scrollEnabled
              autoCorrect={false}
              className="h-56"
              value={form.list}
              error={fault}
              onChangeText={(list) => change({ list })}
            />
          )}
        </Card>
        {fromBooks && (
          <Loaded query={form.offered} skeletonCards={2}>
            {({ items }) => (
              <BookPicker books={items} chosen={form.books} onChange={(books) => change({ books })} />
            )}
          </Loaded>
        )}
        <Card className="gap-4 p-4">
          <TextField
            label={t('editor.title')}
            value={title}
            error={tried ? titleFault : undefined}
            onChangeText={(text) => change({ title: text })}
          />
          <LanguageField value={form.language} onChange={(language) => change({ language })} />
        </Card>
      </View>
      <LeaveQuestion loss={form.list.trim() && !createdId ? t('readingPlans.listLoss') : undefined} />
    </Screen>
  );
}
