import { PanelRow } from '../../../components';
import { planSummary } from '../../../src/utils/membershipText';
import { planIcon } from './membershipLook';
import Price from './Price';

/** A plan, or a membership as it was sold. `note` is a second line of detail. */
const PlanRow = ({ plan, note, ...row }) => (
  <PanelRow
    icon={planIcon(plan)}
    tone={plan.archived ? 'inkSoft' : 'brand'}
    title={plan.name}
    detail={note ? `${planSummary(plan)}\n${note}` : planSummary(plan)}
    {...row}
  >
    <Price of={plan} tone={plan.archived ? 'inkFaint' : 'ink'} />
  </PanelRow>
);

export default PlanRow;
