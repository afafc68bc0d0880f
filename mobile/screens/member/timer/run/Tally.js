import { StyleSheet } from 'react-native';
import { Text } from '../../../../components';

/** The round count in large capitals. */
const Tally = ({ tone = 'onHero', narrow, cramped, children }) => (
  <Text
    variant="figure"
    tone={tone}
    size={(cramped && 26) || (narrow ? 32 : 44)}
    allowFontScaling={false}
    center
    style={styles.tally}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({ tally: { textTransform: 'uppercase' } });

export default Tally;
