import { message } from '@pathlamp/locales/message';
import { type Assignment, assignmentFields } from './assignments';
import { endpoint, type Page, replies } from './endpoint';
import { id, line, listOf, version } from './fields';
import { churchScope, peopleSearch, type Person } from './groups';
import * as z from './zod';

export const MAX_PATHWAYS = 100;
export const MAX_STEPS = 50;

export interface Step {
  /** The course's id, or the real-life step's. Either is the same on every pathway that holds it. */
  id: string;
  /** Null for a real-life step. */
  courseId: string | null;
  title: string;
  lessonCount: number | null;
}

export interface Pathway extends Assignment {
  id: string;
  churchId: string;
  title: string;
  version: number;
  /** A step whose course isn't published is skipped by everyone. */
  steps: (Step & { published: boolean })[];
}

export interface PathwayOverview extends Pathway {
  /** `standing` counts the people for whom this is the first step not yet done, and `ticked` those who have done a real-life step. */
  steps: (Step & { published: boolean; standing: number; ticked: number | null })[];
  finished: number;
}

export interface PersonOnPathway extends Person {
  /** In the step's course, once they have started it. */
  percent: number | null;
  /** When and by whom the real-life step was ticked. */
  markedAt: string | null;
  markedBy: string | null;
}

/** A pathway as one learner has walked it. */
export interface MyPathway extends Pick<Pathway, 'id' | 'title' | 'dueOn'> {
  optional: boolean;
  steps: (Step & { done: boolean })[];
}

export function nextStep({ steps }: MyPathway) {
  return steps.find((step) => !step.done);
}

export function withCourseDone(pathway: MyPathway, courseId: string): MyPathway {
  const steps = pathway.steps.map((step) => (step.courseId === courseId ? { ...step, done: true } : step));
  return { ...pathway, steps };
}

/** Real-life steps whose names share this key are one step, with one tick for each person. */
export function stepKey(title: string) {
  return title.toLowerCase().replaceAll('’', "'");
}

export const stepTitle = line('stepName', { min: 1, max: 100 });

/** A course or a real-life step. With the `id` of a real-life step, a new title renames it. */
const step = z
  .object({ id: id.optional(), courseId: id.nullish(), title: stepTitle.optional() })
  .refine(({ courseId, title }) => courseId ?? title, message('pathways.errors.emptyStep'));
export type StepInput = z.output<typeof step>;

export function stepList<Item extends z.ZodType>(item: Item) {
  return listOf(item, MAX_STEPS, {
    empty: message('pathways.errors.noSteps'),
    tooMany: message('pathways.errors.tooManySteps', { max: MAX_STEPS }),
  });
}

export const pathwayFields = assignmentFields.partial().extend({
  title: line('pathwayName', { min: 1, max: 100 }),
  steps: stepList(step),
});

const onePathway = z.object({ pathwayId: id });

const peopleAtStep = peopleSearch.extend({
  pathwayId: id,
  groupId: id.optional(),
  stepId: id.optional(),
  who: z.enum(['standing', 'everyone']).default('standing'),
});

export const pathwaysApi = {
  list: endpoint({
    method: 'GET',
    path: '/churches/:churchId/pathways',
    access: 'overseer',
    input: churchScope,
    reply: replies<Page<Pathway>>(),
  }),
  create: endpoint({
    method: 'POST',
    path: '/churches/:churchId/pathways',
    access: 'churchLeader',
    input: pathwayFields.extend({ churchId: id }),
    reply: replies<Pathway>(),
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/pathways/:pathwayId',
    access: 'pathwayOverseer',
    input: onePathway.extend({ groupId: id.optional() }),
    reply: replies<PathwayOverview>(),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/pathways/:pathwayId',
    access: 'pathwayEditor',
    input: pathwayFields.partial().extend({ pathwayId: id, version: version.optional() }),
    reply: replies<Pathway>(),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/pathways/:pathwayId',
    access: 'pathwayEditor',
    input: onePathway.extend({ version: z.coerce.number().pipe(version).optional() }),
    reply: replies(),
  }),
  /** Those who stand at a step or, without one, have finished. `who=everyone` lists all to whom it is open. */
  people: endpoint({
    method: 'GET',
    path: '/pathways/:pathwayId/people',
    access: 'pathwayOverseer',
    input: peopleAtStep,
    reply: replies<Page<PersonOnPathway>>(),
  }),
  peopleCsv: endpoint({
    method: 'GET',
    path: '/pathways/:pathwayId/people.csv',
    access: 'pathwayOverseer',
    input: peopleAtStep.omit({ cursor: true }),
    reply: replies(),
  }),
  tick: endpoint({
    method: 'PUT',
    path: '/pathways/:pathwayId/steps/:stepId/members/:userId',
    access: 'pathwayOverseer',
    input: onePathway.extend({ stepId: id, userId: id, done: z.boolean() }),
    reply: replies(),
    repeatable: true,
  }),
};
