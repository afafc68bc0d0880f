import { CURRENCIES } from '@kettlehour/rules/prices';
import { useTranslation } from 'react-i18next';
import { Chips, Field, FieldPair, SelectField, TextField } from '../../../components';

const TEMPLATES = {
  monthly: { durationDays: '30', classCount: '' },
  pass: { durationDays: '90', classCount: '10' },
  dropIn: { durationDays: '7', classCount: '1' },
};

const CURRENCY_OPTIONS = CURRENCIES.map((code) => ({ value: code, title: code }));

const Templates = ({ form }) => {
  const { t } = useTranslation();
  const label = t('memberships.planForm.startFrom');
  const nameOf = (key) => t(`memberships.planForm.templates.${key}`);
  const [days, classes] = form.watch(['durationDays', 'classCount']);
  const keys = Object.keys(TEMPLATES);

  const handlePick = (key) => {
    for (const [name, value] of Object.entries({ ...TEMPLATES[key], name: nameOf(key) })) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    }
  };

  return (
    <Field label={label}>
      <Chips
        scroll
        label={label}
        options={keys.map((key) => ({ value: key, title: nameOf(key) }))}
        value={keys.find((key) => TEMPLATES[key].durationDays === days && TEMPLATES[key].classCount === classes)}
        onChange={handlePick}
      />
    </Field>
  );
};

const PlanFields = ({ form, isNew }) => {
  const { t } = useTranslation();
  return (
    <>
      {isNew && <Templates form={form} />}
      <TextField form={form} name="name" label={t('memberships.planForm.name')} keyboard="name" next="price" />
      <FieldPair>
        <TextField form={form} name="price" label={t('memberships.planForm.price')} keyboard="decimal" />
        <SelectField
          form={form}
          name="currency"
          label={t('memberships.planForm.currency')}
          options={CURRENCY_OPTIONS}
        />
      </FieldPair>
      <Field hint={t('memberships.planForm.limitsHint')}>
        <FieldPair>
          <TextField
            form={form}
            name="durationDays"
            label={t('memberships.planForm.days')}
            placeholder={t('memberships.noExpiry')}
            keyboard="whole"
          />
          <TextField
            form={form}
            name="classCount"
            label={t('memberships.planForm.classes')}
            placeholder={t('memberships.unlimited')}
            keyboard="whole"
          />
        </FieldPair>
      </Field>
      <TextField
        form={form}
        name="terms"
        label={t('memberships.planForm.terms')}
        placeholder={t('memberships.planForm.termsPlaceholder')}
        multiline
      />
    </>
  );
};

export default PlanFields;
