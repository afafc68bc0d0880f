import { partAfter } from '@kettlehour/rules/parts';
import { reopen, runState } from '@kettlehour/rules/timer/engine';
import { countsReps } from '@kettlehour/rules/timer/plan';
import { StyleSheet } from 'react-native';
import { ActionButton, Column, confirm, Icon, Row, Text } from '../../../../components';
import { useUnsentWrite } from '../../../../src/hooks/outbox';
import { useLinkedPart, useRunState } from '../../../../src/hooks/timer';
import { useWords } from '../../../../src/i18n/words';
import { openScreen } from '../../../../src/stores/place';
import { reopenRun } from '../../../../src/stores/timer';
import { sessionRecord } from '../../../../src/stores/timerSessions';
import { lapContext } from '../../../../src/utils/timerText';
import { partParams } from '../../../common/classes/partParams';
import RepCounter from './RepCounter';
import Tally from './Tally';

const SAVE_STATES = {
  waiting: { icon: 'cloud-upload-outline', words: 'common.sync.onPhone' },
  refused: { icon: 'cloud-alert-outline', words: 'common.sync.refused' },
  sent: { icon: 'check-circle', words: 'timer.run.saved' },
};

const Ending = ({ run, phase, step, narrow, onOpenRounds, onLogResult, onClose }) => {
  const t = useWords();
  const { roundsDone } = useRunState(run, 'roundsDone');
  const { icon, words } = SAVE_STATES[useUnsentWrite(sessionRecord(run.id))?.state ?? 'sent'];
  const part = useLinkedPart()(run);
  // After a scored part, the next is offered once its result is logged.
  const next = !onLogResult && part && partAfter(part);
  const hadTimeLeft = runState(reopen(run), run.finishedAt).phase !== 'done';

  const handleKeepGoing = async () => {
    const question = { title: t('timer.run.notDoneTitle'), message: t('timer.run.notDoneMessage'), kind: 'main' };
    if (await confirm({ ...question, yes: t('timer.run.notDone') })) reopenRun(run);
  };

  return (
    <Column gap={10}>
      <Column>
        {roundsDone > 0 && (
          <Tally narrow={narrow}>{t('timer.rounds', { count: roundsDone, context: lapContext(run) })}</Tally>
        )}
        <Row gap={5} style={styles.saved}>
          <Icon name={icon} size={17} tone="onHero" />
          <Text variant="action" tone="onHero">
            {t(words)}
          </Text>
        </Row>
      </Column>
      {countsReps(run) && <RepCounter run={run} phase={phase} step={step} onOpenRounds={onOpenRounds} />}
      {onLogResult && <ActionButton kind="onHero" title={t('timer.logResult')} onPress={onLogResult} />}
      {next && (
        <ActionButton
          kind="onHero"
          title={t('timer.nextPart', { title: next.workout.title })}
          onPress={() => openScreen('TimerSetup', partParams(next))}
        />
      )}
      <Row gap={10}>
        {hadTimeLeft && <ActionButton grow kind="glass" title={t('timer.run.notDone')} onPress={handleKeepGoing} />}
        <ActionButton grow kind="glass" title={t('common.done')} onPress={onClose} />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({ saved: { justifyContent: 'center', marginBottom: 10 } });

export default Ending;
