import { unsubscribeUrl } from '../../../backend/services/reminders/unsubscribing';
import { EVERYONE, SIGNED_IN } from './stage';

const link = ({ world, member }) => [
  unsubscribeUrl({ settings: world.environment }, 'learning', member.id).split('/api')[1],
];

export default {
  'GET /me/mail': [SIGNED_IN, () => ['/me/mail']],
  'PATCH /me/mail': [
    SIGNED_IN,
    () => ['/me/mail', { away: false, reminder: { days: [1, 4], time: '07:30' } }],
  ],
  'GET /unsubscribe/:token': [EVERYONE, link],
  'POST /unsubscribe/:token': [EVERYONE, link],
};
