import { grantInput } from '@kettlehour/rules/inputs/memberships';
import { lastDay, usualGrant } from '@kettlehour/rules/memberships';
import { formatPrice } from '@kettlehour/rules/prices';
import { useNavigation } from '@react-navigation/native';
import { Loaded, SelectField, Sheet, SubmitButton, Text } from '../../../components';
import { useInputForm } from '../../../src/hooks/forms';
import { useBoxToday } from '../../../src/hooks/me';
import { useGrant } from '../../../src/hooks/memberships';
import { useGrantablePlans } from '../../../src/hooks/plans';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import NoPlans from './NoPlans';
import PeriodFields from './PeriodFields';

const BLANK = { planId: '', start: null, end: null, classesLeft: '', note: '' };

const GrantSheet = ({ userId, memberships, onClose }) => {
  const t = useWords();
  const formats = useFormats();
  const navigation = useNavigation();
  const today = useBoxToday();
  const plans = useGrantablePlans();
  const grant = useGrant(userId);
  const planOf = ({ planId }) => plans.data?.find(({ id }) => id === planId);

  const form = useInputForm(grantInput, BLANK, (typed) =>
    // A balance typed for a pass stays behind when an unlimited plan is chosen instead.
    grant.send(planOf(typed)?.classCount ? typed : { ...typed, classesLeft: null }).then(onClose),
  );
  const values = form.watch();
  const plan = planOf(values);
  const usual = plan && usualGrant({ ...plan, planId: plan.id }, values, memberships, today);
  const last = plan && (values.end ?? lastDay(usual));

  const handleAddPlan = () => {
    onClose();
    navigation.navigate('AdminPlanForm');
  };

  const renderForm = (onSale) => {
    if (onSale.length === 0) return <NoPlans onAdd={handleAddPlan} />;
    return (
      <>
        <SelectField
          form={form}
          name="planId"
          label={t('memberships.manage.plan')}
          hint={plan && t('memberships.manage.grantHint')}
          icon="ticket-outline"
          options={onSale.map((each) => ({ value: each.id, title: joinWithDots(each.name, formatPrice(each)) }))}
        />
        {plan && <PeriodFields form={form} counted={plan.classCount !== null} usual={usual} />}
        {last < today && (
          <Text variant="detail" tone="waiting">
            {t('memberships.manage.alreadyOver', { day: formats.date(last) })}
          </Text>
        )}
        <SubmitButton form={form} title={t('memberships.manage.grantAction')} />
      </>
    );
  };

  return (
    <Sheet title={t('memberships.manage.grantTitle')} dirty={form.dirty} onClose={onClose}>
      <Loaded query={plans} rows={2}>
        {renderForm}
      </Loaded>
    </Sheet>
  );
};

export default GrantSheet;
