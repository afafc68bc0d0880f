import { ActionButton, Callout, Column, Sheet, Text } from '../../../components';
import { useRequestPlan, useWithdraw } from '../../../src/hooks/memberships';
import { useWords } from '../../../src/i18n/words';
import { lengthText } from '../../../src/utils/membershipText';
import Facts from '../../common/memberships/Facts';
import { PENDING_ICON } from '../../common/memberships/membershipLook';
import Price from '../../common/memberships/Price';
import { ruleFacts } from '../../common/memberships/ruleFacts';

/** A plan's price and terms. With a `pending` request it shows them as they were when that was made. */
const PlanSheet = ({ plan, pending, onClose }) => {
  const t = useWords();
  const request = useRequestPlan();
  const withdraw = useWithdraw();
  const offer = pending ?? plan;
  const { name, classCount, classesPerWeek, terms } = offer;
  const closingAfter = (write, input) => async () => (await write.run(input)) && onClose();

  const facts = [
    { label: t('memberships.detail.price'), value: <Price of={offer} size={28} tone="highlight" /> },
    // With a weekly limit alone, "Unlimited" would mislead.
    (classCount || !classesPerWeek) && {
      label: t('memberships.plans.classes'),
      value: classCount ? String(classCount) : t('memberships.unlimited'),
    },
    { label: t('memberships.plans.validFor'), value: lengthText(offer) },
    ...ruleFacts(offer),
  ].filter(Boolean);

  return (
    <Sheet title={name} onClose={onClose}>
      <Facts facts={facts} />
      {terms !== '' && (
        <Column gap={4}>
          <Text variant="caps" tone="inkFaint">
            {t('memberships.plans.terms')}
          </Text>
          <Text>{terms}</Text>
        </Column>
      )}
      {pending ? (
        <>
          <Callout icon={PENDING_ICON} title={t('memberships.requested')} detail={t('memberships.payAtDesk')} />
          <ActionButton
            kind="danger"
            title={t('memberships.plans.withdraw')}
            busy={withdraw.busy}
            onPress={closingAfter(withdraw, pending)}
          />
        </>
      ) : (
        <>
          <ActionButton
            title={t('memberships.plans.request')}
            busy={request.busy}
            onPress={closingAfter(request, plan.id)}
          />
          <Text variant="detail" tone="inkFaint" center>
            {t('memberships.plans.requestHint')}
          </Text>
        </>
      )}
    </Sheet>
  );
};

export default PlanSheet;
