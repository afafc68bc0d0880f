import { planFormInput } from '@kettlehour/rules/inputs/memberships';
import { ActionButton, SubmitButton, Text } from '../../../components';
import { useEditForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useReadAgain } from '../../../src/hooks/freshness';
import { useMe } from '../../../src/hooks/me';
import { useAllPlans, usePlanWrites } from '../../../src/hooks/plans';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import PlanFields from './PlanFields';
import { planValues } from './planValues';

const PlanFormScreen = ({ navigation, route: { params } }) => {
  const t = useWords();
  const { box } = useMe();
  const plans = useAllPlans();
  useReadAgain(plans);
  const plan = plans.data?.find(({ id }) => id === params?.plan?.id) ?? params?.plan;
  const { save, remove, restore } = usePlanWrites(plan?.id);
  const confirm = useConfirm(plan?.sold);
  const form = useEditForm(planFormInput, planValues(plan, plans.data, box), {
    isNew: !plan,
    // An amount means nothing without the currency that it was typed in.
    save: (changes, { priceMinor, currency }) =>
      save.send('priceMinor' in changes || 'currency' in changes ? { ...changes, priceMinor, currency } : changes),
    onDone: navigation.goBack,
  });
  useLeaveGuard(form);

  const leaveAfter = async (write) => (await write.run()) && navigation.goBack();

  const handleDelete = async () => {
    const question = {
      title: t('memberships.planForm.deleteTitle', { name: plan.name }),
      message: t('memberships.planForm.deleteMessage'),
      yes: t('common.delete'),
    };
    if (!(await confirm(question))) return;
    form.reset();
    await leaveAfter(remove);
  };

  const handleRestore = () =>
    form.submitTo(async (values) => {
      await form.saveChanges(values);
      await leaveAfter(restore);
    });

  const saleButton = () => {
    if (plan.archived) return { kind: 'soft', title: t('memberships.planForm.restore'), onPress: handleRestore };
    if (plan.sold)
      return { kind: 'danger', title: t('memberships.planForm.archive'), onPress: () => leaveAfter(remove) };
    return { kind: 'danger', title: t('memberships.planForm.delete'), onPress: handleDelete };
  };

  return (
    <Page
      title={t(plan ? 'memberships.planForm.edit' : 'memberships.adminPlans.add')}
      footer={<SubmitButton form={form} title={t(plan ? 'common.save' : 'memberships.planForm.create')} />}
    >
      {plan?.sold && (
        <Text variant="detail" tone="inkSoft">
          {t('memberships.planForm.soldHint')}
        </Text>
      )}
      <PlanFields form={form} isNew={!plan} />
      {plan && <ActionButton small busy={remove.busy || restore.busy} {...saleButton()} />}
    </Page>
  );
};

export default PlanFormScreen;
