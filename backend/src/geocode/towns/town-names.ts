// GeoNames' list holds one name a town: the English one for some, the local one for others.
const OTHER_NAMES: Record<string, string[]> = {
  'Acapulco de Juárez': ['Acapulco'],
  Antwerpen: ['Antwerp'],
  Belgrade: ['Beograd'],
  Brussels: ['Bruxelles', 'Brussel'],
  Bucharest: ['București'],
  Copenhagen: ['København'],
  Florence: ['Firenze'],
  Genève: ['Geneva', 'Genf'],
  Genoa: ['Genova'],
  Göteborg: ['Gothenburg'],
  Köln: ['Cologne'],
  'Las Vegas': ['Vegas'],
  'León de los Aldama': ['León'],
  Lisbon: ['Lisboa'],
  'Los Angeles': ['LA'],
  'Mexico City': ['Ciudad de México', 'CDMX'],
  Milan: ['Milano'],
  Munich: ['München'],
  Naples: ['Napoli'],
  'New York': ['New York City', 'NYC'],
  Nürnberg: ['Nuremberg'],
  Prague: ['Praha'],
  Québec: ['Quebec City'],
  Rome: ['Roma'],
  'Salt Lake City': ['Salt Lake', 'SLC'],
  'San Francisco': ['SF'],
  'Santiago de Querétaro': ['Querétaro'],
  Sevilla: ['Seville'],
  'The Bronx': ['Bronx'],
  'The Hague': ['Den Haag'],
  Turin: ['Torino'],
  'Victoria de Durango': ['Durango'],
  Vienna: ['Wien'],
  Warsaw: ['Warszawa'],
  Washington: ['DC'],
};
const DISPLAY_NAMES: Record<string, string> = {
  'New York City': 'New York',
  'Washington, D.C.': 'Washington',
};

// Only cities go by other names: Vienna, Virginia is not Wien.
const MIN_CITY_POPULATION = 90_000;
const NAME_QUALIFIER_PATTERN = / (am |an der |im |upon |\().*/;

/** The names that people call a GeoNames town by, its display name first. */
export function getTownNames(geoName: string, population: number): [string, ...string[]] {
  const name = DISPLAY_NAMES[geoName] ?? geoName;
  if (population < MIN_CITY_POPULATION) return [name];
  return [name, name.replace(NAME_QUALIFIER_PATTERN, ''), ...(OTHER_NAMES[name] ?? [])];
}
