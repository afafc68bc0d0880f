import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useWords } from '../../src/i18n/words';
import Field from './Field';
import memoField from './memoField';
import TextBox from './TextBox';

/** A TextBox bound to a form. The return key moves to the field named `next`, or submits from the `last` one. */
const TextField = ({ form, name, label, hint, next, last, ...box }) => {
  const t = useWords();
  const { field, fieldState } = useController({ control: form.control, name });
  const [revealed, setRevealed] = useState(false);
  const secret = box.keyboard === 'password' && {
    secureTextEntry: !revealed,
    button: {
      icon: revealed ? 'eye-off-outline' : 'eye-outline',
      label: t(revealed ? 'common.hideTyped' : 'common.showTyped'),
      onPress: () => setRevealed(!revealed),
    },
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        ref={field.ref}
        label={label}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        {...(next && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) })}
        {...(last && { enterKeyHint: 'done', onSubmitEditing: form.submit })}
        {...secret}
        {...box}
      />
    </Field>
  );
};

export default memoField(TextField);
