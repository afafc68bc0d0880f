import { offersFor } from '@kettlehour/rules/classOffers';
import { hasEnded } from '@kettlehour/rules/classTimes';
import { timeIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BelowTheFold, Link } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { countInView } from '../../common/countInView';
import BookableCard from './BookableCard';

const HEIGHTS = { rest: 290, card: 92, withSwitch: 172 };

/** The same on each day that has this class, so that a change of day updates its card and builds none. */
const slotOf = (session, sameDay, timeZone) => {
  const twins = sameDay.filter(({ start, type }) => start === session.start && type === session.type);
  return twins.length > 1 ? session.id : `${timeIn(session.start, timeZone)} ${session.type}`;
};

// Who joins my class is nothing to the day's other cards.
const withoutClassmates = ({ spotsLeft, attendedCount, faces, version, ...session }) => session;

/** Late in the day, finished classes fold away but for the last, so that what can be booked is in view. */
const DayClasses = ({ date, shown, sameDay, box }) => {
  const t = useWords();
  // Fixed when the day opens, so that cards do not move under a finger as a class ends.
  const [fold, setFold] = useState(() => ({ date, at: Date.now() }));
  if (fold.date !== date) setFold({ date, at: Date.now() });
  const mine = sameDay.filter(({ myBooking }) => myBooking).map(withoutClassmates);
  const earlier = shown.findIndex((session) => !hasEnded(session, fold.at)) - 1;
  const isFolded = earlier > 1;
  const listed = shown.slice(isFolded ? earlier : 0);
  const heightOf = (session) =>
    offersFor(session, { sameDay: mine, box, now: fold.at }).switchFrom.length > 0 ? HEIGHTS.withSwitch : HEIGHTS.card;
  return (
    <>
      {isFolded && (
        <Link
          title={t('schedule.showEarlier', { count: earlier })}
          onPress={() => setFold({ date, at: 0 })}
          style={styles.fold}
        />
      )}
      <BelowTheFold after={countInView(listed.map(heightOf), HEIGHTS.rest)} subject={date}>
        {listed.map((session) => (
          <BookableCard key={slotOf(session, sameDay, box.timeZone)} session={session} mine={mine} box={box} />
        ))}
      </BelowTheFold>
    </>
  );
};

const styles = StyleSheet.create({ fold: { marginVertical: -10 } });

export default DayClasses;
