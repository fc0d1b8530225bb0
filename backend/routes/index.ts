import { accountRoutes } from './accounts';
import { answerRoutes } from './answers';
import { askRoutes } from './asks';
import { assignmentRoutes } from './assignments';
import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { bibleRoutes } from './bibles';
import { callRoutes } from './calls';
import { certificateRoutes } from './certificates';
import { churchRoutes } from './churches';
import { courseRoutes } from './courses';
import { coverRoutes } from './covers';
import { editorRoutes } from './editor';
import { enrollmentRoutes } from './enrollments';
import { followUpRoutes } from './followUps';
import { groupRoutes } from './groups';
import { groupWeekRoutes } from './groupWeek';
import { healthRoutes } from './health';
import { homeRoutes } from './home';
import { importRoutes } from './imports';
import { invitationRoutes } from './invitations';
import { leaderboardRoutes } from './leaderboard';
import { lessonRoutes } from './lessons';
import { logoRoutes } from './logos';
import { marketplaceRoutes } from './marketplace';
import { mediaRoutes } from './media';
import { moderationRoutes } from './moderation';
import { noticeRoutes } from './notices';
import { paceRoutes } from './pace';
import { pathwayRoutes } from './pathways';
import { peopleRoutes } from './people';
import { progressRoutes } from './progress';
import { questionRoutes } from './questions';
import { readingPlanRoutes } from './readingPlans';
import { reminderRoutes } from './reminders';
import { reportRoutes } from './reports';
import { rosterRoutes } from './roster';
import { storyRoutes } from './story';
import { timeZoneRoutes } from './timeZones';
import { trackingRoutes } from './tracking';

export const routes = [
  ...progressRoutes,
  ...homeRoutes,
  ...enrollmentRoutes,
  ...courseRoutes,
  ...lessonRoutes,
  ...trackingRoutes,
  ...bibleRoutes,
  ...answerRoutes,
  ...questionRoutes,
  ...askRoutes,
  ...mediaRoutes,
  ...marketplaceRoutes,
  ...certificateRoutes,
  ...accountRoutes,
  ...churchRoutes,
  ...logoRoutes,
  ...authRoutes,
  ...reportRoutes,
  ...editorRoutes,
  ...importRoutes,
  ...coverRoutes,
  ...leaderboardRoutes,
  ...moderationRoutes,
  ...followUpRoutes,
  ...attendanceRoutes,
  ...noticeRoutes,
  ...assignmentRoutes,
  ...groupRoutes,
  ...groupWeekRoutes,
  ...callRoutes,
  ...storyRoutes,
  ...pathwayRoutes,
  ...paceRoutes,
  ...readingPlanRoutes,
  ...reminderRoutes,
  ...timeZoneRoutes,
  ...peopleRoutes,
  ...rosterRoutes,
  ...invitationRoutes,
  ...healthRoutes,
];
