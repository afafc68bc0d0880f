import { useWindowDimensions } from 'react-native';

/** The width of a screen that holds as much text at the usual size. */
export const useTextWidth = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
};

/** A small phone, or a usual one with large system text. */
const useIsNarrow = (needed = 350) => useTextWidth() < needed;

/** Large text leaves a row no room for more than its words. */
export const useIsCrowded = () => useIsNarrow(280);

export default useIsNarrow;
