import { StyleSheet } from 'react-native';
import { Column, Heading, PanelRow, PanelSlice, Text, useIsNarrow } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { describeEntry, entryTitle } from '../../../src/utils/logbookText';
import { CATEGORY_LOOKS } from '../../../src/utils/progressText';
import SyncPill from '../../common/SyncPill';

const WORKOUT_LOOK = { icon: 'dumbbell', tone: 'inkSoft' };

/** An entry of the Log. The `first` of a day carries its date. */
const LogRow = ({ entry, movement, first, last, onPress }) => {
  const formats = useFormats();
  const isNarrow = useIsNarrow();
  const name = entryTitle(entry, movement);
  const { figure, caption } = describeEntry(entry, { name });
  const look = CATEGORY_LOOKS[movement?.category] ?? WORKOUT_LOOK;
  const detail = (
    <Column gap={2} style={styles.detail}>
      {[caption, entry.note].filter(Boolean).map((words, line) => (
        <Text key={line} variant="meta" tone="inkSoft" lines={2}>
          {words}
        </Text>
      ))}
      <SyncPill entry={entry.write} />
    </Column>
  );
  return (
    <Column gap={10} style={last && styles.last}>
      {first && <Heading variant="caps" title={formats.dayAndYear(entry.date)} />}
      <PanelSlice first={first} last={last}>
        <PanelRow {...(!isNarrow && look)} title={name} detail={detail} chevron={false} onPress={onPress}>
          <Text variant="figure" size={24} lines={2} style={styles.figure}>
            {figure}
          </Text>
        </PanelRow>
      </PanelSlice>
    </Column>
  );
};

const styles = StyleSheet.create({
  detail: { alignItems: 'flex-start' },
  figure: { maxWidth: '45%', textAlign: 'right' },
  last: { paddingBottom: 10 },
});

export default LogRow;
