import { useState } from 'react';
import { afterFrame } from '../../src/utils/afterFrame';
import { useSteadyHandler } from '../../src/utils/useSteadyHandler';

/**
 * Takes and gives the `value` and `onChange` of a control that redraws much, which then shows a choice one frame before
 * the rest does. A transition would leave the rest out of date, and open to taps, for as long as other updates came.
 */
const useAnswerFirst = ({ value, onChange }) => {
  const [choice, setChoice] = useState(null);
  const handleChange = useSteadyHandler((chosen) => {
    setChoice({ chosen });
    afterFrame(() => {
      setChoice(null);
      onChange(chosen);
    });
  });
  return { value: choice ? choice.chosen : value, onChange: handleChange };
};

export default useAnswerFirst;
