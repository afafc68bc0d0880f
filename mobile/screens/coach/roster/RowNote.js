import { StyleSheet } from 'react-native';
import { Text, useIsNarrow } from '../../../components';
import { WIDTH_WITH_AVATAR } from './RowFace';

/** The start of an athlete's latest note, in line with their name. */
const RowNote = ({ note }) => (
  <Text
    variant="detail"
    tone="inkSoft"
    lines={2}
    style={[styles.note, !useIsNarrow(WIDTH_WITH_AVATAR) && styles.inset]}
  >
    {note.text.replace(/\s+/g, ' ')}
  </Text>
);

const styles = StyleSheet.create({
  note: { marginTop: -2, marginBottom: 10, paddingHorizontal: 14 },
  inset: { paddingLeft: 64 },
});

export default RowNote;
