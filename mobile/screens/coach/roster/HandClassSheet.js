import { isStaff } from '@kettlehour/rules/roles';
import { Avatar, Empty, Loaded, Panel, PanelRow, Sheet, Text, toast } from '../../../components';
import { usePeople } from '../../../src/hooks/people';
import { useConfirm } from '../../../src/hooks/questions';
import { reportFailure } from '../../../src/hooks/server';
import { useChangeClass } from '../../../src/hooks/timetable';
import { useWords } from '../../../src/i18n/words';
import { firstNameOf } from '../../../src/utils/personText';
import { writeIfAgreed } from '../../../src/utils/writeIfAgreed';
import ImpactList from '../../common/classes/ImpactList';
import { useDesk } from './DeskContext';

const HandClassSheet = ({ onClose }) => {
  const { session } = useDesk();
  const t = useWords('coach.handOver');
  const people = usePeople();
  const confirm = useConfirm(session.coachId);
  const calls = useChangeClass(session.id, ({ coach }) => toast.success(t('done', { name: coach.name })));
  const colleagues = people.data?.filter(({ id, role }) => isStaff(role) && id !== session.coachId);

  const handleChoose = async (colleague) => {
    const agrees = (impact) =>
      confirm({
        title: t('question', { name: colleague.name }),
        message: t('told', { name: firstNameOf(colleague), count: impact.people }),
        details: impact.untold && <ImpactList untold={impact.untold} />,
        yes: t('yes'),
        kind: 'main',
      });
    try {
      if (await writeIfAgreed(calls, { coachId: colleague.id }, agrees)) onClose();
    } catch (error) {
      reportFailure(error, () => handleChoose(colleague));
    }
  };

  const renderColleagues = () => (
    <>
      <Text tone="inkSoft">{t('onlyThis')}</Text>
      <Panel>
        {colleagues.map((colleague) => (
          <PanelRow
            key={colleague.id}
            picture={<Avatar person={colleague} />}
            title={colleague.name}
            disabled={calls.preview.busy || calls.write.busy}
            onPress={() => handleChoose(colleague)}
          />
        ))}
      </Panel>
    </>
  );

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Loaded query={people} rows={2}>
        {() =>
          colleagues.length > 0 ? (
            renderColleagues()
          ) : (
            <Empty icon="whistle-outline" title={t('alone')} hint={t('aloneHint')} />
          )
        }
      </Loaded>
    </Sheet>
  );
};

export default HandClassSheet;
