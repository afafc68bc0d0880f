import { PanelRow, useIsNarrow } from '../../../components';
import { planSummary } from '../../../src/utils/membershipText';
import { planIcon } from './membershipLook';
import Price from './Price';

/** A plan, or a membership as it was sold. `note` is a second line of detail. */
const PlanRow = ({ plan, note, ...row }) => {
  const isNarrow = useIsNarrow();
  return (
    <PanelRow
      icon={isNarrow ? undefined : planIcon(plan)}
      tone={plan.archived ? 'inkSoft' : 'brand'}
      title={plan.name}
      detail={note ? `${planSummary(plan)}\n${note}` : planSummary(plan)}
      {...row}
    >
      <Price of={plan} tone={plan.archived ? 'inkFaint' : 'ink'} />
    </PanelRow>
  );
};

export default PlanRow;
