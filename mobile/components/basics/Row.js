import { StyleSheet, View } from 'react-native';

const Row = ({ gap = 8, wrap, style, ...rest }) => (
  <View style={[styles.row, { gap }, wrap && styles.wrap, style]} {...rest} />
);

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, wrap: { flexWrap: 'wrap' } });

export default Row;
