import { NEXT_STATUS } from '@kettlehour/rules/coaching/roster';
import { StyleSheet } from 'react-native';
import { IconButton, PanelSlice, Row, Tap } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { deepMemo } from '../../../src/utils/deepMemo';
import { nameOf } from '../../../src/utils/personText';
import RowFace from './RowFace';
import RowNote from './RowNote';
import ScoreBox from './ScoreBox';

/** Its height is the same in every state, so a change never shifts the rows below. */
const RosterRow = ({ row, first, last, scoreBox, deskRef }) => {
  'use memo';
  const t = useWords();
  const { athlete, status, latestNote } = row;
  const name = nameOf(athlete);
  const next = athlete && NEXT_STATUS[status];
  const moveTo = (target) => deskRef.current.move(row, target);
  const Face = next ? Tap : Row;
  return (
    <PanelSlice role="group" aria-label={name} first={first} last={last}>
      <Row gap={0}>
        <Face onPress={next ? () => moveTo(next) : undefined} style={styles.face}>
          <RowFace row={row} />
        </Face>
        {scoreBox && <ScoreBox {...scoreBox} deskRef={deskRef} />}
        {athlete && status === 'booked' && (
          <IconButton
            icon="account-remove-outline"
            size={22}
            tone="inkSoft"
            label={t('coach.roster.markAbsent', { name })}
            onPress={() => moveTo('absent')}
          />
        )}
        {athlete && (
          <IconButton
            icon={latestNote ? 'note-text' : 'note-edit-outline'}
            size={22}
            tone={latestNote ? 'brand' : 'inkSoft'}
            label={t(latestNote ? 'coach.roster.readNotes' : 'coach.roster.addNote', { name })}
            onPressIn={() => deskRef.current.readNotes(athlete.id)}
            onPress={() => deskRef.current.open('athlete', athlete.id)}
            style={styles.last}
          />
        )}
      </Row>
      {latestNote && <RowNote note={latestNote} />}
    </PanelSlice>
  );
};

const styles = StyleSheet.create({
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    paddingLeft: 14,
    paddingRight: 2,
  },
  last: { marginRight: 2 },
});

// A tap or a keystroke draws only the row that it changed.
export default deepMemo(RosterRow);
