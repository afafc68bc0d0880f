import { withoutSpentTrials } from '@kettlehour/rules/planRules';
import { isUnusedDropIn } from '@kettlehour/rules/renewals';
import { useNavigation, useRoute } from '@react-navigation/native';
import { queueDismissal, useMyMemberships, useReminder, useRequestPlan } from '../../../src/hooks/memberships';
import { usePlans } from '../../../src/hooks/plans';
import { useWords } from '../../../src/i18n/words';
import Reminder from './Reminder';

/** The most urgent renewal reminder. With none, it leaves its place to `otherwise`. */
const RenewalBanner = ({ otherwise, onAnswered }) => {
  const t = useWords();
  const navigation = useNavigation();
  const mine = useMyMemberships();
  const plans = usePlans();
  const urgent = useReminder(mine);
  const request = useRequestPlan();
  const openPlans = useRoute().name !== 'Memberships' && (() => navigation.navigate('Memberships'));

  if (!mine.data) return null;
  if (!urgent) return otherwise;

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
