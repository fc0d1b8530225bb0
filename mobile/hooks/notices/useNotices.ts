import { groupWeekApi } from '@pathlamp/domain/groupWeek';
import { homeApi } from '@pathlamp/domain/home';
import { noticesApi } from '@pathlamp/domain/notices';
import { useWrite } from '../client/useRequests';
import type { DraftSaving } from '../editor/useDrafts';

const refreshes = [homeApi.get, groupWeekApi.get, groupWeekApi.mine];

export const usePostNotice = (draft?: DraftSaving) =>
  useWrite(noticesApi.post, {
    refreshes,
    draftId: draft?.id,
    amend: ({ postedAt }, { replaces, ...input }, send) =>
      send(noticesApi.post, { ...input, replaces: replaces && replaces > postedAt ? replaces : postedAt }),
    onSuccess: draft?.markSaved,
  });

export const useRemoveNotice = (onSaved: () => void) =>
  useWrite(noticesApi.remove, { refreshes, onSuccess: () => onSaved() });
