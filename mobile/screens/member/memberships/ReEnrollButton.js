import { ActionButton } from '../../../components';
import { useRequestPlan } from '../../../src/hooks/memberships';
import { useWords } from '../../../src/i18n/words';

const ReEnrollButton = ({ membership: { planId, name }, ...button }) => {
  const t = useWords();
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
