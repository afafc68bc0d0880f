import { boxFatesInput } from '@kettlehour/rules/inputs/profile';
import { Loaded, SubmitButton } from '../../../components';
import { useLeaveBox, useHandOvers } from '../../../src/hooks/account';
import { useInputForm } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import BoxFate, { undecidedFate } from './BoxFate';
import Consequences from './Consequences';

/** `handOver` is given when the box has no other admin. */
const LeaveForm = ({ box, handOver }) => {
  const t = useWords();
  const depart = useLeaveBox();
  const undecided = handOver ? [handOver] : [];
  const form = useInputForm(boxFatesInput(undecided), { boxes: undecided.map(undecidedFate) }, ({ boxes }) =>
    depart.send(boxes[0] ?? {}),
  );
  const step = form.watch('boxes.0.way') === 'close' ? 'close' : 'leave';

  return (
    <>
      <Consequences step={step} name={box.name} />
      {handOver && <BoxFate form={form} index={0} box={handOver} />}
      <SubmitButton form={form} kind="danger" title={t(`account.${step}.action`)} />
    </>
  );
};

const LeaveBoxScreen = () => {
  const t = useWords();
  const { box } = useMe();
  const handOvers = useHandOvers();
  const handOver = handOvers.data?.find(({ id }) => id === box.id);

  return (
    <Page title={t('account.leave.title')}>
      <Loaded query={handOvers}>{() => <LeaveForm key={handOver?.id} box={box} handOver={handOver} />}</Loaded>
    </Page>
  );
};

export default LeaveBoxScreen;
