import { TIMER_MODES } from '@kettlehour/rules/timer/modes';
import { useState } from 'react';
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
import SessionDetail from './SessionDetail';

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

const Totals = ({ count, seconds, bests, isKnown }) => {
  const t = useWords();
  const [spent, unit] = timeSpent(seconds);
  const figures = [
    { value: count, label: t('timer.history.sessions', { count }) },
    { value: spent, label: t(`timer.history.${unit}`, { count: spent }) },
    { value: bests, label: t('timer.history.bests', { count: bests }) },
  ];
  // Until the server has answered once, this phone's own sessions may be only a part.
  return <FigureTiles figures={isKnown ? figures : figures.map(({ label }) => ({ label }))} />;
};

const TimerHistoryScreen = () => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const today = useNow(phoneDate);
  const [mode, setMode] = useState();
  const [toggledId, setToggledId] = useState();
  const history = useTimerHistory({ mode, goesBack: true });
  const { sessions, isPartial, entryOf, bestIds, count, seconds, query, pages } = history;
  const rows = withDays(sessions);
  const openId = toggledId === undefined ? sessions[0]?.id : toggledId;
  const isKnown = query.data !== undefined;
  const isUnused = !mode && isKnown && sessions.length === 0;
  const modes = [{ title: t('timer.history.all') }, ...TIMER_MODES.map((value) => ({ value, title: modeName(value) }))];

  const renderRow = ({ item }) =>
    item.day ? (
      <Heading variant="caps" title={dayTitle(item.day, today, formats)} />
    ) : (
      <SessionCard session={item} entry={entryOf(item)} isBest={bestIds.has(item.id)} onOpen={setToggledId}>
        {item.id === openId && (
          <SessionDetail key={item.id} session={item} entry={entryOf(item)} history={{ sessions, isPartial }} />
        )}
      </SessionCard>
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

  const header = (
    <>
      <Totals count={count} seconds={seconds} bests={bestIds.size} isKnown={isKnown} />
      <Chips scroll label={t('timer.setup.mode')} options={modes} value={mode} onChange={setMode} />
    </>
  );

  return (
    <Page fixed title={t('timer.history.title')} offlineNote={t('timer.history.offline')}>
      <LongList
        data={rows}
        renderItem={renderRow}
        getItemType={rowType}
        pages={pages}
        onRefresh={() => Promise.all([query, pages].map((read) => read.refetch({ cancelRefetch: false })))}
        header={isUnused ? null : header}
        empty={<Loaded query={pages}>{renderEmpty}</Loaded>}
      />
    </Page>
  );
};

export default TimerHistoryScreen;
