import { hasStarted } from '@kettlehour/rules/classTimes';
import { groupBy } from '@kettlehour/rules/lists';
import { wordRefusal } from '@kettlehour/rules/refusal';
import { Text } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { listDays } from './weeklyText';

/** A line for each reason why classes of these weekly bookings are not booked. */
const RefusedWeeks = ({ group }) => {
  const t = useWords();
  const formats = useFormats();
  const now = useNow();
  const refused = group.flatMap((weekly) => weekly.refused).filter((session) => !hasStarted(session, now));
  return [...groupBy(refused, (week) => wordRefusal(week, formats).message)].map(([reason, classes]) => (
    <Text key={reason} variant="detail" tone="waiting">
      {t('weekly.refused', { days: listDays(classes, formats), reason })}
    </Text>
  ));
};

export default RefusedWeeks;
