import { CURRENCIES } from '@kettlehour/rules/prices';
import { Chips, Field, FieldPair, SelectField, TextField } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import PlanRuleFields from './PlanRuleFields';

const TEMPLATES = {
  monthly: { lasts: '1', unit: 'durationMonths', classCount: '', classesPerWeek: '' },
  pass: { lasts: '90', unit: 'durationDays', classCount: '10', classesPerWeek: '' },
  dropIn: { lasts: '7', unit: 'durationDays', classCount: '1', classesPerWeek: '' },
  weekly: { lasts: '1', unit: 'durationMonths', classCount: '', classesPerWeek: '3' },
};

const UNITS = ['durationMonths', 'durationDays'];

const CURRENCY_OPTIONS = CURRENCIES.map((code) => ({ value: code, title: code }));

const Templates = ({ form }) => {
  const t = useWords();
  const label = t('memberships.planForm.startFrom');
  const nameOf = (key) => t(`memberships.planForm.templates.${key}`);
  const values = form.watch();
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
        value={keys.find((key) => Object.entries(TEMPLATES[key]).every(([name, value]) => values[name] === value))}
        onChange={handlePick}
      />
    </Field>
  );
};

const PlanFields = ({ form, isNew }) => {
  const t = useWords();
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
      <FieldPair>
        <TextField
          form={form}
          name="lasts"
          label={t('memberships.plans.validFor')}
          placeholder={t('memberships.noExpiry')}
          keyboard="whole"
        />
        <SelectField
          form={form}
          name="unit"
          label={t('memberships.planForm.unit')}
          options={UNITS.map((value) => ({ value, title: t(`memberships.planForm.${value}`) }))}
        />
      </FieldPair>
      <FieldPair>
        <TextField
          form={form}
          name="classCount"
          label={t('memberships.planForm.classes')}
          placeholder={t('memberships.unlimited')}
          keyboard="whole"
        />
        <TextField
          form={form}
          name="classesPerWeek"
          label={t('memberships.rules.classesPerWeek')}
          placeholder={t('memberships.unlimited')}
          keyboard="whole"
        />
      </FieldPair>
      <TextField
        form={form}
        name="terms"
        label={t('memberships.planForm.terms')}
        placeholder={t('memberships.planForm.termsPlaceholder')}
        multiline
      />
      <PlanRuleFields form={form} />
    </>
  );
};

export default PlanFields;
