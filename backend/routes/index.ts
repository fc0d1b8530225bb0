import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { certificateRoutes } from './certificates';
import { churchRoutes } from './churches';
import { courseRoutes } from './courses';
import { editorRoutes } from './editor';
import { groupRoutes } from './groups';
import { healthRoutes } from './health';
import { leaderboardRoutes } from './leaderboard';
import { learningRoutes } from './learning';
import { lessonRoutes } from './lessons';
import { marketplaceRoutes } from './marketplace';
import { mediaRoutes } from './media';
import { moderationRoutes } from './moderation';
import { pathwayRoutes } from './pathways';
import { reportRoutes } from './reports';
import { trackingRoutes } from './tracking';
import { userRoutes } from './users';

export const routes = [
  ...learningRoutes,
  ...courseRoutes,
  ...lessonRoutes,
  ...mediaRoutes,
  ...marketplaceRoutes,
  ...certificateRoutes,
  ...userRoutes,
  ...churchRoutes,
  ...authRoutes,
  ...trackingRoutes,
  ...reportRoutes,
  ...editorRoutes,
  ...leaderboardRoutes,
  ...moderationRoutes,
  ...accountRoutes,
  ...groupRoutes,
  ...pathwayRoutes,
  ...healthRoutes,
];
