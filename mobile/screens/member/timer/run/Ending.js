import { reopen, runState } from '@kettlehour/rules/timer/engine';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Column, confirm, Icon, Row, Text } from '../../../../components';
import { useRunState } from '../../../../src/hooks/timer';
import { reopenRun } from '../../../../src/stores/timer';
import { lapContext } from '../../../../src/utils/timerText';
import Tally from './Tally';

const Ending = ({ run, narrow, onLogResult, onClose }) => {
  const { t } = useTranslation();
  const { roundsDone } = useRunState(run, 'roundsDone');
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
          <Icon name="check-circle" size={17} tone="onHero" />
          <Text variant="action" tone="onHero">
            {t('timer.run.saved')}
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
