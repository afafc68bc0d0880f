import { useWindowDimensions } from 'react-native';

/** A small phone, or a usual one with large system text. */
const useIsNarrow = (needed = 350) => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < needed;
};

export default useIsNarrow;
