import { ActionButton, Heading, Panel, PanelRow, toast } from '../../../../components';
import { useLogbookImports, useUndoImport } from '../../../../src/hooks/logbookImports';
import { useConfirm } from '../../../../src/hooks/questions';
import { useFormats } from '../../../../src/i18n/formats';
import { useWords } from '../../../../src/i18n/words';
import { phoneDate } from '../../../../src/utils/dateText';
import { joinWithDots } from '../../../../src/utils/joinWithDots';

const PastImport = ({ id, app, fileName, added: count, createdAt }) => {
  const t = useWords();
  const formats = useFormats();
  const confirm = useConfirm();
  const undo = useUndoImport(() => toast.success(t('progress.import.undone')));
  const handleUndo = async () => {
    const question = {
      title: t('progress.import.undoTitle'),
      message: t('progress.import.undoMessage', { count, app }),
      yes: t('progress.import.undoYes'),
    };
    if (await confirm(question)) undo.run(id);
  };
  const detail = joinWithDots(fileName, formats.date(phoneDate(createdAt)));
  return (
    <PanelRow title={t('progress.import.entriesFrom', { count, app })} detail={detail}>
      <ActionButton
        small
        kind="danger"
        title={t('progress.import.undo')}
        label={t('progress.import.undoLabel', { fileName })}
        busy={undo.busy}
        onPress={handleUndo}
      />
    </PanelRow>
  );
};

const PastImports = () => {
  const t = useWords();
  const { data: imports = [] } = useLogbookImports();
  if (imports.length === 0) return null;
  return (
    <>
      <Heading variant="caps" title={t('progress.import.past')} />
      <Panel>
        {imports.map((past) => (
          <PastImport key={past.id} {...past} />
        ))}
      </Panel>
    </>
  );
};

export default PastImports;
