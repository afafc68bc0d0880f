import { timerSettingsInput } from '@kettlehour/rules/inputs/timer';
import { useWatch } from 'react-hook-form';
import PlanEditor from '../../common/intervals/PlanEditor';
import PlanStrip from '../../common/intervals/PlanStrip';

const intervalsInput = timerSettingsInput('intervals');

const IntervalFields = ({ form }) => {
  const blocks = useWatch({ control: form.control, name: 'blocks' });
  if (!blocks) return null;
  const { data: config } = intervalsInput.safeParse({ blocks, leadIn: 0 });
  return (
    <>
      <PlanEditor form={form} />
      <PlanStrip timer={config && { mode: 'intervals', config }} />
    </>
  );
};

export default IntervalFields;
