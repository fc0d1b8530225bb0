import { message } from '@pathlamp/locales/message';
import { endpoint, type Page, replies } from './endpoint';
import { asStored, cursor, id, line, listOf } from './fields';
import { MAX_MARKED_AT_ONCE } from './followUps';
import * as z from './zod';

export const MAX_GROUPS = 2000;

export interface Person {
  userId: string;
  displayName: string;
}

/** How many a screen lists at once. The rest are found by searching. */
export const GROUPS_SHOWN = 30;

export interface Group {
  id: string;
  churchId: string;
  name: string;
  memberCount: number;
  leaders: Person[];
}

/** Only for church leaders, since the code opens the church too. */
export interface GroupDetail extends Group {
  inviteCode: string;
}

export const groupFields = z.object({ name: line('groupName', { min: 1, max: 80 }) });

export const peopleSearch = z.object({ query: line('search', { max: 100 }).optional(), cursor });

/** A church, or the one of its groups that a leader is looking at. */
export const churchScope = z.object({ churchId: id, groupId: id.optional() });

export const selectedPeople = listOf(id, MAX_MARKED_AT_ONCE, {
  empty: message('people.errors.nobody'),
  tooMany: message('people.errors.tooMany', { max: MAX_MARKED_AT_ONCE }),
});

const oneGroup = z.object({ groupId: id });

export const groupsApi = {
  list: endpoint({
    method: 'GET',
    path: '/churches/:churchId/groups',
    access: 'overseer',
    input: z.object({ churchId: id }),
    reply: replies<Page<Group>>(),
  }),
  create: endpoint({
    method: 'POST',
    path: '/churches/:churchId/groups',
    access: 'churchLeader',
    input: groupFields.extend({ churchId: id }),
    reply: replies<GroupDetail>(),
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/groups/:groupId',
    access: 'groupManager',
    input: oneGroup,
    reply: replies<GroupDetail>(),
  }),
  rename: endpoint({
    method: 'PATCH',
    path: '/groups/:groupId',
    access: 'groupManager',
    input: groupFields.extend({ groupId: id, replaces: z.object({ name: asStored }).optional() }),
    reply: replies<GroupDetail>(),
    repeatable: true,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/groups/:groupId',
    access: 'groupManager',
    input: oneGroup,
    reply: replies(),
  }),
  /** The church's members who aren't in the group. */
  candidates: endpoint({
    method: 'GET',
    path: '/groups/:groupId/candidates',
    access: 'groupManager',
    input: peopleSearch.extend({ groupId: id }),
    reply: replies<Page<Person>>(),
  }),
  /** `missing` are those who are no longer in the church. The rest are added. */
  addMembers: endpoint({
    method: 'POST',
    path: '/groups/:groupId/members',
    access: 'groupManager',
    input: oneGroup.extend({ userIds: selectedPeople }),
    reply: replies<{ missing: string[] }>(),
    repeatable: true,
  }),
  putMember: endpoint({
    method: 'PUT',
    path: '/groups/:groupId/members/:userId',
    access: 'groupManager',
    input: oneGroup.extend({ userId: id, leads: z.boolean() }),
    reply: replies(),
    repeatable: true,
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/groups/:groupId/members/:userId',
    access: 'groupManager',
    input: oneGroup.extend({ userId: id }),
    reply: replies(),
    repeatable: true,
  }),
};
