import { scoreOfSession } from '@kettlehour/rules/timer/history';
import { runsIntoNext, withoutSplit } from '@kettlehour/rules/timer/splits';
import { formatDuration } from '@kettlehour/rules/typed';
import { StyleSheet } from 'react-native';
import { IconButton, Panel, PanelRow, Sheet, Text } from '../../../../components';
import { useConfirm } from '../../../../src/hooks/questions';
import { useWords } from '../../../../src/i18n/words';
import { reportQueued } from '../../../../src/stores/reportQueued';
import { queueSession } from '../../../../src/stores/timerSessions';
import { splitNames } from '../../../../src/utils/timerText';

/** Every split beside that of the `last` attempt, with a way to remove a stray one. */
const SplitsSheet = ({ session, last, onClose }) => {
  const t = useWords();
  const confirm = useConfirm(session.splits, session.title, session.sessionId, session.result);
  const names = splitNames(session);

  const handleRemove = async (index) => {
    const agreed = await confirm({
      title: t('timer.splits.removeTitle', { time: formatDuration(session.splits[index]) }),
      message: [
        t(runsIntoNext(session, index) ? 'timer.splits.merges' : 'timer.splits.goes'),
        scoreOfSession(session) && t('timer.splits.resultStays'),
      ]
        .filter(Boolean)
        .join(' '),
      yes: t('timer.splits.removeYes'),
    });
    if (!agreed) return;
    reportQueued([queueSession('edit', withoutSplit(session, index))]);
    if (session.splits.length === 1) onClose();
  };

  return (
    <Sheet title={t('timer.splits.title')} onClose={onClose}>
      <Panel>
        {session.splits.map((sec, index) => (
          <PanelRow
            key={index}
            title={names[index]}
            detail={index < last?.splits.length && t('timer.splits.last', { time: formatDuration(last.splits[index]) })}
            style={styles.row}
          >
            <Text variant="figure">{formatDuration(sec)}</Text>
            <IconButton
              icon="trash-can-outline"
              size={20}
              tone="inkSoft"
              label={t('timer.splits.remove', { name: names[index] })}
              onPress={() => handleRemove(index)}
            />
          </PanelRow>
        ))}
      </Panel>
    </Sheet>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: 6, paddingRight: 4 } });

export default SplitsSheet;
