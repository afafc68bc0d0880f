import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components';
import { useRequestPlan } from '../../../src/hooks/memberships';

const ReEnrollButton = ({ membership: { planId, name }, ...button }) => {
  const { t } = useTranslation();
  const request = useRequestPlan();
  return (
    <ActionButton
      small
      title={t('memberships.reEnroll')}
      label={t('memberships.reEnrollIn', { name })}
      busy={request.busy}
      onPress={() => request.run(planId)}
      {...button}
    />
  );
};

export default ReEnrollButton;
