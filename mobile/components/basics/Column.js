import { StyleSheet, View } from 'react-native';

const Column = ({ gap = 0, grow, style, ...rest }) => <View style={[{ gap }, grow && styles.grow, style]} {...rest} />;

const styles = StyleSheet.create({ grow: { flex: 1 } });

export default Column;
