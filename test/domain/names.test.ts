import { expect, test } from 'vitest';
import { familiarName, initialsOf } from '../../mobile/lib/names';

test.each([
  ['Ruth Adeyemi', 'Ruth', 'RA'],
  ['Mrs Edith Clark', 'Mrs Edith Clark', 'EC'],
  ['Rev. Dr Okoro', 'Rev. Dr Okoro', 'O'],
  ['C.S. Lewis', 'C.S. Lewis', 'CL'],
  ['🙏 émile (Paris) 🇫🇷', 'émile', 'ÉP'],
  ['Sam Bishop', 'Sam', 'SB'],
  ['王芳', '王芳', '王'],
  ['🙏', '🙏', ''],
])('%s is greeted as %s, with the initials "%s"', (name, familiar, initials) => {
  expect([familiarName(name), initialsOf(name)]).toEqual([familiar, initials]);
});
