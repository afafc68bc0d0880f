import { dateIn } from '@kettlehour/rules/time';
import i18n from '../i18n';

/** A name's words, without what is in brackets or has no letters: "Sam Roy (Coach) 🔥" has two. */
const wordsOf = (name) => name.replace(/[([（].*?([)\]）]|$)/g, ' ').match(/\p{L}\S*/gu) ?? [];

export const nameOf = (person) => person?.name ?? i18n.t('common.formerMember');

export const firstNameOf = (person) => (person && wordsOf(person.name)[0]) ?? nameOf(person);

/** The whole name if it fits two lines of so many `letters`, and otherwise "Alexandra F." */
export const fittedNameOf = (person, letters) => {
  const name = nameOf(person);
  if (!person || (name.length < 2 * letters && name.split(/[\s-]/).every((word) => word.length <= letters)))
    return name;
  const words = wordsOf(name);
  return words.length > 1 ? `${words[0]} ${Array.from(words[words.length - 1])[0]}.` : name;
};

export const monogramOf = ({ name }, initials = 2) => {
  const words = wordsOf(name);
  // A flag is two characters.
  if (words.length === 0) return (name.match(/\p{L}/u) ?? name.match(/\p{Regional_Indicator}{2}|./u))[0].toUpperCase();
  const ends = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return ends
    .slice(0, initials)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
};

export const sinceText = ({ memberSince, joinedAt, guest, veteran }, timeZone, formats) =>
  memberSince
    ? i18n.t('people.since', { date: formats.date(memberSince) })
    : i18n.t(guest || veteran ? 'people.addedOn' : 'admin.person.joined', {
        date: formats.date(dateIn(joinedAt, timeZone)),
      });
