import { useTranslation } from 'react-i18next';
import { PanelRow, Spinner } from '../../../components';
import { reportFailure } from '../../../src/hooks/server';
import { useDeleteClass } from '../../../src/hooks/timetable';
import { confirmImpact } from './confirmImpact';

const DeleteClassRow = ({ sessionId, reach, onDeleted, ...row }) => {
  const { t } = useTranslation();
  const { preview, remove } = useDeleteClass(sessionId, reach);
  const busy = preview.busy || remove.busy;

  const handlePress = async () => {
    const impact = await preview.send().catch((error) => reportFailure(error, handlePress));
    if (impact && (await confirmImpact('delete', impact)) && (await remove.run())) onDeleted();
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
