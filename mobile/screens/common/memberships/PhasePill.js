import { StatusPill } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { phaseTone } from './membershipLook';

const PhasePill = ({ membership, tone = phaseTone(membership) }) => {
  const t = useWords();
  return <StatusPill tone={tone} title={t(`memberships.phases.${membership.phase}`)} />;
};

export default PhasePill;
