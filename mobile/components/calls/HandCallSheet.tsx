import type { CallTaker } from '@pathlamp/domain/calls';
import type { Member } from '@pathlamp/domain/tracking';
import { useState } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useCallTakers, useHandCalls } from '@/hooks/calls/useCalls';
import { useBatch } from '@/hooks/client/useBatch';
import { useClient } from '@/hooks/client/useServices';
import { useT } from '@/lib/i18n';
import { toldApart } from '@/lib/names';
import { toast } from '@/lib/toast';
import { isRefusal } from '@/services/api/errors';

interface HandCallSheetProps {
  churchId: string;
  members: Member[];
  onClose: () => void;
  onDone?: () => void;
}

/** Asks a leader to call one member, or several. */
export function HandCallSheet({ churchId, members, onClose, onDone }: HandCallSheetProps) {
  const t = useT();
  const { userId } = useClient();
  const [hand, withdraw] = [useHandCalls(), useHandCalls()];
  const [refusedRead, setRefusedRead] = useState<unknown>();
  const others = members.filter((member) => member.userId !== userId);
  const { people, memberIds, names, error } = useBatch(others, hand.error ?? withdraw.error ?? refusedRead);
  const takers = useCallTakers(churchId, memberIds);
  if (isRefusal(takers.error, 404) && takers.error !== refusedRead) setRefusedRead(takers.error);

  const [chosenId, choose] = useState<string>();
  const [first] = takers.data?.items ?? [];
  if (!chosenId && first?.inTheirGroup && first.userId !== userId) choose(first.userId);
  const chosen = takers.data?.items.find((taker) => taker.userId === chosenId);

  function roleOf({ inTheirGroup: some }: CallTaker) {
    if (some === 0) return t('calls.churchLeader');
    return some === people.length
      ? t('calls.groupLeader')
      : t('calls.leadsSome', { some, all: people.length });
  }

  const saying = (outcome: string) => ({
    onSuccess() {
      onClose();
      toast(outcome);
      onDone?.();
    },
  });
  const ask = ({ userId: leaderId, displayName: name, memberIds }: CallTaker) =>
    hand.mutate(
      { churchId, leaderId, memberIds },
      saying(t('calls.asked', { name, count: memberIds.length })),
    );

  return (
    <Sheet open title={t('calls.hand')} onClose={onClose}>
      <Text tone="soft" numberOfLines={2} className="-mt-4">
        {names}
      </Text>
      {people.length > 0 && (
        <Loaded query={takers} skeletonCards={1}>
          {({ items }) => (
            <RowGroup role="radiogroup" aria-label={t('calls.leaders')} className="border border-line">
              {toldApart(items).map((taker) => (
                <ChoiceRow
                  key={taker.userId}
                  leading={<Avatar name={taker.displayName} gold={taker.inTheirGroup > 0} />}
                  title={
                    taker.userId === userId ? t('calls.me', { name: taker.displayName }) : taker.displayName
                  }
                  detail={roleOf(taker)}
                  chosen={taker.userId === chosenId}
                  onPress={() => choose(taker.userId)}
                />
              ))}
            </RowGroup>
          )}
        </Loaded>
      )}
      <Text variant="meta">{t('calls.help')}</Text>
      <SheetActions error={error}>
        {chosen && chosen.memberIds.length < people.length && (
          <Text variant="meta">{t('calls.onlySome', { name: chosen.displayName })}</Text>
        )}
        <Button
          label={t('calls.ask', { count: chosen?.memberIds.length ?? 1 })}
          disabled={!chosen}
          busy={hand.isPending}
          onPress={() => chosen && ask(chosen)}
        />
        {people.some(({ call }) => call) && (
          <Button
            label={t('calls.withdraw')}
            look="plain"
            busy={withdraw.isPending}
            onPress={() =>
              withdraw.mutate({ churchId, memberIds, leaderId: null }, saying(t('calls.withdrawn')))
            }
          />
        )}
      </SheetActions>
    </Sheet>
  );
}
