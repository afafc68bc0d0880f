import { useState } from 'react';
import { Link, PanelRow, Text } from '../../../components';
import { useBoxOf, useMe } from '../../../src/hooks/me';
import { useOnline } from '../../../src/hooks/server';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import RefusedWeeks from './RefusedWeeks';
import StopSheet from './StopSheet';
import { groupTime } from './weeklyText';

const WeeklyRow = ({ group }) => {
  const t = useWords('weekly');
  const formats = useFormats();
  const me = useMe();
  const box = useBoxOf(group[0]);
  const online = useOnline();
  const [stopping, setStopping] = useState(false);
  const [{ type }] = group;
  const when = groupTime(group, formats);
  const ends = group.map(({ endsOn }) => endsOn).sort();
  const lastClass = ends.every(Boolean) && t('lastClass', { day: formats.shortDay(ends[ends.length - 1]) });

  const detail = (
    <>
      <Text variant="detail" tone="inkSoft">
        {joinWithDots(when, box.id !== me.box.id && box.name, lastClass)}
      </Text>
      <RefusedWeeks group={group} />
    </>
  );

  return (
    <PanelRow icon="repeat" tone="highlight" title={type} detail={detail}>
      <Link
        title={t('stop.action')}
        label={t('stop.label', { type, when })}
        disabled={!online}
        onPress={() => setStopping(true)}
      />
      {stopping && (
        <StopSheet group={group} weekdays={group.map(({ weekday }) => weekday)} onClose={() => setStopping(false)} />
      )}
    </PanelRow>
  );
};

export default WeeklyRow;
