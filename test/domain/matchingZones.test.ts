import { expect, test } from 'vitest';
import { matchingZones } from '@/components/timeZones/matchingZones';

const ZONES = ['La_Paz', 'Los_Angeles', 'Mexico_City', 'New_York', 'Denver'].map((city) => `America/${city}`);

test.each([
  ['new y', ['America/New_York']],
  ['Nueva York', ['America/New_York']],
  ['Ciudad de México', ['America/Mexico_City']],
  [' Los  Ángeles ', ['America/Los_Angeles']],
  ['la paz', ['America/La_Paz']],
  ['El Dorado', []],
])('“%s” finds the zones %j', (search, found) => {
  expect(matchingZones(ZONES, search)).toEqual(found);
});
