import i18n from '../i18n';

export const nameOf = (person) => person?.name ?? i18n.t('common.formerMember');

export const firstNameOf = (person) => (person ? person.name.split(' ')[0] : nameOf(person));

export const monogramOf = ({ name }) => {
  const words = name.split(' ');
  const ends = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return ends
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
};
