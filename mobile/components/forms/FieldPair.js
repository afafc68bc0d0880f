import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '../basics/Column';
import { useIsCrowded } from '../basics/useIsNarrow';

/** Fields side by side, which stay level when one shows an error. Large text stacks all but `short` ones. */
const FieldPair = ({ short, children }) => {
  const isStacked = useIsCrowded() && !short;
  return (
    <View style={isStacked ? styles.stack : styles.pair}>
      {Children.map(children, (field) => field && <Column grow={!isStacked}>{field}</Column>)}
    </View>
  );
};

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: 10 }, stack: { gap: 10 } });

export default FieldPair;
