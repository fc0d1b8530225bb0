import { questionsApi } from '@pathlamp/domain/questions';
import { listTestResults, listTests, markAttempt } from '../services/questions/attempts';
import { getLessonInsight } from '../services/questions/insight';
import { enterPaperResult } from '../services/questions/paperResults';
import { getLessonWork, saveWorksheet } from '../services/questions/work';
import { earlyRoute, route } from './route';

export const questionRoutes = [
  route(questionsApi.attempt, markAttempt),
  route(questionsApi.work, getLessonWork),
  route(questionsApi.saveWorksheet, saveWorksheet),
  route(questionsApi.enterPaperResult, enterPaperResult),
  route(questionsApi.tests, listTests),
  route(questionsApi.memberResults, listTestResults),
  earlyRoute(questionsApi.insight, getLessonInsight),
];
