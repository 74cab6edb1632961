import fc from 'fast-check';

import { toSearchKey } from './search-key';

it.each([
  ['West Georgia Street', 'w. georgia st'],
  ['Fifth Avenue', '5th Ave'],
  ['Landstraße', 'LANDSTR.'],
  ['Fürst-Johann-Strasse 12', 'fuerst johann str12'],
  ['Städtle', 'stadtle'],
  ["O'Donnell Street", 'odonnell st'],
  ['McHenry Road', 'Mc Henry Rd'],
  ['89–12 214th St N.W.', '89-12 214 street northwest'],
  ['１２ Main\u00a0St\u200b', '12 main st'],
  ['A&W', 'a and w'],
])('gives "%s" and "%s" the same key', (text, respelledText) => {
  expect(toSearchKey(respelledText)).toBe(toSearchKey(text));
});

it.each([
  ['West 4th Avenue', 'East 4th Avenue'],
  ['214th Street', '214th Place'],
  ['1 23rd Street', '12 3rd Street'],
])('gives "%s" and "%s" different keys', (text, otherText) => {
  expect(toSearchKey(otherText)).not.toBe(toSearchKey(text));
});

it('ignores case, commas and Unicode normalization form', () => {
  const word = fc.stringMatching(/^[a-zäöüéñß0-9]{1,10}$/);
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const respelledText = words.join(' , ').toUpperCase().normalize('NFD');
      expect(toSearchKey(respelledText)).toBe(toSearchKey(words.join(' ')));
    }),
    { seed: 1 },
  );
});
