import { noticesApi } from '@pathlamp/domain/notices';
import { postNotice, removeNotice } from '../services/notices/notices';
import { route } from './route';

export const noticeRoutes = [route(noticesApi.post, postNotice), route(noticesApi.remove, removeNotice)];
