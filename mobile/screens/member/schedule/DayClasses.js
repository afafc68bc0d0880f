import { hasEnded } from '@kettlehour/rules/classTimes';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Link } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import BookableCard from './BookableCard';

/** Late in the day, finished classes fold away but for the last, so that what can be booked is in view. */
const DayClasses = ({ shown, sameDay, box }) => {
  const t = useWords();
  // Fixed when the day opens, so that cards do not move under a finger as a class ends.
  const [foldedAt, setFoldedAt] = useState(Date.now);
  const earlier = shown.findIndex((session) => !hasEnded(session, foldedAt)) - 1;
  const isFolded = earlier > 1;
  return (
    <>
      {isFolded && (
        <Link
          title={t('schedule.showEarlier', { count: earlier })}
          onPress={() => setFoldedAt(0)}
          style={styles.fold}
        />
      )}
      {shown.slice(isFolded ? earlier : 0).map((session) => (
        <BookableCard key={session.id} session={session} sameDay={sameDay} box={box} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({ fold: { marginVertical: -10 } });

export default DayClasses;
