import i18n from '../../../src/i18n';

const fact = (key, value) => (value ? [{ label: i18n.t(`memberships.rules.${key}`), value: String(value) }] : []);

/** The rules of a plan or a membership, for `Facts`. */
export const ruleFacts = ({ classesPerWeek, classTypes, oncePerPerson }) => [
  ...fact('classesPerWeek', classesPerWeek),
  ...fact('covers', classTypes?.join(', ')),
  ...fact('sold', oncePerPerson && i18n.t('memberships.rules.oncePerPerson')),
];
