import { distinctTypes } from '@kettlehour/rules/planRules';
import { useSchedule } from '../../../src/hooks/classes';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';

const USUAL_TYPES = ['wod', 'openGym', 'weightlifting', 'gymnastics'];

/** This week's class types, then the usual ones. */
export const useClassTypes = () => {
  const t = useWords();
  const { week } = useSchedule(useMe().box, useBoxToday());
  const usual = USUAL_TYPES.map((name) => t(`admin.classForm.types.${name}`));
  return distinctTypes([...(week.data ?? []).map(({ type }) => type), ...usual]);
};
