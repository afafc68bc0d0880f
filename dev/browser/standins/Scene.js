import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** Out of view, a screen keeps its size and its place, but the browser restyles none of it and the keyboard skips it. */
const Scene = ({ children }) => <View style={[styles.scene, !useIsFocused() && styles.outOfView]}>{children}</View>;

const styles = StyleSheet.create({ scene: { flex: 1 }, outOfView: { contentVisibility: 'hidden' } });

export default Scene;
