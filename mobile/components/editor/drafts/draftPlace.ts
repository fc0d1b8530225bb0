import { router } from 'expo-router';
import { BRANCH_MARK } from '@/services/editor/draftWriter';

interface DraftPlace {
  kind: 'course' | 'lesson' | 'pathway' | 'notice';
  pathname: string;
  churchId?: string;
  courseId?: string;
  groupId?: string;
}

/** Reads a name that `draftNames` made: what the draft is of, and which screen edits it. */
export function placeOf(name: string): DraftPlace {
  const [first = '', second, groupId] = (name.split(BRANCH_MARK)[0] ?? '').split('/');
  if (first === 'new-course')
    return { kind: 'course', pathname: '/editor/new', churchId: second === 'own' ? undefined : second };
  if (first === 'new-pathway') return { kind: 'pathway', pathname: '/pathways/new', churchId: second };
  if (first === 'pathway') return { kind: 'pathway', pathname: `/pathways/${second}/edit` };
  if (first === 'notice') return { kind: 'notice', pathname: '/notice', churchId: second, groupId };
  if (!second) return { kind: 'course', pathname: `/editor/${first}`, courseId: first };
  return { kind: 'lesson', pathname: `/editor/${first}/lesson/${second}`, courseId: first };
}

export function openDraft(name: string) {
  const { pathname, churchId, groupId } = placeOf(name);
  router.navigate({ pathname, params: { churchId, groupId, branch: name.split(BRANCH_MARK)[1] } });
}
