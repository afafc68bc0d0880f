import { Empty } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const NoPlans = ({ onAdd }) => {
  const t = useWords();
  return (
    <Empty
      icon="ticket-outline"
      title={t('memberships.adminPlans.empty')}
      hint={t('memberships.adminPlans.emptyHint')}
      action={{ title: t('memberships.adminPlans.add'), icon: 'plus', onPress: onAdd }}
    />
  );
};

export default NoPlans;
