import { scoreOfSession } from '@kettlehour/rules/timer/history';
import { formatDuration } from '@kettlehour/rules/typed';
import { memo } from 'react';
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

/** `entry` is its unsynced outbox entry, and `children` are its open part. `onOpen` gets its id, or null to close it. */
const SessionCard = ({ session, entry, isBest, onOpen, children }) => {
  const t = useWords();
  const formats = useFormats();
  const isOpen = Boolean(children);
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
        onPress={() => onOpen(isOpen ? null : session.id)}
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
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { paddingVertical: 12 },
  end: { alignItems: 'flex-end' },
});

export default memo(SessionCard);
