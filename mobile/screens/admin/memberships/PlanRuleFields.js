import { distinctTypes, isSameType } from '@kettlehour/rules/planRules';
import { addDays } from '@kettlehour/rules/time';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField, Panel, PanelRow, Icon, ToggleRow } from '../../../components';
import { useSchedule } from '../../../src/hooks/classes';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { useClassTypes } from '../classes/useClassTypes';

const TypesField = ({ form }) => {
  const t = useWords();
  // A new timetable, or one after a closure, may not begin until next week.
  const nextWeek = useSchedule(useMe().box, addDays(useBoxToday(), 7)).week.data ?? [];
  const saved = form.formState.defaultValues.classTypes;
  const types = distinctTypes([...useClassTypes(), ...nextWeek.map(({ type }) => type), ...saved]);
  return (
    <ChoiceField
      form={form}
      name="classTypes"
      label={t('memberships.planForm.classTypes')}
      hint={t('memberships.planForm.classTypesHint')}
      options={types.map((type) => ({ value: saved.find((each) => isSameType(each, type)) ?? type, title: type }))}
    />
  );
};

const RuleToggle = ({ form, name }) => {
  const t = useWords();
  const { field } = useController({ control: form.control, name });
  return (
    <ToggleRow
      title={t(`memberships.rules.${name}`)}
      detail={t(`memberships.planForm.${name}Hint`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

/** The rules that few plans have. They stay folded away until asked for, unless this plan has one. */
const PlanRuleFields = ({ form }) => {
  const t = useWords();
  const [isAskedFor, setIsAskedFor] = useState(false);
  const { classTypes, oncePerPerson, listed } = form.formState.defaultValues;

  if (!isAskedFor && classTypes.length === 0 && !oncePerPerson && listed) {
    return (
      <Panel>
        <PanelRow
          title={t('memberships.planForm.moreRules')}
          detail={t('memberships.planForm.moreRulesHint')}
          chevron={false}
          onPress={() => setIsAskedFor(true)}
        >
          <Icon name="chevron-down" />
        </PanelRow>
      </Panel>
    );
  }
  return (
    <>
      <TypesField form={form} />
      <Panel>
        <RuleToggle form={form} name="oncePerPerson" />
        <RuleToggle form={form} name="listed" />
      </Panel>
    </>
  );
};

export default PlanRuleFields;
