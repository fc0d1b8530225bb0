import type { Logo, LogoRef } from '@pathlamp/domain/logos';
import type { PageSize } from '@/services/exports/types';

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
// As Unicode's locale data (CLDR) lists them.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Upright. */
export function paperFor(region: string | null | undefined): PageSize {
  return region && LETTER_REGIONS.includes(region) ? LETTER : A4;
}

/** What every document needs to know of the device that prints it. */
export interface Stationery {
  paper: PageSize;
  /** The server's public address. */
  origin: string;
  /** The picture of a logo, unless it can't be had. */
  readLogo: (logo: LogoRef | null | undefined) => Promise<Logo | undefined> | undefined;
}
