import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components';
import { phaseTone } from './membershipLook';

const PhasePill = ({ membership, tone = phaseTone(membership) }) => {
  const { t } = useTranslation();
  return <StatusPill tone={tone} title={t(`memberships.phases.${membership.phase}`)} />;
};

export default PhasePill;
