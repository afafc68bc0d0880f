import { StyleSheet } from 'react-native';
import { Empty, Link, Loaded, LongList, useIsNarrow } from '../../../components';
import { useDayBoard } from '../../../src/hooks/boards';
import { useMe } from '../../../src/hooks/me';
import { useOnline } from '../../../src/hooks/server';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import Page from '../../common/Page';
import BoardRow from '../results/BoardRow';
import LivePill from '../results/LivePill';
import MyRank from '../results/MyRank';
import PrivateNote from '../results/PrivateNote';
import BoardFilters from './BoardFilters';
import WaitingResults from './WaitingResults';

/** One workout's results from all the classes of `date`. */
const DayBoardScreen = ({ navigation, route }) => {
  'use memo';
  const formats = useFormats();
  const { date, workoutId, division, sessionId } = route.params;
  const filter = { division, sessionId };
  const t = useWords();
  const { box } = useMe();
  const online = useOnline();
  const isNarrow = useIsNarrow();
  const { query, scoredClasses, workout } = useDayBoard(box.id, date, workoutId, filter);
  const { items = [], mine } = query.data ?? {};
  const openOwn = (screen) => navigation.navigate(screen, { sessionId: mine.sessionId, workoutId });

  return (
    <Page
      fixed
      title={joinWithDots(workout?.title, formats.shortDay(date))}
      actions={online && !isNarrow && <LivePill style={styles.live} />}
    >
      <LongList
        joined
        data={items}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <BoardRow row={item} count={items.length} workout={workout} />}
        onRefresh={query.refetch}
        header={
          <>
            <BoardFilters classes={scoredClasses} filter={filter} onChange={navigation.setParams}>
              {mine && <Link title={t('boards.myClass')} onPress={() => openOwn('Leaderboard')} />}
            </BoardFilters>
            <WaitingResults date={date} query={query} />
            {mine && (
              <>
                <MyRank mine={mine} count={items.length} workout={workout} onEdit={() => openOwn('ResultEntry')} />
                <PrivateNote box={box} optIn="leaderboardOptIn" hint={t('results.board.privateHint')} />
              </>
            )}
          </>
        }
        empty={
          <Loaded query={query}>
            {() => <Empty icon="podium-gold" title={t('boards.empty')} hint={t('results.board.emptyHint')} />}
          </Loaded>
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({ live: { marginRight: 10 } });

export default DayBoardScreen;
