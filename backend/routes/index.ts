import { authRoutes } from './auth';
import { certificateRoutes } from './certificates';
import { churchRoutes } from './churches';
import { courseRoutes } from './courses';
import { healthRoutes } from './health';
import { learningRoutes } from './learning';
import { lessonRoutes } from './lessons';
import { marketplaceRoutes } from './marketplace';
import { mediaRoutes } from './media';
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
  ...healthRoutes,
];
