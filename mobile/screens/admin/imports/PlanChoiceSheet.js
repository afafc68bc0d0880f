import { planFormInput } from '@kettlehour/rules/inputs/memberships';
import { useState } from 'react';
import { ActionButton, Link, Loaded, Panel, Sheet, SubmitButton, Text } from '../../../components';
import { useInputForm } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import PlanRow from '../../common/memberships/PlanRow';
import PlanFields from '../memberships/PlanFields';
import { planValues } from '../memberships/planValues';

/** What a file's plan `name` stands for: one of the `plans` (a query), a new one, or none. */
const PlanChoiceSheet = ({ name, drafted, plans, onChoose, onClose }) => {
  const t = useWords();
  const { box } = useMe();
  const [isCreating, setCreating] = useState(plans.data?.length === 0);
  const values = { ...planValues(drafted, plans.data, box), name: drafted?.name ?? name };
  const form = useInputForm(planFormInput, values, (create) => onChoose({ create }));

  const renderPlans = (onSale) => (
    <Panel>
      {onSale.map((plan) => (
        <PlanRow key={plan.id} plan={plan} onPress={() => onChoose({ planId: plan.id })} />
      ))}
    </Panel>
  );

  return (
    <Sheet title={name || t('memberImport.plans.unnamed')} dirty={form.dirty} onClose={onClose}>
      <Text variant="detail" tone="inkSoft">
        {t(`memberImport.plans.${isCreating ? 'createHint' : 'question'}`)}
      </Text>
      {isCreating ? (
        <>
          <PlanFields form={form} />
          <SubmitButton form={form} title={t('memberImport.plans.use')} />
        </>
      ) : (
        <>
          <Loaded query={plans} rows={2}>
            {renderPlans}
          </Loaded>
          <ActionButton
            kind="soft"
            icon="plus"
            title={t('memberImport.plans.create')}
            onPress={() => setCreating(true)}
          />
        </>
      )}
      <Link title={t('memberImport.plans.without')} onPress={() => onChoose({})} />
    </Sheet>
  );
};

export default PlanChoiceSheet;
