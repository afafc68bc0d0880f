import { dateIn } from '@kettlehour/rules/time';
import { useSchedule } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useParamState } from '../../../src/hooks/paramState';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { phoneDate, phoneTime } from '../../../src/utils/dateText';
import { bookingLook } from '../../common/classes/bookingLook';
import DayStrip from '../../common/classes/DayStrip';
import Page from '../../common/Page';
import ScheduleBanner from '../banners/ScheduleBanner';
import DaySchedule from './DaySchedule';

const dotsOf = (sessions, timeZone, now) => {
  const dots = {};
  for (const session of sessions) {
    const look = bookingLook(session, now);
    if (look) (dots[dateIn(session.start, timeZone)] ??= []).push(look.tone);
  }
  return dots;
};

const savedWhen = (savedAt, now, formats) =>
  phoneDate(savedAt) === phoneDate(now) ? formats.time(phoneTime(savedAt)) : formats.shortDay(phoneDate(savedAt));

const ScheduleScreen = ({ route: { params } }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const { box } = useMe();
  const now = useNow();
  const today = useBoxToday();
  const [picked, setPicked] = useParamState(params, 'date');
  const date = picked ?? today;
  const setDate = (day) => setPicked(day === today ? undefined : day);
  const { week, sessions } = useSchedule(box, date);

  return (
    <Page
      onRefresh={week.refetch}
      offlineNote={week.data && t('schedule.offline', { when: savedWhen(week.dataUpdatedAt, now, formats) })}
    >
      <ScheduleBanner />
      <DayStrip date={date} onChange={setDate} dots={dotsOf(sessions, box.timeZone, now)} />
      <DaySchedule date={date} onGoTo={setDate} />
    </Page>
  );
};

export default ScheduleScreen;
