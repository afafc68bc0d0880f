import { useLayoutEffect, useRef, useState } from 'react';

// A hidden view has no size, and keeps its last one.
const resized = (layout) => (size) => {
  const [width, height] = [layout.width, layout.height].map(Math.round);
  return width > 0 && (width !== size.width || height !== size.height) ? { width, height } : size;
};

/** The size of the view that is given the second value as its props. It replaces `guess` before the first paint. */
const useSize = (guess = { width: 0, height: 0 }) => {
  const ref = useRef(null);
  const [size, setSize] = useState(guess);
  useLayoutEffect(() => setSize(resized({ width: ref.current.offsetWidth, height: ref.current.offsetHeight })), []);
  return [size, { ref, onLayout: ({ nativeEvent }) => setSize(resized(nativeEvent.layout)) }];
};

export default useSize;
