import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Link, TextField } from '../../../components';
import { useWords } from '../../../src/i18n/words';

/** Folded away until there is a note, or one is wanted. */
const NoteField = ({ form }) => {
  const t = useWords();
  const note = useWatch({ control: form.control, name: 'note' });
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && note !== '') setOpen(true);
  if (!isOpen) return <Link title={t('results.note.add')} onPress={() => setOpen(true)} style={styles.add} />;
  return (
    <TextField
      multiline
      form={form}
      name="note"
      label={t('results.note.label')}
      placeholder={t('results.note.placeholder')}
      hint={t('results.note.hint')}
      autoFocus={note === ''}
      inputStyle={styles.input}
    />
  );
};

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start', marginVertical: -10 }, input: { minHeight: 68 } });

export default NoteField;
