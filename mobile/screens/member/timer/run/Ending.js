import { reopen, runState } from '@kettlehour/rules/timer/engine';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Column, confirm, Icon, Row, Text } from '../../../../components';
import { useUnsentWrite } from '../../../../src/hooks/outbox';
import { useRunState } from '../../../../src/hooks/timer';
import { reopenRun } from '../../../../src/stores/timer';
import { sessionRecord } from '../../../../src/stores/timerSessions';
import { lapContext } from '../../../../src/utils/timerText';
import Tally from './Tally';

const SAVE_STATES = {
  waiting: { icon: 'cloud-upload-outline', words: 'common.sync.onPhone' },
  refused: { icon: 'cloud-alert-outline', words: 'common.sync.refused' },
  sent: { icon: 'check-circle', words: 'timer.run.saved' },
};

const Ending = ({ run, narrow, onLogResult, onClose }) => {
  const { t } = useTranslation();
  const { roundsDone } = useRunState(run, 'roundsDone');
  const { icon, words } = SAVE_STATES[useUnsentWrite(sessionRecord(run.id))?.state ?? 'sent'];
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
      <ActionButton kind="onHero" title={t('timer.logResult')} onPress={onLogResult} />
      <Row gap={10}>
        {hadTimeLeft && <ActionButton grow kind="glass" title={t('timer.run.notDone')} onPress={handleKeepGoing} />}
        <ActionButton grow kind="glass" title={t('common.done')} onPress={onClose} />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({ saved: { justifyContent: 'center', marginBottom: 10 } });

export default Ending;
