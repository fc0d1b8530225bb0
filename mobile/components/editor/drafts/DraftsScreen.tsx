import CircleCheck from 'lucide-react-native/icons/circle-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useDrafts } from '@/hooks/editor/useDrafts';
import { useT } from '@/lib/i18n';
import { placeOf } from './draftPlace';
import { DraftSheet, wordsOf } from './DraftSheet';

/** Needs no server, so a draft can be read even when its own editor won't open. */
export function DraftsScreen() {
  const t = useT();
  const drafts = useDrafts();
  const [chosenName, choose] = useState<string>();
  const chosen = drafts.data?.find(({ name }) => name === chosenName);

  return (
    <Screen title={t('editor.drafts.title')} parent="/profile">
      <Loaded query={drafts}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon={CircleCheck}
              title={t('editor.drafts.none')}
              message={t('editor.drafts.noneHelp')}
            />
          ) : (
            <RowGroup>
              {all.map(({ name, draft }) => (
                <Row
                  key={name}
                  icon={PencilLine}
                  tone="gold-ink"
                  title={wordsOf(draft).title || t('editor.drafts.untitled')}
                  detail={t(`editor.drafts.kinds.${placeOf(name).kind}`)}
                  onPress={() => choose(name)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {chosen && <DraftSheet {...chosen} onChanged={drafts.refetch} onClose={() => choose(undefined)} />}
    </Screen>
  );
}
