import { formatShortWeekday } from '@kettlehour/rules/formats';
import { POINTS } from '@kettlehour/rules/monthlyRanking';
import { partAfter } from '@kettlehour/rules/parts';
import { dateIn } from '@kettlehour/rules/time';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import {
  ActionButton,
  Empty,
  IconButton,
  isGone,
  Loaded,
  LongList,
  QuickSegments,
  Row,
  Text,
  useIsNarrow,
} from '../../../components';
import { usePart } from '../../../src/hooks/classes';
import { useBoxOf } from '../../../src/hooks/me';
import { useLeaderboard } from '../../../src/hooks/results';
import { useOnline } from '../../../src/hooks/server';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import PartChips from '../../common/classes/PartChips';
import { partParams } from '../../common/classes/partParams';
import Page from '../../common/Page';
import SyncPill from '../../common/SyncPill';
import BoardRow from './BoardRow';
import LivePill from './LivePill';
import MyRank from './MyRank';
import NextPart from './NextPart';
import OptInSheet from './OptInSheet';
import Podium from './Podium';
import PrivateNote from './PrivateNote';
import ResultPrompt from './ResultPrompt';

const VIEWS = ['ranking', 'podium'];

const LeaderboardScreen = ({ navigation, route }) => {
  const formats = useFormats();
  const { sessionId, workoutId } = route.params;
  const t = useWords();
  const online = useOnline();
  const isNarrow = useIsNarrow();
  const focused = useIsFocused();
  const [chosenView, setView] = useState('ranking');
  const classQuery = usePart(sessionId, workoutId);
  const session = isGone(classQuery.error) ? undefined : classQuery.data;
  const box = useBoxOf(session);
  const { query, board, unsynced } = useLeaderboard(sessionId, session);
  const noResults = <Empty icon="podium-gold" title={t('results.board.empty')} hint={t('results.board.emptyHint')} />;
  const partChips = session && <PartChips part={session} onChange={(id) => navigation.setParams({ workoutId: id })} />;

  if (!session?.workout || !board) {
    return (
      <Page title={t('results.board.title')}>
        {partChips}
        <Loaded query={session ? query : classQuery}>{() => noResults}</Loaded>
      </Page>
    );
  }

  const { items, mine } = board;
  const { workout, start } = session;
  // Only the main workout has a podium.
  const isMain = session.workoutId === session.mainId;
  const view = isMain ? chosenView : 'ranking';
  const date = dateIn(start, box.timeZone);
  const next = partAfter(session);
  const podium = items.filter(({ place }) => place);
  const shareButton = (style) => ({
    icon: 'share-variant-outline',
    label: t(style === 'result' ? 'results.board.shareResult' : 'results.board.sharePodium'),
    onPress: () => navigation.navigate('ShareComposer', { sessionId, workoutId, style }),
  });

  const renderRanking = () => (
    <>
      <ResultPrompt session={session} mine={mine} unsynced={unsynced} />
      {mine && (
        <>
          <MyRank
            mine={mine}
            count={items.length}
            workout={workout}
            onEdit={() => navigation.navigate('ResultEntry', partParams(session))}
          />
          {next && <NextPart part={next} />}
          <PrivateNote box={box} optIn="leaderboardOptIn" hint={t('results.board.privateHint')} />
          {box.leaderboardOptIn && !mine.isPublic && !query.isFetching && (
            <Text variant="detail" tone="inkSoft">
              {t('people.carried')}
            </Text>
          )}
        </>
      )}
      {unsynced?.state === 'waiting' && (
        <Row>
          <SyncPill entry={unsynced} />
        </Row>
      )}
      {items.length === 0 && noResults}
    </>
  );

  const renderPodium = () =>
    podium.length === 0 ? (
      <Empty icon="trophy-outline" title={t('results.board.noPodium')} hint={t('results.board.noPodiumHint')} />
    ) : (
      <>
        <Podium title={workout.title} detail={formats.day(date)} rows={podium} />
        <ActionButton title={t('results.board.sharePodium')} {...shareButton('podium')} />
        <Text variant="meta" tone="inkFaint" center>
          {t('results.board.podiumNote', { points: POINTS.podiums })}
        </Text>
      </>
    );

  return (
    <Page
      fixed
      title={`${workout.title} · ${formatShortWeekday(date)} ${formats.timeIn(start, box.timeZone)}`}
      actions={
        <>
          {online && !isNarrow && <LivePill />}
          <IconButton disabled={isMain ? items.length === 0 : !mine} {...shareButton(mine ? 'result' : 'podium')} />
        </>
      }
    >
      <LongList
        joined
        data={view === 'ranking' ? items : []}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <BoardRow row={item} count={items.length} workout={workout} boxId={box.id} />}
        onRefresh={query.refetch}
        header={
          <>
            {partChips}
            {isMain && (
              <QuickSegments
                label={t('results.board.views')}
                options={VIEWS.map((value) => ({ value, title: t(`results.board.${value}`) }))}
                value={view}
                onChange={setView}
              />
            )}
            {view === 'ranking' ? renderRanking() : renderPodium()}
          </>
        }
      />
      {mine && !box.optInAsked && !box.leaderboardOptIn && online && focused && <OptInSheet box={box} />}
    </Page>
  );
};

export default LeaderboardScreen;
