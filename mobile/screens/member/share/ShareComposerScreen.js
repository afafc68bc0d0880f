import { Loaded } from '../../../components';
import { usePart } from '../../../src/hooks/classes';
import { useHallOfFame } from '../../../src/hooks/community';
import { useIsReadingAgain } from '../../../src/hooks/freshness';
import { useBoxOf, useMe } from '../../../src/hooks/me';
import { useLeaderboard } from '../../../src/hooks/results';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import { classSubject } from './classSubject';
import Composer from './Composer';

const ClassComposer = ({ sessionId, workoutId, style }) => {
  const t = useWords();
  const classQuery = usePart(sessionId, workoutId);
  const session = classQuery.data;
  const { user } = useMe();
  const box = useBoxOf(session);
  const { query, board } = useLeaderboard(sessionId, session);
  const isChecking = useIsReadingAgain(query);
  if (session && board) {
    return (
      <Composer subject={classSubject({ session, board, box, user })} firstStyle={style} isChecking={isChecking} />
    );
  }
  return (
    <Page title={t('share.title')}>
      <Loaded query={session ? query : classQuery} />
    </Page>
  );
};

const ChampionComposer = ({ champion: tapped }) => {
  const { box } = useMe();
  const hall = useHallOfFame(box.id);
  const isChecking = useIsReadingAgain(hall);
  const { month } = tapped;
  const champion = hall.data?.find((other) => other.month === month) ?? tapped;
  return <Composer subject={{ boxName: box.name, month, champion }} isChecking={isChecking} />;
};

/** Takes a class's `sessionId`, `workoutId?` and first `style`, or a `champion`. The card stays live, so whoever opts out leaves it. */
const ShareComposerScreen = ({ route: { params } }) =>
  params.champion ? <ChampionComposer {...params} /> : <ClassComposer {...params} />;

export default ShareComposerScreen;
