import { fold } from '@/lib/fold';

/** Zones are named in English, so a city that isn't found whole, such as Nueva York, is sought by its longer words. */
export function matchingZones(zones: string[], search: string) {
  const words = fold(search).trim().split(/\s+/);
  const withAny = (parts: string[]) =>
    zones.filter((zone) => parts.some((part) => fold(zone).includes(part)));
  const whole = withAny([words.join('_')]);
  return whole.length > 0 ? whole : withAny(words.filter((word) => word.length > 3));
}
