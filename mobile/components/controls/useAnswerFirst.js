import { startTransition, useOptimistic } from 'react';

/** Takes and gives the `value` and `onChange` of a control that redraws much. It then shows a choice before the rest does. */
const useAnswerFirst = ({ value, onChange }) => {
  const [shown, show] = useOptimistic(value);
  const handleChange = (chosen) =>
    startTransition(() => {
      show(chosen);
      onChange(chosen);
    });
  return { value: shown, onChange: handleChange };
};

export default useAnswerFirst;
