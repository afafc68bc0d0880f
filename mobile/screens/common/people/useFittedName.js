import { useTextWidth } from '../../../components';
import { fittedNameOf } from '../../../src/utils/personText';

const LETTER_WIDTH = 8.5;

/** Gives a function that fits a person's name to a `share` of the screen's width, so that no word of it breaks. */
const useFittedName = (share = 0.39) => {
  const letters = (useTextWidth() * share) / LETTER_WIDTH;
  return (person) => fittedNameOf(person, letters);
};

export default useFittedName;
