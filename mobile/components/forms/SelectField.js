import { useController } from 'react-hook-form';
import { useWords } from '../../src/i18n/words';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import Dropdown from '../controls/Dropdown';
import Field from './Field';
import FieldBox from './FieldBox';
import memoField from './memoField';

const SelectField = ({ form, name, label, hint, icon, options }) => {
  const t = useWords();
  const { field, fieldState } = useController({ control: form.control, name });
  const chosen = options.find((option) => option.value === field.value);
  const unchosen = { value: field.value, title: t('common.choose') };
  return (
    <Field ref={field.ref} label={label} hint={hint} error={fieldState.error?.message}>
      <Dropdown
        label={label}
        options={chosen ? options : [unchosen, ...options]}
        value={field.value}
        onChange={field.onChange}
      >
        <FieldBox icon={icon} invalid={fieldState.invalid}>
          <Text tone={chosen ? 'ink' : 'inkFaint'} lines={1} grow>
            {(chosen ?? unchosen).title}
          </Text>
          <Icon name="chevron-down" />
        </FieldBox>
      </Dropdown>
    </Field>
  );
};

export default memoField(SelectField);
