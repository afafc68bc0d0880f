import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '../basics/Column';

/** Fields side by side, which stay level when one shows an error. */
const FieldPair = ({ children }) => (
  <View style={styles.pair}>{Children.map(children, (field) => field && <Column grow>{field}</Column>)}</View>
);

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: 10 } });

export default FieldPair;
