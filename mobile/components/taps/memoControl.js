import { memo, useCallback, useLayoutEffect, useRef } from 'react';

/** `memo` for a control. A new `onPress`, which nearly every render brings, is called without redrawing it. */
const memoControl = (Control) => {
  const Memoised = memo(Control);
  return function MemoControl({ onPress, ...props }) {
    const latest = useRef(onPress);
    useLayoutEffect(() => void (latest.current = onPress));
    const handlePress = useCallback((event) => latest.current(event), []);
    return <Memoised onPress={onPress && handlePress} {...props} />;
  };
};

export default memoControl;
