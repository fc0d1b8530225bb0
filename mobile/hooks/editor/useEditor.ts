import { type CourseDetail, coursesApi } from '@pathlamp/domain/courses';
import { editorApi } from '@pathlamp/domain/editor';
import type { InputOf } from '@pathlamp/domain/endpoint';
import { type Lesson, lessonsApi, type LessonWithPassages } from '@pathlamp/domain/lessons';
import { mediaApi } from '@pathlamp/domain/media';
import { NO_PROGRESS } from '@pathlamp/domain/progress';
import { useMutation } from '@tanstack/react-query';
import { usePages, useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { keyOf, type Reads, refresh } from '@/services/client/queries';
import { readsShowing } from '@/services/client/readsShowing';
import { afterEarlier, draftNames, type DraftSaving, useForgetDrafts } from './useDrafts';

export const useEditableCourses = (filter: InputOf<typeof editorApi.courses>) =>
  usePages(editorApi.courses, filter);

export const useStorageUse = () => useRead(mediaApi.storage, {});

export const useLessonImpact = (lessonId: string) =>
  useRead(editorApi.lessonImpact, { lessonId }, { staleTime: 0 });

export function useLessonToEdit(lessonId: string) {
  return useRead(lessonsApi.get, { lessonId }, { staleTime: 0 });
}

/** Shows an edit at once. */
function useApplyEdit() {
  const { queryClient } = useClient();
  const keyFor = (courseId: string) => keyOf(coursesApi.get, { courseId });
  return {
    show: (courseId: string, change: (course: CourseDetail) => Partial<CourseDetail>) => {
      void queryClient.cancelQueries({ queryKey: keyFor(courseId) });
      queryClient.setQueryData(keyFor(courseId), (course) => course && { ...course, ...change(course) });
    },
    outdate: (reads: Reads[]) => void refresh(queryClient, reads),
  };
}

export function useCreateCourse(draft: DraftSaving) {
  return useWrite(coursesApi.create, {
    refreshes: readsShowing.courseLists,
    draftId: draft.id,
    amend: ({ id, version }, input, send) => send(coursesApi.update, { ...input, courseId: id, version }),
    onSuccess: draft.markSaved,
  });
}

export function useUpdateCourse(draft: DraftSaving) {
  const { show, outdate } = useApplyEdit();
  return useWrite(coursesApi.update, {
    draftId: draft.id,
    amend: (earlier, input, send) => send(coursesApi.update, afterEarlier(earlier, input)),
    onSuccess(course) {
      draft.markSaved();
      show(course.id, () => course);
      outdate(readsShowing.course(course.id));
    },
  });
}

export function useRemoveCourse(courseId: string) {
  const forgetDrafts = useForgetDrafts(draftNames.course(courseId));
  return useWrite(coursesApi.remove, {
    refreshes: readsShowing.course(courseId),
    refetchType: 'none',
    async onSuccess({ learnerCount }) {
      if (learnerCount === 0) await forgetDrafts();
    },
  });
}

export function useSaveLesson(courseId: string, draft: DraftSaving) {
  const { queryClient } = useClient();
  const { show } = useApplyEdit();

  function onSuccess(lesson: LessonWithPassages) {
    const { bodyHtml, textLength, questions, leaderNotes, bible, passages, passageLinks, ...outline } =
      lesson;
    draft.markSaved();
    queryClient.setQueryData(keyOf(lessonsApi.get, { lessonId: lesson.id }), lesson);
    show(lesson.courseId, ({ lessons }) => ({
      lessons: lessons.some(({ id }) => id === lesson.id)
        ? lessons.map((listed) => (listed.id === lesson.id ? { ...listed, ...outline } : listed))
        : [...lessons, { ...NO_PROGRESS, plannedOn: null, ...outline }],
    }));
  }

  const saving = {
    refreshes: readsShowing.lessons(courseId),
    draftId: draft.id,
    onSuccess,
    onRefused: draft.markRefused,
  };
  return {
    create: useWrite(lessonsApi.create, {
      ...saving,
      amend: ({ id, version }, input, send) => send(lessonsApi.update, { ...input, lessonId: id, version }),
    }),
    update: useWrite(lessonsApi.update, {
      ...saving,
      amend: (earlier, input, send) => send(lessonsApi.update, afterEarlier(earlier, input)),
    }),
  };
}

export function useRemoveLesson({ id, courseId }: Pick<Lesson, 'id' | 'courseId'>, onRemoved: () => void) {
  const { show } = useApplyEdit();
  const forgetDrafts = useForgetDrafts(draftNames.lesson(courseId, id));
  return useWrite(lessonsApi.remove, {
    refreshes: readsShowing.lessons(courseId),
    async onSuccess() {
      onRemoved();
      show(courseId, ({ lessons }) => ({ lessons: lessons.filter((lesson) => lesson.id !== id) }));
      await forgetDrafts();
    },
  });
}

/** Moves show at once and are sent one after another. A refused one is undone. */
export function useMoveLesson({ id: courseId, lessons }: CourseDetail, onError: (error: unknown) => void) {
  const client = useClient();
  const { show, outdate } = useApplyEdit();
  const mutationKey = [lessonsApi.reorder.path];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: courseId },
    mutationFn: ({ order, replaces }: { order: typeof lessons; replaces: string[] }) =>
      client.call(lessonsApi.reorder, { courseId, replaces, lessonIds: order.map(({ id }) => id) }),
    onMutate({ order }) {
      show(courseId, () => ({ lessons: order.map((lesson, index) => ({ ...lesson, position: index + 1 })) }));
      return { lessons };
    },
    onError(error, _order, before) {
      show(courseId, () => ({ ...before }));
      onError(error);
    },
    onSettled() {
      if (client.queryClient.isMutating({ mutationKey }) === 1) outdate(readsShowing.lessons(courseId));
    },
  });

  return (from: number, to: number) => {
    const order = [...lessons];
    order.splice(to, 0, ...order.splice(from, 1));
    mutate({ order, replaces: lessons.map(({ id }) => id) });
  };
}
