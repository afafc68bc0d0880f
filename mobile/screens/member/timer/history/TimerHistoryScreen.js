import { TIMER_MODES } from '@kettlehour/rules/timer/modes';
import { useMemo, useState } from 'react';
import { Chips, Empty, FigureTiles, Heading, Loaded, LongList } from '../../../../components';
import { useNow } from '../../../../src/hooks/clock';
import { useTimerHistory } from '../../../../src/hooks/timerHistory';
import { useFormats } from '../../../../src/i18n/formats';
import { useWords } from '../../../../src/i18n/words';
import { openScreen } from '../../../../src/stores/place';
import { nearDay, phoneDate } from '../../../../src/utils/dateText';
import { modeName } from '../../../../src/utils/timerText';
import Page from '../../../common/Page';
import SessionCard from './SessionCard';

const withDays = (sessions) =>
  sessions.flatMap((session, index) =>
    session.date === sessions[index - 1]?.date ? session : [{ id: `day/${session.id}`, day: session.date }, session],
  );

const rowType = ({ day }) => (day ? 'day' : 'session');

const dayTitle = (date, today, formats) =>
  nearDay(date, today) ?? (date.slice(0, 4) === today.slice(0, 4) ? formats.day(date) : formats.date(date));

/** In one unit, because "12:13" reads as a time of day. */
const timeSpent = (seconds) => {
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60 ? [minutes, 'minutes'] : [Math.round(minutes / 6) / 10, 'hours'];
};

const Totals = ({ history: { query, count, seconds, bestIds } }) => {
  const t = useWords();
  const [spent, unit] = timeSpent(seconds);
  const figures = [
    { value: count, label: t('timer.history.sessions', { count }) },
    { value: spent, label: t(`timer.history.${unit}`, { count: spent }) },
    { value: bestIds.size, label: t('timer.history.bests', { count: bestIds.size }) },
  ];
  // Until the server has answered once, this phone's own sessions may be only a part.
  return <FigureTiles figures={query.data ? figures : figures.map(({ label }) => ({ label }))} />;
};

const TimerHistoryScreen = () => {
  const t = useWords();
  const formats = useFormats();
  const today = phoneDate(useNow());
  const [mode, setMode] = useState();
  const [toggledId, setToggledId] = useState();
  const history = useTimerHistory({ mode, goesBack: true });
  const rows = useMemo(() => withDays(history.sessions), [history.sessions]);
  const openId = toggledId === undefined ? history.sessions[0]?.id : toggledId;
  const isUnused = !mode && Boolean(history.query.data) && rows.length === 0;
  const modes = [{ title: t('timer.history.all') }, ...TIMER_MODES.map((value) => ({ value, title: modeName(value) }))];

  const renderRow = ({ item }) =>
    item.day ? (
      <Heading variant="caps" title={dayTitle(item.day, today, formats)} />
    ) : (
      <SessionCard
        session={item}
        history={history}
        isOpen={item.id === openId}
        onToggle={() => setToggledId(item.id === openId ? null : item.id)}
      />
    );

  const renderEmpty = () =>
    mode ? (
      <Empty
        icon="filter-off-outline"
        title={t('timer.history.noMatch', { mode: modeName(mode) })}
        action={{ title: t('timer.history.noMatchAction'), onPress: () => setMode(undefined) }}
      />
    ) : (
      <Empty
        icon="history"
        title={t('timer.history.empty')}
        hint={t('timer.history.emptyHint')}
        action={{ title: t('timer.history.emptyAction'), onPress: () => openScreen('TimerSetup') }}
      />
    );

  return (
    <Page fixed title={t('timer.history.title')} offlineNote={t('timer.history.offline')}>
      <LongList
        data={rows}
        renderItem={renderRow}
        getItemType={rowType}
        pages={history.pages}
        onRefresh={() =>
          Promise.all([history.query, history.pages].map((read) => read.refetch({ cancelRefetch: false })))
        }
        header={
          isUnused ? null : (
            <>
              <Totals history={history} />
              <Chips scroll label={t('timer.setup.mode')} options={modes} value={mode} onChange={setMode} />
            </>
          )
        }
        empty={<Loaded query={history.pages}>{renderEmpty}</Loaded>}
      />
    </Page>
  );
};

export default TimerHistoryScreen;
