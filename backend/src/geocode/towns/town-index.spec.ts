import { toTownLocation, TownIndex } from './town-index';
import { tokenizeText } from '../../common/search-key';

const townIndex = new TownIndex();
const getLabels = (text) =>
  townIndex.matchTowns(tokenizeText(text)).map((town) => toTownLocation(town).label);

it.each([
  ['Denver', 'Denver, CO'],
  ['denver co', 'Denver, CO'],
  ['Denver, Pennsylvania, U.S.A.', 'Denver, PA'],
  ['Portland', 'Portland, OR'],
  ['Portland, Maine', 'Portland, ME'],
  ['New York', 'New York, NY'],
  ['new york new york', 'New York, NY'],
  ['NYC', 'New York, NY'],
  ['Washington, D.C.', 'Washington, DC'],
  ['Saint Louis', 'St. Louis, MO'],
  ['ft worth', 'Fort Worth, TX'],
  ['winston salem', 'Winston-Salem, NC'],
  ['Coeur d’Alene', "Coeur d'Alene, ID"],
  ['Paris', 'Paris, France'],
  ['Paris, TX', 'Paris, TX'],
  ['London, Ontario', 'London, ON'],
  ['London UK', 'London, United Kingdom'],
  ['Richmond, CA', 'Richmond, CA'],
  ['Richmond, Canada', 'Richmond, BC'],
  ['Perth WA', 'Perth, WA'],
  ['Zurich', 'Zürich, Switzerland'],
  ['ZUERICH CH', 'Zürich, Switzerland'],
  ['München, Deutschland', 'Munich, Germany'],
  ['Frankfurt', 'Frankfurt am Main, Germany'],
  ['Victoria', 'Victoria, BC'],
  ['lodz', 'Łódź, Poland'],
  ['Luxembourg', 'Luxembourg, Luxembourg'],
])('matches "%s" to %s first', (text, expectedLabel) => {
  expect(getLabels(text)[0]).toBe(expectedLabel);
});

it.each(['zzzqq', '???', 'Denver, France', 'Denver zzz', 'Florida', 'Colorado', 'constructor'])(
  'matches no town to "%s"',
  (text) => {
    expect(getLabels(text)).toEqual([]);
  },
);
