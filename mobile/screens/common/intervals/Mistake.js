import { StyleSheet } from 'react-native';
import { Text } from '../../../components';

/** What is wrong with the figure at the end of the row above. */
const Mistake = ({ message }) =>
  message && (
    <Text role="alert" variant="detail" tone="danger" style={styles.mistake}>
      {message}
    </Text>
  );

const styles = StyleSheet.create({ mistake: { paddingHorizontal: 14, paddingBottom: 10, textAlign: 'right' } });

export default Mistake;
