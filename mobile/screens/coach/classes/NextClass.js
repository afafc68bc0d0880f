import { classEnd, hasStarted } from '@kettlehour/rules/classTimes';
import { dateIn, epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Column, HeroCard, Meter, Row, StatusPill, Text } from '../../../components';
import { useClass } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { usePeopleOnDevice } from '../../../src/hooks/people';
import { useRosterAhead, useRosterQuery } from '../../../src/hooks/roster';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import { classTitle } from '../../../src/utils/classText';
import { nearDay } from '../../../src/utils/dateText';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { nameOf } from '../../../src/utils/personText';
import TimeFigure from '../../common/classes/TimeFigure';

const COUNTDOWN_MIN = 90;

/** The class that is on now, or else the next one. `listed` is that class as the schedule has it. */
const NextClass = ({ listed, draft }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const navigation = useNavigation();
  const { timeZone } = useMe().box;
  const now = useNow();
  const today = useBoxToday();
  // These reads put the roster and its walk-in list on the phone before the coach walks onto the floor.
  const session = useClass(listed.id, { inBackground: true }).data ?? listed;
  useRosterQuery(listed.id, { inBackground: true, notifyOnChangeProps: [] });
  usePeopleOnDevice();
  const readRoster = useRosterAhead(listed.id);

  const { id: sessionId, start, capacity, spotsLeft, attendedCount, waitlistCount } = session;
  const date = dateIn(start, timeZone);
  const isOn = hasStarted(session, now);
  const minutes = Math.ceil(((isOn ? classEnd(session) : epochMs(start)) - now) / MINUTE_MS);
  const when =
    isOn || minutes <= COUNTDOWN_MIN
      ? t(isOn ? 'coach.classes.endsIn' : 'coach.classes.startsIn', { count: minutes })
      : (nearDay(date, today) ?? formats.shortDay(date));
  const counts = [
    t('schedule.class.taken', { taken: capacity - spotsLeft, count: capacity }),
    attendedCount > 0 && t('coach.classes.checkedIn', { count: attendedCount }),
    waitlistCount > 0 && t('coach.classes.waiting', { count: waitlistCount }),
  ];

  return (
    <HeroCard>
      <Row>
        <Text role="heading" variant="caps" tone="onHeroSoft" grow>
          {t(isOn ? 'coach.classes.now' : 'coach.classes.next')}
        </Text>
        <StatusPill tone="onHero" title={when} />
      </Row>
      <Row gap={12}>
        <TimeFigure start={start} timeZone={timeZone} size={44} tone="onHero" />
        <Column grow>
          <Text variant="section" tone="onHero" lines={3} maxFontSizeMultiplier={1.2}>
            {classTitle(session)}
          </Text>
          <Text variant="detail" tone="onHeroSoft" lines={1}>
            {draft ? t('coach.classes.unposted', { count: draft.count }) : nameOf(session.coach)}
          </Text>
        </Column>
      </Row>
      <Meter tone="onHero" share={(capacity - spotsLeft) / capacity} />
      <Text variant="detail" tone="onHeroSoft">
        {joinWithDots(...counts)}
      </Text>
      <Row style={styles.actions}>
        <ActionButton
          small
          grow
          kind="onHero"
          title={t(draft ? 'coach.classes.resume' : 'coach.classes.openRoster')}
          onPressIn={readRoster}
          onPress={() => navigation.navigate('Roster', { sessionId })}
        />
        <ActionButton
          small
          grow
          kind="glass"
          icon="timer-outline"
          title={t('schedule.class.startTimer')}
          onPress={() => openScreen('TimerSetup', { sessionId })}
        />
      </Row>
    </HeroCard>
  );
};

const styles = StyleSheet.create({ actions: { marginTop: 4 } });

export default memo(NextClass);
