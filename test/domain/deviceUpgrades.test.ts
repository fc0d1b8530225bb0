import { expect, test } from 'vitest';
import { upgradeCachedRead } from '@/services/device/upgrades';

test.each([
  ['1.0.0’s No stands', { showsNameGlobally: false }, [false, true]],
  ['1.0.0’s Yes becomes “not asked”', { showsNameGlobally: true }, [false, false]],
  ['a real Yes stays', { showsNameGlobally: true, answeredAboutName: true }, [true, true]],
  ['“not asked” stays', { showsNameGlobally: false, answeredAboutName: false }, [false, false]],
])('in a device’s copy of the account, %s', (_name, user, [showsNameGlobally, answeredAboutName]) => {
  const stored = {
    queryKey: ['/me', {}],
    data: { user: { id: 'ruth', ...user }, memberships: [] },
    updatedAt: 0,
    essential: true,
  };
  expect(upgradeCachedRead(stored).data).toMatchObject({
    user: { id: 'ruth', showsNameGlobally, answeredAboutName },
  });
});
