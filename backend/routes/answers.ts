import { answersApi } from '@pathlamp/domain/answers';
import { listOwnAnswers, listSharedAnswers, removeAnswer, saveAnswer } from '../services/answers/answers';
import { route } from './route';

export const answerRoutes = [
  route(answersApi.save, saveAnswer),
  route(answersApi.mine, listOwnAnswers),
  route(answersApi.remove, removeAnswer),
  route(answersApi.ofMember, listSharedAnswers),
  route(answersApi.ofLesson, listSharedAnswers),
];
