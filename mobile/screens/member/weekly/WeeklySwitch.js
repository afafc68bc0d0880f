import { weeklyTimeOf } from '@kettlehour/rules/series/slots';
import { weeklyOffers } from '@kettlehour/rules/weekly/offers';
import { reachOf } from '@kettlehour/rules/weekly/reach';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Panel, Row, Spinner, Text, toast, ToggleRow } from '../../../components';
import { useBoxOf } from '../../../src/hooks/me';
import { useOnline } from '../../../src/hooks/server';
import { useStartWeekly, useWeekly } from '../../../src/hooks/weekly';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import RefusedWeeks from './RefusedWeeks';
import StopSheet from './StopSheet';
import WeekdayChips from './WeekdayChips';
import { groupTime } from './weeklyText';

/** On a recurring class: one switch, and once that is on, the same class on other weekdays. */
const WeeklySwitch = ({ session, week = [] }) => {
  const t = useWords('weekly');
  const formats = useFormats();
  const online = useOnline();
  const box = useBoxOf(session);
  const { data } = useWeekly();
  const [stopping, setStopping] = useState(null);
  const { own, group, otherDays } = weeklyOffers(session, week, data?.items ?? []);
  const weeklyTime = weeklyTimeOf(session.slot);
  const held = group.map(({ weekday }) => weekday);

  const start = useStartWeekly(session, (weekly) => {
    const counted = (key, { length: count }) => count > 0 && t(`started.${key}`, { count });
    const having = (status) => weekly.booked.filter((each) => each.status === status);
    const detail = joinWithDots(
      counted('booked', having('booked')),
      counted('waitlisted', having('waitlisted')),
      counted('refused', weekly.refused),
    );
    const tell = weekly.refused.length > 0 ? toast.info : toast.success;
    tell(t('started.title', { when: groupTime([weekly], formats) }), undefined, detail || t('started.none'));
  });

  const handleDays = (ticked) => {
    const added = ticked.find((weekday) => !held.includes(weekday));
    if (added) start.run(added);
    else setStopping(held.filter((weekday) => !ticked.includes(weekday)));
  };

  const detail = (
    <>
      <Text variant="detail" tone="inkSoft">
        {t(own ? 'ahead' : 'fromNowOn', { when: groupTime([weeklyTime], formats), count: reachOf(box) })}
      </Text>
      <RefusedWeeks group={group} />
    </>
  );

  return (
    <>
      <Panel>
        <ToggleRow
          title={t('switch')}
          detail={detail}
          value={Boolean(own)}
          disabled={!online || !data || (start.busy && !own)}
          onChange={(isOn) => (isOn ? start.run(weeklyTime.weekday) : setStopping(held))}
        />
        {group.length > 0 && otherDays.length > 0 && (
          <Column gap={0} style={styles.days}>
            <Row style={styles.label}>
              <Text variant="caps" tone="inkFaint" grow>
                {t('alsoOn')}
              </Text>
              {start.busy && <Spinner />}
            </Row>
            <WeekdayChips label={t('alsoOn')} weekdays={otherDays} value={held} onChange={handleDays} />
          </Column>
        )}
      </Panel>
      {stopping && <StopSheet group={group} weekdays={stopping} onClose={() => setStopping(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  days: { paddingHorizontal: 14, paddingTop: 8, paddingBottom: 6 },
  label: { minHeight: 20 },
});

export default WeeklySwitch;
