import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const capture = (view, { width, height }) => {
  // iOS takes the size in points, Android in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, { format: 'png', result: 'data-uri', width: width / scale, height: height / scale });
};
