import { resultRefusal } from '@kettlehour/rules/afterClass';
import { isSameScore } from '@kettlehour/rules/coaching/roster';
import { prefillOf } from '@kettlehour/rules/timer/sessions';
import { Callout, Empty, isGone, Loaded, Skeleton } from '../../../components';
import { usePart } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useIsReadingAgain } from '../../../src/hooks/freshness';
import { useMyHistory } from '../../../src/hooks/logbook';
import { queueResult, queueResultRemoval, useLeaderboard } from '../../../src/hooks/results';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { celebrateIfPr } from '../../../src/stores/newResult';
import { reportQueued } from '../../../src/stores/reportQueued';
import { queueSession } from '../../../src/stores/timerSessions';
import { classOnDay } from '../../../src/utils/classText';
import { formatScore } from '../../../src/utils/scoreText';
import { partParams } from '../../common/classes/partParams';
import Page from '../../common/Page';
import ResultForm from '../../common/results/ResultForm';
import ResultNotes from '../timer/history/ResultNotes';
import TimerResultScreen from '../timer/history/TimerResultScreen';
import CheckInNote from './CheckInNote';

/** My result for a class. Saving links the `timed` session to it, which keeps the score if the class cannot. */
const ResultEntryScreen = ({ navigation, route }) => {
  const formats = useFormats();
  const { sessionId, workoutId, timed } = route.params;
  const t = useWords();
  const now = useNow();
  const classQuery = usePart(sessionId, workoutId);
  const session = classQuery.data;
  const { query, board, unsynced } = useLeaderboard(sessionId, session);
  const history = useMyHistory(session?.workout, sessionId);
  const isChecking = useIsReadingAgain(query);
  const status = session?.myBooking?.status;
  const refusal =
    timed && isGone(classQuery.error)
      ? classQuery.error
      : session && resultRefusal({ session, status, now, workoutId });

  if (timed && refusal && !session?.workout) {
    return (
      <TimerResultScreen navigation={navigation} route={{ params: { session: timed, reason: refusal.message } }} />
    );
  }

  // The fields start from the saved result, so they wait for it unless the timer filled them.
  if (!session || (!timed && (refusal || (isChecking && !board)))) {
    return (
      <Page title={t('results.entry.title')}>
        <Loaded query={classQuery}>
          {() =>
            refusal ? (
              <Empty icon="podium" tone="inkSoft" title={refusal.message} hint={t('results.entry.closedHint')} />
            ) : (
              <Skeleton />
            )
          }
        </Loaded>
      </Page>
    );
  }

  const { timeZone, workout } = session;
  const mine = refusal ? undefined : board?.mine;
  const refused = unsynced?.state === 'refused' ? unsynced : undefined;
  const typed = refused?.data.score;
  const typedBefore = typed?.scoreType === workout.scoreType ? typed : undefined;

  const handleSave = (result) => {
    const ids = refusal ? [] : [queueResult(session, result)];
    const link = refusal ? { sessionId: null } : { sessionId, workoutId: workout.id };
    if (timed) ids.push(queueSession('edit', { ...timed, result, ...link }));
    if (!isSameScore(result, mine)) celebrateIfPr(ids[0]);
    reportQueued(ids);
  };
  const handleDelete = () => {
    reportQueued([queueResultRemoval(session, mine)]);
    navigation.goBack();
  };

  return (
    <ResultForm
      key={JSON.stringify([route.params, workout.scoreType])}
      heading={workout.title}
      detail={classOnDay(session, timeZone, formats)}
      workout={workout}
      saved={mine}
      history={history}
      prefill={timed ? prefillOf(timed, workout) : typedBefore}
      onSave={handleSave}
      onDone={() => (refusal ? navigation.popTo('TimerHistory') : navigation.popTo('Leaderboard', partParams(session)))}
      onDelete={mine && handleDelete}
    >
      {timed && <ResultNotes session={timed} reason={refusal?.message} />}
      {refused && (
        <Callout tone="danger" icon="cloud-alert-outline" title={t('common.sync.refused')} detail={refused.reason} />
      )}
      {timed && mine && (
        <Callout
          icon="swap-horizontal"
          title={t('results.entry.replaces', { score: formatScore(mine) })}
          detail={t('results.entry.replacesHint')}
        />
      )}
      {status === 'booked' && !refusal && <CheckInNote session={session} />}
    </ResultForm>
  );
};

export default ResultEntryScreen;
