import { planInput } from '@kettlehour/rules/inputs/memberships';
import { likelyCurrency, priceText } from '@kettlehour/rules/prices';
import { useTranslation } from 'react-i18next';
import { ActionButton, confirm, SubmitButton, Text } from '../../../components';
import { useInputForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';
import { useAllPlans, usePlanWrites } from '../../../src/hooks/plans';
import Page from '../../common/Page';
import PlanFields from './PlanFields';

const valuesOf = (plan, usualCurrency) => ({
  name: plan?.name ?? '',
  price: plan ? priceText(plan) : '',
  currency: plan?.currency ?? usualCurrency,
  durationDays: String(plan?.durationDays ?? ''),
  classCount: String(plan?.classCount ?? ''),
  terms: plan?.terms ?? '',
});

const PlanFormScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { box } = useMe();
  const plan = params?.plan;
  const usualCurrency = useAllPlans().data?.[0]?.currency ?? likelyCurrency(box.timeZone);
  const { save, remove, restore } = usePlanWrites(plan?.id);
  const form = useInputForm(planInput, valuesOf(plan, usualCurrency), async (values) => {
    await save.send(values);
    navigation.goBack();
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

  const saleButton = () => {
    if (plan.archived)
      return { kind: 'soft', title: t('memberships.planForm.restore'), onPress: () => leaveAfter(restore) };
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
