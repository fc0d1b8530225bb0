// What a learner may open after Home. A browser fetches it once Home shows, and keeps it for use offline.
export { AccountScreen } from '@/components/accounts/AccountScreen';
export { DeleteAccountScreen } from '@/components/accounts/DeleteAccountScreen';
export { EmailScreen } from '@/components/accounts/EmailScreen';
export { PasswordScreen } from '@/components/accounts/PasswordScreen';
export { NotesScreen } from '@/components/answers/NotesScreen';
export { CertificateCheckScreen } from '@/components/certificates/CertificateCheckScreen';
export { CelebrationScreen } from '@/components/courses/CelebrationScreen';
export { CourseScreen } from '@/components/courses/CourseScreen';
export { LeaderboardScreen } from '@/components/leaderboard/LeaderboardScreen';
export { TermsScreen } from '@/components/legal/LegalScreens';
export { PrivacyScreen } from '@/components/legal/LegalScreens';
export { MarketplaceScreen } from '@/components/marketplace/MarketplaceScreen';
export { BlockedScreen } from '@/components/moderation/BlockedScreen';
export { DownloadsScreen } from '@/components/offline/DownloadsScreen';
export { PathwayScreen } from '@/components/pathways/PathwayScreen';
export { PlayerScreen } from '@/components/player/PlayerScreen';
export { ProfileScreen } from '@/components/profile/ProfileScreen';
