import { displayName } from '@pathlamp/domain/accounts/user';
import { expect, test } from 'vitest';
import { initialsOf } from '../../mobile/lib/names';

test.each([
  ['Ruth Adeyemi', 'RA'],
  ['Mrs Edith Clark', 'EC'],
  ['Rev. Dr Okoro', 'O'],
  ['Hna. Inés Ortiz', 'IO'],
  ['C.S. Lewis', 'CL'],
  ['🙏 émile (Paris) 🇫🇷', 'ÉP'],
  ['Sam Bishop', 'SB'],
  ['王芳', '王'],
  ['عبد الرحمن', 'ع'],
  ['🙏', ''],
])('%s is a name, with the initials "%s"', (name, initials) => {
  expect([displayName.parse(name), initialsOf(name)]).toEqual([name, initials]);
});

test.each([
  '\u3164',
  '\u2800\u2800',
  '\u200D \u200C',
  '\u200E\u061C',
  '\uFE0F',
  '\u115F\u1160\uFFA0',
  '\u{E0041}',
  '\u0301',
])('the invisible name %j is refused', (name) =>
  expect(displayName.safeParse(name).error.issues[0].message).toContain('yourName.required'),
);
