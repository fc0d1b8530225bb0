import { moderationApi } from '@pathlamp/domain/moderation';
import { reportCourse, reportName } from '../services/moderation/abuseReports';
import { blockAuthor, listBlockedAuthors, unblockAuthor } from '../services/moderation/blockedAuthors';
import { route } from './route';

export const moderationRoutes = [
  route(moderationApi.reportCourse, reportCourse),
  route(moderationApi.reportName, reportName),
  route(moderationApi.blocks, listBlockedAuthors),
  route(moderationApi.block, blockAuthor),
  route(moderationApi.unblock, unblockAuthor),
];
