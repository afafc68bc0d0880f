import { noteTextInput } from '@kettlehour/rules/inputs/coaching';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Heading, IconButton, Panel, Row, SubmitButton, Text, TextField } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useInputForm } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';
import { useNotes } from '../../../src/hooks/notes';
import { useConfirm } from '../../../src/hooks/questions';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatSince } from '../../../src/utils/dateText';
import { firstNameOf } from '../../../src/utils/personText';
import SyncPill from '../../common/SyncPill';

/** An athlete's notes and the form for a new one. Whoever shows it guards the form against being left. */
export const useNotePad = (athlete, known) => {
  const { add, ...notes } = useNotes(athlete, known);
  const form = useInputForm(noteTextInput, { text: '' }, (note) => {
    add(note);
    form.reset({ text: '' });
  });
  return { ...notes, form };
};

const Note = ({ note, onDelete }) => {
  const t = useWords();
  const formats = useFormats();
  const confirm = useConfirm();
  const { user, box } = useMe();
  const now = useNow();
  const handleDelete = async () => {
    if (await confirm({ title: t('coach.notes.deleteTitle'), yes: t('common.delete') })) onDelete(note);
  };
  return (
    <Column gap={8} style={styles.note}>
      <Text>{note.text}</Text>
      <Row gap={6}>
        <Avatar person={note.coach} size={22} />
        <Text variant="meta" tone="inkFaint" lines={1} grow>
          {`${firstNameOf(note.coach)} · ${formatSince(note.at, now, formats)}`}
        </Text>
        <SyncPill entry={note.entry} />
        {(note.coachId === user.id || box.role === 'admin') && (
          <IconButton
            icon="trash-can-outline"
            size={18}
            tone="inkSoft"
            label={t('coach.notes.delete')}
            onPress={handleDelete}
            style={styles.delete}
          />
        )}
      </Row>
    </Column>
  );
};

const Notes = ({ pad: { query, notes, form, remove } }) => {
  const t = useWords();
  return (
    <>
      <Heading title={t('coach.notes.title')} />
      <TextField
        form={form}
        name="text"
        aria-label={t('coach.notes.field')}
        placeholder={t('coach.notes.placeholder')}
        hint={t('coach.notes.hint')}
        multiline
        inputStyle={styles.input}
      />
      {form.dirty && <SubmitButton form={form} small title={t('coach.notes.add')} />}
      {notes.length > 0 && (
        <Panel>
          {notes.map((note) => (
            <Note key={note.id} note={note} onDelete={remove} />
          ))}
        </Panel>
      )}
      {!query.data && (query.isPaused || query.isError) && (
        <Text variant="detail" tone="inkFaint" center>
          {t('coach.notes.unloaded')}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: { padding: 14 },
  delete: { margin: -11, marginLeft: -6 },
  input: { minHeight: 72 },
});

export default Notes;
