import type { AccountDetails } from '@pathlamp/domain/accounts';
import type { Session } from '../../context';
import type { Database } from '../../platform/database';

export function selectSignInMethods(db: Database, { userId, tokenDigest }: Session, now: Date) {
  return db.one<Omit<AccountDetails, 'soleAdminOf'>>(
    `SELECT EXISTS (SELECT FROM users WHERE id = $1 AND password_hash IS NOT NULL) AS "hasPassword",
            ARRAY(SELECT DISTINCT provider FROM identities WHERE user_id = $1 ORDER BY provider DESC) AS providers,
            (SELECT count(*) FROM sessions WHERE user_id = $1 AND token_digest <> $2 AND expires_at > $3)
              AS "otherDevices",
            (SELECT email FROM email_confirmations WHERE user_id = $1 AND expires_at > $3) AS "codeSentTo"`,
    [userId, tokenDigest, now],
  );
}
