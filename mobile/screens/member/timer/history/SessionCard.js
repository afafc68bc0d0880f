import { scoreOfSession } from '@kettlehour/rules/timer/history';
import { formatDuration } from '@kettlehour/rules/typed';
import { StyleSheet } from 'react-native';
import { Card, Column, PanelRow, StatusPill, Text } from '../../../../components';
import { useFormats } from '../../../../src/i18n/formats';
import { useWords } from '../../../../src/i18n/words';
import { phoneTime } from '../../../../src/utils/dateText';
import { joinWithDots } from '../../../../src/utils/joinWithDots';
import { formatRx, formatScore } from '../../../../src/utils/scoreText';
import { lapContext, modeName, timerName } from '../../../../src/utils/timerText';
import SyncPill from '../../../common/SyncPill';
import { MODE_ICONS } from '../looks';
import SessionDetail from './SessionDetail';

const SessionCard = ({ session, history, isOpen, onToggle }) => {
  const t = useWords();
  const formats = useFormats();
  const entry = history.entryOf(session);
  const isBest = history.bestIds.has(session.id);
  const score = scoreOfSession(session);
  const figure = score ? formatScore(score) : formatDuration(session.elapsedSec);
  const rounds =
    session.roundsDone > 0 && t('timer.rounds', { count: session.roundsDone, context: lapContext(session) });
  const kind = session.title ? modeName(session.mode) : t('timer.solo');
  const facts = [
    formats.time(phoneTime(session.at)),
    session.sessionId ? t('timer.history.inClass') : kind,
    score ? formatRx(score) : rounds,
  ];
  return (
    <Card role="group" aria-label={timerName(session)} style={styles.card}>
      <PanelRow
        icon={MODE_ICONS[session.mode]}
        title={timerName(session)}
        detail={joinWithDots(...facts)}
        chevron={false}
        aria-expanded={isOpen}
        onPress={onToggle}
        style={styles.row}
      >
        <Column gap={2} style={styles.end}>
          <Text variant="figure" size={score?.capped ? 20 : 27}>
            {figure}
          </Text>
          {isBest && <StatusPill icon="star" tone="positive" title={t('timer.history.best')} />}
          <SyncPill entry={entry} />
        </Column>
      </PanelRow>
      {isOpen && <SessionDetail key={session.id} session={session} entry={entry} history={history} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { paddingVertical: 12 },
  end: { alignItems: 'flex-end' },
});

export default SessionCard;
