import { coversApi } from '@pathlamp/domain/covers';
import { editorApi } from '@pathlamp/domain/editor';
import { useWrite } from '@/hooks/client/useRequests';
import { readsShowing } from '@/services/client/readsShowing';

export const useDuplicateLesson = (courseId: string) =>
  useWrite(editorApi.duplicateLesson, { refreshes: readsShowing.lessons(courseId) });

export const useDuplicateCourse = () =>
  useWrite(editorApi.duplicateCourse, { refreshes: readsShowing.courseLists });

export const useMoveCourse = (courseId: string) =>
  useWrite(editorApi.moveCourse, { refreshes: readsShowing.course(courseId) });

export const useDrawnCover = () => useWrite(coversApi.take);
