import { StyleSheet } from 'react-native';
import Card from './Card';
import PanelRow from './PanelRow';

/** A striped card that asks for attention. It takes a PanelRow's props. */
const Callout = ({ tone = 'waiting', ...row }) => (
  <Card tone={tone} style={styles.card}>
    <PanelRow tone={tone} style={styles.row} {...row} />
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 0, paddingLeft: 0 },
  row: { paddingLeft: 12 },
});

export default Callout;
