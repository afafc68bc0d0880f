import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BelowTheFold, Empty, Link, Loaded, Scroller } from '../../../components';
import { dayBoardRead, recordsRead, useDayBoards } from '../../../src/hooks/boards';
import { classRead } from '../../../src/hooks/classes';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { leaderboardRead } from '../../../src/hooks/results';
import { useWords } from '../../../src/i18n/words';
import { useTheme } from '../../../src/theme';
import DayStrip from '../../common/classes/DayStrip';
import ZoneNote from '../../common/classes/ZoneNote';
import BoardCard from './BoardCard';
import BoardFilters from './BoardFilters';
import WaitingResults from './WaitingResults';

const SCREENFUL = 5;

const Boards = ({ listStyle }) => {
  'use memo';
  const t = useWords();
  const { space } = useTheme();
  const { navigate } = useNavigation();
  const readAhead = useReadAhead();
  const { box } = useMe();
  const today = useBoxToday();
  const [picked, setPicked] = useState(null);
  const [filter, setFilter] = useState({});
  const date = picked ?? today;
  const { division } = filter;
  const { query, scoredClasses } = useDayBoards(box.id, date, filter);

  const handleDate = (chosen) => {
    setPicked(chosen);
    setFilter({ division });
  };

  const toClassBoard = (sessionId, workoutId) => ({
    onPressIn: () => [classRead, leaderboardRead].forEach((readOf) => readAhead(...readOf(sessionId))),
    onPress: () => navigate('Leaderboard', { sessionId, workoutId }),
  });
  const toDayBoard = (workoutId) => ({
    onPressIn: () => readAhead(...dayBoardRead(box.id, date, workoutId, filter)),
    onPress: () => navigate('DayBoard', { date, workoutId, ...filter }),
  });
  // Everyone in one class is that class's own board, which has its podium too.
  const wayTo = ({ workout, classes }) =>
    classes.length === 1 && !division ? toClassBoard(classes[0].id, workout.id) : toDayBoard(workout.id);

  const renderBoards = ({ items }) =>
    items.length === 0 ? (
      <Empty
        icon="podium-gold"
        title={t(date === today && !division ? 'results.board.empty' : 'boards.empty')}
        hint={t('results.board.emptyHint')}
      />
    ) : (
      <BelowTheFold after={SCREENFUL} subject={date}>
        {items.map((board) => (
          <BoardCard key={board.workout.id + board.classes[0].id} board={board} {...wayTo(board)} />
        ))}
      </BelowTheFold>
    );

  return (
    <Scroller onRefresh={query.refetch} contentContainerStyle={[listStyle, { gap: space.cards }]}>
      <DayStrip date={date} onChange={handleDate} />
      <BoardFilters classes={scoredClasses} filter={filter} onChange={setFilter}>
        <Link
          title={t('boards.records.link')}
          onPressIn={() => readAhead(...recordsRead(box.id, { division }))}
          onPress={() => navigate('Records', { division })}
        />
      </BoardFilters>
      <WaitingResults date={date} query={query} />
      <ZoneNote date={date} timeZone={box.timeZone} />
      <Loaded query={query}>{renderBoards}</Loaded>
    </Scroller>
  );
};

export default Boards;
