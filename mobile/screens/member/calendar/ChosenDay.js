import { monthOf } from '@kettlehour/rules/time';
import { memo } from 'react';
import { Heading, Loaded, Panel, PanelRow } from '../../../components';
import { useCalendarMonth } from '../../../src/hooks/calendar';
import { useClosureOn } from '../../../src/hooks/closures';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import ClosedNote from './ClosedNote';
import EntryCard from './EntryCard';
import { dayTitle } from './entryText';

const ChosenDay = ({ date, today, onChoose }) => {
  const t = useWords();
  const formats = useFormats();
  const { query, entries } = useCalendarMonth(monthOf(date));
  const { box, boxes } = useMe();
  const isOpen = !useClosureOn(box.id)(date);
  const mine = entries.filter((entry) => entry.date === date);
  const words = date < today ? 'calendar.emptyDay.past' : 'calendar.emptyDay.ahead';
  return (
    <>
      <Heading
        title={dayTitle(date, today, formats)}
        link={date !== today && { title: t('common.today'), onPress: () => onChoose(today) }}
      />
      {boxes.map((each) => (
        <ClosedNote key={each.id} box={each} date={date} />
      ))}
      <Loaded query={query} rows={1}>
        {() =>
          mine.length > 0
            ? mine.map((entry) => <EntryCard key={entry.id} entry={entry} />)
            : isOpen && (
                <Panel>
                  <PanelRow
                    icon={date < today ? 'calendar-blank-outline' : 'calendar-plus'}
                    title={t(`${words}.title`)}
                    detail={t(`${words}.hint`)}
                    onPress={() => openScreen('Schedule', { date })}
                  />
                </Panel>
              )
        }
      </Loaded>
    </>
  );
};

export default memo(ChosenDay);
