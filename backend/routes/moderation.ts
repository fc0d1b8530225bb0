import { moderationApi } from '@pathlamp/domain/moderation';
import { blockAuthor, listBlocks, unblockAuthor } from '../services/blocks';
import { reportCourse, reportName } from '../services/moderation';
import { route } from './route';

export const moderationRoutes = [
  route(moderationApi.reportCourse, reportCourse),
  route(moderationApi.reportName, reportName),
  route(moderationApi.blocks, listBlocks),
  route(moderationApi.block, blockAuthor),
  route(moderationApi.unblock, unblockAuthor),
];
