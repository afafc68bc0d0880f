import { useWindowDimensions } from 'react-native';

/** A small phone, or a usual one with large system text. */
const useIsNarrow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
};

export default useIsNarrow;
