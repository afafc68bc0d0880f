import { weeklyGroups } from '@kettlehour/rules/weekly/offers';
import { memo, useState } from 'react';
import { Heading, Panel } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useOnline } from '../../../src/hooks/server';
import { useWeekly } from '../../../src/hooks/weekly';
import { useWords } from '../../../src/i18n/words';
import AwayRow from './AwayRow';
import AwaySheet from './AwaySheet';
import WeeklyRow from './WeeklyRow';

/** My weekly classes and days away, on the calendar. Someone who has no weekly class sees nothing. */
const MyWeekly = () => {
  const t = useWords();
  const today = useBoxToday();
  const online = useOnline();
  const { items = [], away = [] } = useWeekly().data ?? {};
  const [leaving, setLeaving] = useState(false);
  if (items.length === 0) return null;
  return (
    <>
      <Heading
        title={t('weekly.title')}
        link={{ title: t('weekly.away.title'), disabled: !online, onPress: () => setLeaving(true) }}
      />
      <Panel>
        {weeklyGroups(items).map((group) => (
          <WeeklyRow key={[group[0].boxId, group[0].type, group[0].time].join()} group={group} />
        ))}
        {away.map((range) => range.to >= today && <AwayRow key={range.id} away={range} />)}
      </Panel>
      {leaving && <AwaySheet items={items} onClose={() => setLeaving(false)} />}
    </>
  );
};

export default memo(MyWeekly);
