import { accounts } from './accounts';
import { auth } from './auth';
import { certificates } from './certificates';
import { churches } from './churches';
import { common } from './common';
import { courses } from './courses';
import { editor } from './editor';
import { groups } from './groups';
import { home } from './home';
import { leaderboard } from './leaderboard';
import { marketplace } from './marketplace';
import { offline } from './offline';
import { onboarding } from './onboarding';
import { player } from './player';
import { profile } from './profile';
import { reports } from './reports';
import { tracking } from './tracking';

export const en = {
  accounts,
  auth,
  certificates,
  churches,
  common,
  courses,
  editor,
  groups,
  home,
  leaderboard,
  marketplace,
  offline,
  onboarding,
  player,
  profile,
  reports,
  tracking,
};
