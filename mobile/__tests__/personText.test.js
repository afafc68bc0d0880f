import { firstNameOf, fittedNameOf, monogramOf } from '../src/utils/personText';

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

test.each([
  ['Theo Papadakis', 9, 'Theo Papadakis'],
  ['Theo Papadakis', 8, 'Theo P.'],
  ['Ana Smith-Jones', 8, 'Ana Smith-Jones'],
  ['Ana de la Cruz y Ávila', 8, 'Ana Á.'],
  ['[Head Coach] Sam Roy 🔥', 8, 'Sam R.'],
  ['Maximiliana', 8, 'Maximiliana'],
])('%s in lines of %i letters is %s', (name, letters, fitted) => {
  expect(fittedNameOf({ name }, letters)).toBe(fitted);
});

test('a former member is never shortened', () => {
  expect(fittedNameOf(null, 5)).toBe('Former member');
});

test('a face that another overlaps has one initial, and a flag stays whole', () => {
  expect(['Wilma Moss', '🇧🇷'].map((name) => monogramOf({ name }, 1))).toEqual(['W', '🇧🇷']);
});
