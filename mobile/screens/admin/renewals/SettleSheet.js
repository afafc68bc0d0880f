import { debtPayer, saleRefusal } from '@kettlehour/rules/booking/debts';
import { isSpentTrial } from '@kettlehour/rules/planRules';
import { formatPrice } from '@kettlehour/rules/prices';
import { requestFor } from '@kettlehour/rules/renewalsDue';
import { dateIn } from '@kettlehour/rules/time';
import { ActionButton, Heading, Loaded, Panel, Sheet, Spinner, Text } from '../../../components';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { usePersonMemberships } from '../../../src/hooks/memberships';
import { useAllPlans } from '../../../src/hooks/plans';
import { useConfirm } from '../../../src/hooks/questions';
import { useSettle, useWaive } from '../../../src/hooks/renewals';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { classOnDay } from '../../../src/utils/classText';
import PlanRow from '../../common/memberships/PlanRow';

const SettleSheet = ({ visit, onClose }) => {
  const t = useWords();
  const formats = useFormats();
  const { box } = useMe();
  const today = useBoxToday();
  const { name } = visit.member;
  const held = usePersonMemberships(visit.member.id);
  const plans = useAllPlans();
  const confirm = useConfirm(plans.data?.map(formatPrice));
  const settle = useSettle();
  const waive = useWaive();
  const isBusy = settle.busy || waive.busy;

  const finish = async (write, planId) => (await write.run({ ...visit, planId })) && onClose();

  const handleSell = async (planId, sold) => {
    const title = t('renewals.owing.sellTitle', { name, price: formatPrice(sold) });
    const message = t('renewals.owing.sellMessage', { plan: sold.name });
    if (await confirm({ title, message, yes: t('renewals.paid'), kind: 'main' })) finish(settle, planId);
  };

  const handleWaive = async () => {
    const message = t('renewals.owing.waiveMessage', { name });
    if (await confirm({ title: t('renewals.owing.waiveTitle'), message, yes: t('renewals.owing.waiveYes') }))
      finish(waive);
  };

  const renderChoices = (memberships, allPlans) => {
    const charge = { date: dateIn(visit.start, box.timeZone), type: visit.type };
    const payer = debtPayer(memberships, charge, today);
    const onSale = allPlans.filter(
      (plan) =>
        !plan.archived &&
        !saleRefusal(plan, memberships, charge) &&
        !isSpentTrial({ ...plan, planId: plan.id }, memberships),
    );
    const renderPlan = (plan) => {
      const sold = requestFor(plan.id, memberships) ?? plan;
      return <PlanRow key={plan.id} plan={sold} disabled={isBusy} onPress={() => handleSell(plan.id, sold)} />;
    };
    return (
      <>
        {payer && (
          <ActionButton
            title={t('renewals.owing.held', { name: payer.name })}
            disabled={isBusy}
            onPress={() => finish(settle)}
          />
        )}
        {onSale.length > 0 && (
          <>
            <Heading variant="caps" title={t('renewals.owing.sell')} />
            <Panel>{onSale.map(renderPlan)}</Panel>
            <Text variant="detail" tone="inkSoft">
              {t('renewals.owing.sellHint')}
            </Text>
          </>
        )}
      </>
    );
  };

  return (
    <Sheet title={name} onClose={onClose}>
      <Text tone="inkSoft">{classOnDay(visit, box.timeZone, formats)}</Text>
      <Loaded query={held} rows={2}>
        {(memberships) => (
          <Loaded query={plans} rows={2}>
            {(allPlans) => renderChoices(memberships, allPlans)}
          </Loaded>
        )}
      </Loaded>
      {settle.busy ? (
        <Spinner />
      ) : (
        <ActionButton kind="plain" title={t('renewals.owing.waive')} busy={waive.busy} onPress={handleWaive} />
      )}
    </Sheet>
  );
};

export default SettleSheet;
