import { isLive } from '@kettlehour/rules/memberships';
import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../../components';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useMyMemberships } from '../../../src/hooks/memberships';
import { useWords } from '../../../src/i18n/words';
import { PENDING_ICON } from '../../common/memberships/membershipLook';

/** Leads someone who cannot book yet to the plans. For anyone else, it leaves its place to `otherwise`. */
const PlanPrompt = ({ otherwise }) => {
  const t = useWords();
  const navigation = useNavigation();
  const { box } = useMe();
  const today = useBoxToday();
  const { data: memberships } = useMyMemberships();
  if (!memberships) return null;
  if (memberships.some((membership) => isLive(membership, today))) return otherwise;

  const openPlans = () => navigation.navigate('Memberships');
  const request = memberships.find(({ phase }) => phase === 'pending');
  if (request) {
    const title = t('memberships.prompt.pending', { name: request.name });
    return <Callout icon={PENDING_ICON} title={title} detail={t('memberships.payAtDesk')} onPress={openPlans} />;
  }
  // Staff often hold no plan, and would never be rid of this.
  if (box.role !== 'member') return otherwise;
  return (
    <Callout
      tone="brand"
      icon="ticket-outline"
      title={t('memberships.prompt.title')}
      detail={t('memberships.prompt.detail')}
      onPress={openPlans}
    />
  );
};

export default PlanPrompt;
