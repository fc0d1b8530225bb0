import { askFields, MAX_ASKS_A_LESSON, type MyLeaders } from '@pathlamp/domain/asks';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SheetActions } from '@/components/ui/SheetActions';
import { TapGuard } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useMe } from '@/hooks/accounts/useMe';
import { useAskLeaders, useOwnAsks, useRefusedAsks } from '@/hooks/asks/useAsks';
import { useMyLeaders } from '@/hooks/asks/useMyLeaders';
import { useUnsentWords } from '@/hooks/asks/useUnsentWords';
import { formatList, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { AskOutcome } from './AskOutcome';
import { readersOf } from './readers';

interface AskProps {
  lesson: { id: string; title: string };
}

function NewAsk({ lesson, leaders, onSent }: AskProps & { leaders: MyLeaders; onSent: () => void }) {
  const t = useT();
  const words = useUnsentWords(lesson.id, askFields.shape.text);
  const askLeaders = useAskLeaders(lesson);
  const [leavesOut, setLeavesOut] = useState(false);
  const { groupLeaders, churchLeaderCount } = leaders;
  const readerIds = leavesOut ? [] : groupLeaders.map(({ userId }) => userId);
  const namesOf = (people: typeof groupLeaders) => formatList(people.map(({ displayName }) => displayName));
  const unavoidable = groupLeaders.filter(({ leadsChurch }) => leadsChurch);

  async function send() {
    const text = words.check();
    if (!text || !(await askLeaders(text, readerIds))) return;
    words.clear();
    onSent();
  }

  if (churchLeaderCount + groupLeaders.length === 0)
    return <Text tone="soft">{t('asks.errors.nobody')}</Text>;
  return (
    <>
      <TextField {...words.field} label={t('asks.yourQuestion')} multiline />
      <RowGroup className="border border-line">
        <Row
          title={t('asks.readers')}
          detail={t('asks.readersAre', { names: readersOf(leaders, readerIds) })}
        />
        {groupLeaders.length > 0 && churchLeaderCount > 0 && (
          <ToggleRow
            title={t('asks.leaveOut')}
            detail={
              unavoidable.length > 0
                ? t('asks.stillReads', { names: namesOf(unavoidable), count: unavoidable.length })
                : namesOf(groupLeaders)
            }
            value={leavesOut}
            onChange={setLeavesOut}
          />
        )}
      </RowGroup>
      <Notice tone="idle" icon={TriangleAlert} message={t('asks.notForEmergencies')} />
      <SheetActions>
        <Button label={t('asks.send')} icon={Send} onPress={send} />
      </SheetActions>
    </>
  );
}

/** What the learner has asked in a lesson with the replies, and the way to ask. */
export function AskMyLeader({ lesson, churchId }: AskProps & { churchId: string }) {
  const t = useT();
  const [asks, refused] = [useOwnAsks(lesson.id), useRefusedAsks(lesson.id)];
  const leaders = useMyLeaders(churchId);
  const { emailVerified } = useMe().user;
  const [writing, setWriting] = useState(asks.length + refused.length === 0);
  if (writing) {
    return (
      <Loaded query={leaders} skeletonCards={1} offlineMessage={t('asks.readersUnknown')}>
        {(known) => <NewAsk lesson={lesson} leaders={known} onSent={() => setWriting(false)} />}
      </Loaded>
    );
  }
  return (
    <>
      {asks.map((ask) => (
        <View key={ask.id} className="gap-2 rounded-card border border-line p-4">
          {ask.askedAt ? (
            <Text variant="meta">{t('asks.youAsked', { day: shortDay(ask.askedAt) })}</Text>
          ) : null}
          <Text selectable>{ask.text}</Text>
          <AskOutcome ask={ask} />
        </View>
      ))}
      {refused.map(({ key, text, refusal }) => (
        <View key={key} className="gap-2 rounded-card border border-line p-4">
          <Text selectable>{text}</Text>
          <Notice tone="danger" title={t('asks.notSent')} message={refusal} />
        </View>
      ))}
      {asks.some(({ closedAt }) => !closedAt) && (
        <Text variant="meta">{t(emailVerified ? 'asks.willMail' : 'asks.wontMail')}</Text>
      )}
      {asks.length < MAX_ASKS_A_LESSON && (
        <SheetActions>
          <Button label={t('asks.another')} look="secondary" onPress={() => setWriting(true)} />
          <TapGuard />
        </SheetActions>
      )}
    </>
  );
}
