import { isLive } from '@kettlehour/rules/memberships';
import { withoutSpentTrials } from '@kettlehour/rules/planRules';
import { isUnusedDropIn } from '@kettlehour/rules/renewals';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { queueDismissal, useMyMemberships, useReminder, useRequestPlan } from '../../../src/hooks/memberships';
import { usePlans } from '../../../src/hooks/plans';
import { PENDING_ICON } from '../../common/memberships/membershipLook';
import Reminder from './Reminder';

const PlanPrompt = ({ memberships, otherwise, onPress }) => {
  const { t } = useTranslation();
  const { box } = useMe();
  const today = useBoxToday();
  if (memberships.some((membership) => isLive(membership, today))) return otherwise;

  const request = memberships.find(({ phase }) => phase === 'pending');
  if (request) {
    const title = t('memberships.prompt.pending', { name: request.name });
    return <Callout icon={PENDING_ICON} title={title} detail={t('memberships.payAtDesk')} onPress={onPress} />;
  }
  // Staff often hold no plan, and would never be rid of this.
  if (box.role !== 'member') return otherwise;
  return (
    <Callout
      tone="brand"
      icon="ticket-outline"
      title={t('memberships.prompt.title')}
      detail={t('memberships.prompt.detail')}
      onPress={onPress}
    />
  );
};

/**
 * The most urgent renewal reminder. Away from the plans, it also leads there someone who cannot book yet.
 * With nothing to say, it leaves its place to `otherwise`.
 */
const RenewalBanner = ({ otherwise, onAnswered }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mine = useMyMemberships();
  const plans = usePlans();
  const urgent = useReminder(mine);
  const request = useRequestPlan();
  const openPlans = useRoute().name !== 'Memberships' && (() => navigation.navigate('Memberships'));

  if (!mine.data) return null;
  if (!urgent) return openPlans && <PlanPrompt memberships={mine.data} otherwise={otherwise} onPress={openPlans} />;

  const handleDismiss = () => {
    onAnswered();
    queueDismissal(urgent);
  };
  const handleRenew = async () => (await request.run(urgent.planId)) && onAnswered();

  const isOffSale = plans.data && withoutSpentTrials(plans.data, mine.data).every(({ id }) => id !== urgent.planId);
  const action = isOffSale
    ? openPlans && { title: t('memberships.plans.title'), onPress: openPlans }
    : { title: t('memberships.reminder.renew'), disabled: request.busy, onPress: handleRenew };

  return (
    <Reminder
      key={urgent.id}
      membership={urgent}
      action={!isUnusedDropIn(urgent) && action}
      onDismiss={handleDismiss}
    />
  );
};

export default RenewalBanner;
