import { sumOf } from '@kettlehour/rules/lists';
import { scoreOfSession, timerOf, withText } from '@kettlehour/rules/timer/history';
import { scoreTypeOfTimer } from '@kettlehour/rules/timer/modes';
import { scoreTypeOfSession, timedSecOf } from '@kettlehour/rules/timer/sessions';
import { workSplitSecOf } from '@kettlehour/rules/timer/splits';
import { formatDuration } from '@kettlehour/rules/typed';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton, Column, IconButton, Link, Row, Text, useIsNarrow } from '../../../../components';
import { useConfirm } from '../../../../src/hooks/questions';
import { useSavedTimers } from '../../../../src/hooks/savedTimers';
import { startTimer, useResultRoute } from '../../../../src/hooks/timer';
import { useLastAttempt } from '../../../../src/hooks/timerHistory';
import { useWords } from '../../../../src/i18n/words';
import { reportQueued } from '../../../../src/stores/reportQueued';
import { queueSession } from '../../../../src/stores/timerSessions';
import { themedStyles } from '../../../../src/theme';
import { joinWithDots } from '../../../../src/utils/joinWithDots';
import { lapContext, modeName, timerFormat, timerName } from '../../../../src/utils/timerText';
import LastAttempt from './LastAttempt';
import SessionBlocks from './SessionBlocks';
import SplitsSheet from './SplitsSheet';

/** What the card's own row leaves out. */
const factsOf = (session, t) => {
  const { title, elapsedSec, config } = session;
  const score = scoreOfSession(session);
  const splits = workSplitSecOf(session);
  const time = (name, seconds, more) =>
    t(`timer.history.${name}`, { time: formatDuration(Math.round(seconds)), ...more });
  const sum = scoreTypeOfTimer(session) === 'time' && timedSecOf(session);
  return [
    title && !config.blocks && timerFormat(session) !== modeName(session.mode) && timerFormat(session),
    score && elapsedSec > 0 && score.scoreSec !== elapsedSec && time('elapsed', elapsedSec),
    splits.length === 1 && !config.blocks && time('split', splits[0], { number: 1, context: lapContext(session) }),
    splits.length > 1 && sum && sum !== score?.scoreSec && time('sum', sum),
    splits.length > 1 && scoreTypeOfSession(session) !== 'hold' && time('fastest', Math.min(...splits)),
    splits.length > 1 && time('average', sumOf(splits) / splits.length),
  ].filter(Boolean);
};

/** The open part of a session's card. `entry` is its unsynced outbox entry. */
const SessionDetail = ({ session, entry, history }) => {
  const t = useWords();
  const confirm = useConfirm(Boolean(session.classResult));
  const styles = useStyles();
  const navigation = useNavigation();
  const resultRoute = useResultRoute();
  const saved = useSavedTimers();
  const isNarrow = useIsNarrow();
  const last = useLastAttempt(session, history);
  const [showsSplits, setShowsSplits] = useState(false);
  const facts = factsOf(session, t);

  const handleDelete = async () => {
    const agreed = await confirm({
      title: t('timer.history.deleteTitle', { name: timerName(session) }),
      message: t(session.classResult ? 'timer.history.deleteLinkedMessage' : 'timer.history.deleteMessage'),
      yes: t('common.delete'),
    });
    if (agreed) reportQueued([queueSession('remove', session)]);
  };

  const handleUnlink = async () => {
    const agreed = await confirm({
      title: t('timer.history.unlinkTitle'),
      message: t(session.classResult ? 'timer.history.unlinkScoredMessage' : 'timer.history.unlinkMessage'),
      yes: t('timer.history.unlinkYes'),
      kind: 'main',
    });
    const solo = { ...session, sessionId: null, result: session.result ?? session.classResult };
    if (agreed) reportQueued([queueSession('edit', solo)]);
  };

  return (
    <Column gap={10} style={styles.detail}>
      <SessionBlocks session={session} />
      {facts.length + session.splits.length > 0 && (
        <Row>
          <Text variant="meta" tone="inkSoft" grow>
            {joinWithDots(...facts)}
          </Text>
          {session.splits.length > 0 && (
            <Link title={t('timer.splits.title')} onPress={() => setShowsSplits(true)} style={styles.link} />
          )}
        </Row>
      )}
      {showsSplits && <SplitsSheet session={session} last={last} onClose={() => setShowsSplits(false)} />}
      {last && <LastAttempt session={session} last={last} />}
      {entry?.reason && (
        <Text variant="label" tone="danger">
          {entry.reason}
        </Text>
      )}
      <Row>
        <ActionButton
          small
          grow
          kind="soft"
          icon={isNarrow ? undefined : 'replay'}
          title={t('timer.history.runAgain')}
          onPress={() => startTimer(withText(timerOf(session), saved))}
        />
        <ActionButton
          small
          grow
          kind="plain"
          title={t(scoreOfSession(session) ? 'timer.history.editResult' : 'timer.logResult')}
          onPress={() => navigation.navigate(...resultRoute(session))}
        />
        <IconButton
          icon="trash-can-outline"
          size={20}
          tone="danger"
          label={t('timer.history.delete')}
          onPress={handleDelete}
          style={styles.delete}
        />
      </Row>
      {session.sessionId && (
        <ActionButton
          small
          kind="plain"
          icon="link-variant-off"
          title={t('timer.history.unlink')}
          onPress={handleUnlink}
        />
      )}
    </Column>
  );
};

const useStyles = themedStyles(({ tints, radii }) => ({
  detail: { paddingHorizontal: 14, paddingBottom: 14 },
  link: { marginVertical: -10 },
  delete: { borderRadius: radii.button, backgroundColor: tints.danger.soft },
}));

export default SessionDetail;
