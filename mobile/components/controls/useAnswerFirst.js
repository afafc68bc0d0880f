import { useLayoutEffect, useState } from 'react';
import { useSteadyHandler } from '../../src/utils/useSteadyHandler';
import { useTapGuard } from '../taps/TapGuard';

/**
 * Takes and gives the `value` and `onChange` of a control that redraws much, which then shows a choice just before the
 * rest does. A timeout lets that frame be drawn. A transition would too, but starts again at every other update.
 */
const useAnswerFirst = ({ value, onChange }) => {
  const guard = useTapGuard();
  const [choice, setChoice] = useState(null);
  // Until the rest has caught up, its buttons would act on the old value.
  useLayoutEffect(() => (choice ? guard.hold() : undefined), [guard, choice]);

  const handleChange = useSteadyHandler((chosen) => {
    const made = { chosen };
    setChoice(made);
    setTimeout(() => {
      setChoice((latest) => (latest === made ? null : latest));
      onChange(chosen);
    });
  });
  return { value: choice ? choice.chosen : value, onChange: handleChange };
};

export default useAnswerFirst;
