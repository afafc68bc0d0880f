import { memo } from 'react';
import { useSteadyHandler } from '../../src/utils/useSteadyHandler';

/** `memo` for a control. A new `onPress`, which nearly every render brings, is called without redrawing it. */
const memoControl = (Control) => {
  const Memoised = memo(Control);
  return function MemoControl({ onPress, ...props }) {
    const handlePress = useSteadyHandler(onPress);
    return <Memoised onPress={onPress && handlePress} {...props} />;
  };
};

export default memoControl;
