import { PanelRow, useIsNarrow } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { balanceText, periodText, weekText } from '../../../src/utils/membershipText';
import { PENDING_ICON, phaseTone, planIcon } from './membershipLook';
import PhasePill from './PhasePill';

/** A `bare` one leaves out its pill, to make room for a button beside it. */
const MembershipRow = ({ membership, bare, ...row }) => {
  const formats = useFormats();
  const today = useBoxToday();
  const isNarrow = useIsNarrow();
  const icon = membership.phase === 'pending' ? PENDING_ICON : planIcon(membership);
  return (
    <PanelRow
      icon={isNarrow ? undefined : icon}
      tone={phaseTone(membership)}
      title={membership.name}
      detail={joinWithDots(balanceText(membership), weekText(membership), periodText(membership, today, formats))}
      chevron={false}
      pill={!bare && <PhasePill membership={membership} />}
      {...row}
    />
  );
};

export default MembershipRow;
