import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

const Gradient = ({ colors }) => (
  <LinearGradient
    colors={colors}
    start={TOP_LEFT}
    end={BOTTOM_RIGHT}
    pointerEvents="none"
    style={StyleSheet.absoluteFill}
  />
);

export default Gradient;
