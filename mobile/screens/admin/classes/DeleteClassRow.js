import { PanelRow, Spinner } from '../../../components';
import { reportFailure } from '../../../src/hooks/server';
import { useDeleteClass } from '../../../src/hooks/timetable';
import { useWords } from '../../../src/i18n/words';
import { useConfirmedWrite } from '../../common/classes/useConfirmedWrite';

const DeleteClassRow = ({ sessionId, reach, onDeleted, ...row }) => {
  const t = useWords();
  const calls = useDeleteClass(sessionId);
  const remove = useConfirmedWrite('delete', calls);
  const busy = calls.preview.busy || calls.write.busy;

  const handlePress = async () => {
    if (await remove(reach).catch((error) => reportFailure(error, handlePress))) onDeleted();
  };

  return (
    <PanelRow
      tone="danger"
      title={t(`admin.classForm.delete.${reach.scope}`)}
      chevron={false}
      disabled={busy}
      onPress={handlePress}
      {...row}
    >
      {busy && <Spinner tone="danger" />}
    </PanelRow>
  );
};

export default DeleteClassRow;
