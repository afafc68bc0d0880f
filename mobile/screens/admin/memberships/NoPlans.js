import { useTranslation } from 'react-i18next';
import { Empty } from '../../../components';

const NoPlans = ({ onAdd }) => {
  const { t } = useTranslation();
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
