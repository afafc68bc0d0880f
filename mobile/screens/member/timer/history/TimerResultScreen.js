import { isSameScore } from '@kettlehour/rules/coaching/roster';
import { SCORED_TYPES } from '@kettlehour/rules/scoreTypes';
import { prefillOf, soloWorkoutOf } from '@kettlehour/rules/timer/sessions';
import { formatDuration } from '@kettlehour/rules/typed';
import { useState } from 'react';
import { Panel } from '../../../../components';
import { useReadAgain } from '../../../../src/hooks/freshness';
import { useTimerHistory } from '../../../../src/hooks/timerHistory';
import { useFormats } from '../../../../src/i18n/formats';
import { useWords } from '../../../../src/i18n/words';
import { celebrateIfPr } from '../../../../src/stores/newResult';
import { reportQueued } from '../../../../src/stores/reportQueued';
import { queueSession } from '../../../../src/stores/timerSessions';
import { deepMemo } from '../../../../src/utils/deepMemo';
import { joinWithDots } from '../../../../src/utils/joinWithDots';
import { timerName } from '../../../../src/utils/timerText';
import ResultForm from '../../../common/results/ResultForm';
import ScoreTypeRow from '../ScoreTypeRow';
import ClassChoices from './ClassChoices';
import NameRow from './NameRow';
import ResultNotes from './ResultNotes';

const SoloForm = ({ session, reason, navigation }) => {
  const t = useWords();
  const formats = useFormats();
  const [chosenType, setChosenType] = useState();
  const workout = {
    ...soloWorkoutOf(session),
    ...(chosenType?.id === session.id && { scoreType: chosenType.scoreType }),
  };
  const saved = session.result?.scoreType === workout.scoreType ? session.result : undefined;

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
      key={`${session.id}/${session.elapsedSec}/${workout.scoreType}`}
      heading={timerName(session)}
      detail={joinWithDots(t('timer.solo'), formats.shortDay(session.date), formatDuration(session.elapsedSec))}
      workout={workout}
      saved={saved}
      prefill={
        saved ? undefined : { ...prefillOf(session, workout), rx: session.result?.rx, note: session.result?.note }
      }
      onSave={keepResult}
      onDone={leave}
      onDelete={session.result ? handleDelete : undefined}
    >
      <ResultNotes session={session} reason={reason} />
      <Panel>
        <ScoreTypeRow
          types={SCORED_TYPES}
          value={workout.scoreType}
          onChange={(scoreType) => setChosenType({ id: session.id, scoreType })}
        />
        <NameRow session={session} onSave={(named) => navigation.setParams({ session: edit(named) })} />
      </Panel>
      <ClassChoices
        at={session.at}
        onChoose={(part) => navigation.replace('ResultEntry', { ...part, timed: session })}
      />
    </ResultForm>
  );
};

// The history changes several times as the run that has just ended is saved.
const SteadyForm = deepMemo(SoloForm);

/** Result entry for a solo `session`. `reason` says why its class would not take the result. */
const TimerResultScreen = ({ navigation, route }) => {
  const { session: opened, reason } = route.params;
  const { sessions, query } = useTimerHistory();
  useReadAgain(query);
  const session = sessions.find(({ id }) => id === opened.id) ?? opened;
  return <SteadyForm session={session} reason={reason} navigation={navigation} />;
};

export default TimerResultScreen;
