import { isSameScore } from '@kettlehour/rules/coaching/roster';
import { prefillOf, soloWorkoutOf } from '@kettlehour/rules/timer/sessions';
import { formatDuration } from '@kettlehour/rules/typed';
import { useTranslation } from 'react-i18next';
import { useReadAgain } from '../../../../src/hooks/freshness';
import { useTimerHistory } from '../../../../src/hooks/timerHistory';
import { celebrateIfPr } from '../../../../src/stores/newResult';
import { reportQueued } from '../../../../src/stores/reportQueued';
import { queueSession } from '../../../../src/stores/timerSessions';
import { formatShortDay } from '../../../../src/utils/dateText';
import { joinWithDots } from '../../../../src/utils/joinWithDots';
import { timerName } from '../../../../src/utils/timerText';
import ResultForm from '../../../common/results/ResultForm';
import ClassChoices from './ClassChoices';
import NameRow from './NameRow';
import ResultNotes from './ResultNotes';

/** Result entry for a solo `session`. `reason` says why its class would not take the result. */
const TimerResultScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { session: opened, reason } = route.params;
  const { sessions, query } = useTimerHistory();
  useReadAgain(query);
  const session = sessions.find(({ id }) => id === opened.id) ?? opened;
  const workout = soloWorkoutOf(session);

  const edit = (changes) => {
    const edited = { ...session, ...changes };
    const writeId = queueSession('edit', edited);
    if (!isSameScore(edited.result, session.result)) celebrateIfPr(writeId);
    reportQueued([writeId]);
    return edited;
  };

  const keepResult = (result) => edit({ result, sessionId: null });
  const leave = () => navigation.popTo('TimerHistory');
  const handleDelete = () => {
    keepResult(null);
    leave();
  };

  return (
    <ResultForm
      key={`${session.id}/${session.elapsedSec}`}
      heading={timerName(session)}
      detail={joinWithDots(t('timer.solo'), formatShortDay(session.date), formatDuration(session.elapsedSec))}
      workout={workout}
      saved={session.result}
      prefill={session.result ? undefined : prefillOf(session, workout)}
      onSave={keepResult}
      onDone={leave}
      onDelete={session.result ? handleDelete : undefined}
    >
      <ResultNotes session={session} reason={reason} />
      <NameRow session={session} onSave={(named) => navigation.setParams({ session: edit(named) })} />
      <ClassChoices
        at={session.at}
        onChoose={(sessionId) => navigation.replace('ResultEntry', { sessionId, timed: session })}
      />
    </ResultForm>
  );
};

export default TimerResultScreen;
