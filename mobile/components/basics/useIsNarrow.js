import { useWindowDimensions } from 'react-native';

/** A small phone, or a usual one with large system text. */
const useIsNarrow = (needed = 350) => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < needed;
};

/** Large text leaves a row no room for more than its words. */
export const useIsCrowded = () => useIsNarrow(280);

export default useIsNarrow;
