import type { Season } from './conditions';
import type { Units } from './units';

// ISO 3166-1 codes of regions whose population lives mostly south of the equator.
const SOUTHERN_REGIONS = (
  'AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK GS ID IO KE KM LS MG MU MW MZ NA NC NF ' +
  'NR NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW'
).split(' ');
const US_REGIONS = ['US', 'AS', 'GU', 'MP', 'PR', 'VI'];
const FAHRENHEIT_REGIONS = [...US_REGIONS, 'BS', 'BZ', 'FM', 'KY', 'LR', 'MH', 'PW'];
const MPH_REGIONS = [...FAHRENHEIT_REGIONS, 'GB', 'GG', 'IM', 'JE'];
const METRES_PER_SECOND_REGIONS = 'JP KR NO SE DK FI IS EE LV LT RU'.split(' ');

/** Returns the meteorological season of `date` in the hemisphere of `regionCode`. */
export function getDefaultSeason(date: Date, regionCode: string): Season {
  const monthOffset = SOUTHERN_REGIONS.includes(regionCode) ? 6 : 0;
  const month = ((date.getMonth() + monthOffset) % 12) + 1;
  if (month === 12 || month <= 2) return 'winter';
  if (month <= 5) return 'spring';
  return month <= 8 ? 'summer' : 'autumn';
}

export function getDefaultUnits(regionCode: string): Units {
  const tempUnit = FAHRENHEIT_REGIONS.includes(regionCode) ? 'F' : 'C';
  if (MPH_REGIONS.includes(regionCode)) return { tempUnit, windUnit: 'mph' };
  return { tempUnit, windUnit: METRES_PER_SECOND_REGIONS.includes(regionCode) ? 'ms' : 'kmh' };
}
