import { biblesApi } from '@pathlamp/domain/bibles';
import { chooseBible, listBibles } from '../services/bibles/bibles';
import { previewPassages } from '../services/bibles/lessonPassages';
import { getPassages } from '../services/bibles/passages';
import { route } from './route';

export const bibleRoutes = [
  route(biblesApi.passages, getPassages),
  route(biblesApi.list, listBibles),
  route(biblesApi.choose, chooseBible),
  route(biblesApi.preview, previewPassages),
];
