import { useNavigation } from '@react-navigation/native';
import { ActionButton, Column, Sheet, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useOpenAt } from '../../../src/hooks/place';
import { useConfirm } from '../../../src/hooks/questions';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { LOGS, removeRow } from '../../../src/stores/progress';
import { reportQueued } from '../../../src/stores/reportQueued';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { describeEntry, entryTitle } from '../../../src/utils/logbookText';
import ResultDetails from '../../common/results/ResultDetails';

/** An entry that was not typed. It is changed where its result is, or deleted here once that is out of reach. */
const ResultSheet = ({ entry, onClose }) => {
  const t = useWords();
  const formats = useFormats();
  const navigation = useNavigation();
  const openAt = useOpenAt();
  const confirm = useConfirm();
  const { source, boxId, sessionId } = entry;
  const box = useMe().boxes.find(({ id }) => id === boxId);
  const name = entryTitle(entry);
  const date = formats.date(entry.date);
  const { figure, caption } = describeEntry(entry, { name });

  const handleOpen = () => {
    onClose();
    if (box) openAt({ boxId }, 'ClassDetail', { sessionId });
    else navigation.navigate('TimerHistory');
  };
  const handleDelete = async () => {
    const title = t('progress.entry.summary', { name, amount: figure, date });
    if (!(await confirm({ title: t('progress.entry.deleteTitle'), message: title, yes: t('common.delete') }))) return;
    onClose();
    reportQueued([removeRow(LOGS.entries, entry, t('progress.entry.removal', { title }))], t('progress.entry.deleted'));
  };

  return (
    <Sheet title={name} onClose={onClose}>
      <Column gap={2}>
        <Text variant="caps" tone="inkFaint">
          {joinWithDots(date, box?.name, source === 'import' && t('progress.import.mark'))}
        </Text>
        {figure !== '' && (
          <Text variant="figure" size={46}>
            {figure}
          </Text>
        )}
        <ResultDetails result={entry} lead={caption} />
        {entry.scoreType && entry.scoreText?.length > figure.length && (
          <Text variant="detail" tone="inkSoft">
            {t('progress.import.inFile', { words: entry.scoreText })}
          </Text>
        )}
      </Column>
      {box || source === 'solo' ? (
        <ActionButton
          kind="soft"
          title={t(box ? 'progress.log.openClass' : 'progress.log.openTimer')}
          onPress={handleOpen}
        />
      ) : (
        <ActionButton small kind="danger" title={t('progress.entry.delete')} onPress={handleDelete} />
      )}
    </Sheet>
  );
};

export default ResultSheet;
