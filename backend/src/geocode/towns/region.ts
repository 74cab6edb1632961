import { iso31661, iso31662 } from 'iso-3166';
import memoize from 'lodash/memoize';

import { toSearchKey } from '../../common/search-key';

/** The state and country of a town. */
export interface Region {
  /** ISO 3166-2 where the state is known ("US-CO"), else ISO 3166-1 ("FR"). */
  code: string;
  /** What follows the town in a label: "CO" or "France". */
  label: string;
  /** Search keys of the state's names and codes, alone and followed by the country's. */
  stateKeys: Set<string>;
  countryKeys: Set<string>;
}

// GeoNames numbers these countries' states from 1. Its letter codes elsewhere are ISO 3166-2.
const STATE_CODES_BY_NUMBER: Record<string, string> = {
  AT: '1 2 3 4 5 6 7 8 9',
  AU: 'ACT NSW NT QLD SA TAS VIC WA',
  CA: 'AB BC MB NB NL - NS ON PE QC SK YT NT NU',
  DE: 'BW BY HB HH HE NI NW RP SL SH BB MV SN ST TH BE',
  MX: 'AGU BCN BCS CAM CHP CHH COA COL CMX DUR GUA GRO HID JAL MEX MIC MOR NAY NLE OAX PUE QUE ROO SLP SIN SON TAB TAM TLA VER YUC ZAC',
};
const COUNTRIES_LABELED_BY_STATE = new Set(['US', 'CA', 'AU']);
const OTHER_NAMES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  'DE-BY': ['Bavaria'],
  'GB-WLS': ['Wales'],
};

const ISO_STATE_NAMES = new Map(iso31662.map(({ code, name }) => [code, name]));

function toKeySet(names: (string | undefined)[]): Set<string> {
  return new Set(names.filter((name) => name !== undefined).map(toSearchKey));
}

function getCountryName(countryCode: string, language: string): string {
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode) ?? countryCode;
}

const getCountryRegion = memoize((countryCode: string): Region => {
  const isoCountry = iso31661.find(({ alpha2 }) => alpha2 === countryCode);
  const { language } = new Intl.Locale('und', { region: countryCode }).maximize();
  const label = getCountryName(countryCode, 'en');
  const countryKeys = toKeySet([
    label,
    getCountryName(countryCode, language),
    countryCode,
    isoCountry?.alpha3,
    isoCountry?.name,
    ...(OTHER_NAMES[countryCode] ?? []),
  ]);
  return { code: countryCode, label, stateKeys: new Set(), countryKeys };
});

function createRegion(countryCode: string, adminCode: string): Region {
  const country = getCountryRegion(countryCode);
  const stateCode = /^\d+$/.test(adminCode)
    ? STATE_CODES_BY_NUMBER[countryCode]?.split(' ')[Number(adminCode) - 1]
    : adminCode;
  const code = `${countryCode}-${stateCode}`;
  if (!stateCode || !ISO_STATE_NAMES.has(code)) return country;

  const nameKeys = toKeySet([stateCode, ISO_STATE_NAMES.get(code), ...(OTHER_NAMES[code] ?? [])]);
  const keysWithCountry = [...nameKeys].flatMap((stateKey) =>
    [...country.countryKeys].map((countryKey) => `${stateKey} ${countryKey}`),
  );
  return {
    code,
    label: COUNTRIES_LABELED_BY_STATE.has(countryCode) ? stateCode : country.label,
    stateKeys: new Set([...nameKeys, ...keysWithCountry]),
    countryKeys: country.countryKeys,
  };
}

/** The region of a GeoNames record. Towns of one state share one object. */
export const getRegion = memoize(createRegion, (...codes) => codes.join());
