import type { Person } from '@pathlamp/domain/groups';
import type { TestSummary } from '@pathlamp/domain/questions';
import { neededToPass, scoreOf } from '@pathlamp/domain/questions/marking';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type useChurchTests, useEnterPaperResult } from '@/hooks/questions/useMemberWork';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

function ScoreForm({ person, test, onSaved }: { person: Person; test: TestSummary; onSaved: () => void }) {
  const t = useT();
  const enter = useEnterPaperResult();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const { lessonId, total, passMark } = test;
  const right = Number(typed);
  const valid = /^\d+$/.test(typed.trim()) && right <= total;
  const { passed } = scoreOf(right, total, passMark);

  function onSuccess({ completed }: { completed: boolean }) {
    toast(t(passed && !completed ? 'questions.paper.savedUnwatched' : 'questions.paper.saved'));
    onSaved();
  }

  function save() {
    setTried(true);
    const utcOffsetMin = -new Date().getTimezoneOffset();
    if (valid)
      enter.mutate(
        { lessonId, memberId: person.userId, right, total, passMark, utcOffsetMin },
        { onSuccess },
      );
  }

  return (
    <>
      <Text tone="soft">{dotted(person.displayName, test.lessonTitle, test.courseTitle)}</Text>
      <TextField
        label={t('questions.paper.right', { total })}
        hint={t('questions.editor.needs', { total, needed: neededToPass(passMark, total) })}
        error={!valid && (tried || typed) ? t('questions.errors.tooManyRight', { total }) : undefined}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
      />
      {valid && (
        <Notice
          tone={passed ? 'done' : 'idle'}
          message={t(passed ? 'questions.paper.passes' : 'questions.paper.fails', {
            name: person.displayName,
          })}
        />
      )}
      <SheetActions error={enter.error}>
        <Button label={t('questions.paper.save')} busy={enter.isPending} onPress={save} />
      </SheetActions>
    </>
  );
}

/** For someone with no account, who took a test on paper. */
export function PaperResultButton({
  person,
  tests,
}: {
  person: Person;
  tests: ReturnType<typeof useChurchTests>;
}) {
  const t = useT();
  const [entry, setEntry] = useState<{ test?: TestSummary }>();
  const listed = tests.data ?? [];

  function close() {
    setEntry(undefined);
    void tests.refetch();
  }

  return (
    <>
      <Button
        label={t('questions.paper.enter')}
        icon={ClipboardPen}
        look="secondary"
        onPress={() => setEntry({ test: listed.length === 1 ? listed[0] : undefined })}
      />
      <Sheet
        open={entry !== undefined}
        title={t(entry?.test ? 'questions.paper.title' : 'questions.paper.which')}
        onClose={close}
      >
        {entry?.test ? (
          <ScoreForm person={person} test={entry.test} onSaved={close} />
        ) : (
          <>
            <RowGroup className="border border-line">
              {listed.map((test) => (
                <Row
                  key={test.lessonId}
                  title={test.lessonTitle}
                  detail={test.courseTitle}
                  onPress={() => setEntry({ test })}
                />
              ))}
            </RowGroup>
            <ShowMore query={tests} />
          </>
        )}
      </Sheet>
    </>
  );
}
