import { firstNameOf, monogramOf } from '../src/utils/personText';

test.each([
  ['Bia Lima 🇧🇷', 'BL', 'Bia'],
  ['Sam Roy (Coach)', 'SR', 'Sam'],
  ['[Head Coach] Sam Roy', 'SR', 'Sam'],
  ['🔥 ana maría Ólafs-Ruiz', 'AÓ', 'ana'],
  ['𠮷田 花', '𠮷花', '𠮷田'],
  ['(Coach)', 'C', '(Coach)'],
  ['🇧🇷', '🇧🇷', '🇧🇷'],
])('%s has the initials %s and is called %s', (name, monogram, firstName) => {
  expect([monogramOf({ name }), firstNameOf({ name })]).toEqual([monogram, firstName]);
});

test('a face that another overlaps has one initial, and a flag stays whole', () => {
  expect(['Wilma Moss', '🇧🇷'].map((name) => monogramOf({ name }, 1))).toEqual(['W', '🇧🇷']);
});
