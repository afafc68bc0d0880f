import { joinDuration, splitDuration } from '@kettlehour/rules/timeEntry';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useWords } from '../../src/i18n/words';
import Text from '../basics/Text';
import useIsNarrow from '../basics/useIsNarrow';
import Field from './Field';
import FieldPair from './FieldPair';
import memoField from './memoField';
import TextBox from './TextBox';

/**
 * A minutes box and a seconds box over one form value, such as "5:07". With `tenths`, the seconds' pad has a decimal
 * key. The return key submits from the `last` field. An `inline` label stands beside the boxes where there is room.
 */
const DurationField = ({ form, name, label, hint, tenths, inline, last, autoFocus, ...box }) => {
  const t = useWords();
  const { field, fieldState } = useController({ control: form.control, name });
  const isInline = !useIsNarrow() && inline;
  const secondsBox = useRef(null);
  const [typed, setTyped] = useState(null);
  // The boxes show what was typed until the form's value is set from elsewhere.
  const boxes = typed && joinDuration(typed) === field.value ? typed : splitDuration(field.value);

  const handleChange = (change) => {
    const changed = { ...boxes, ...change };
    setTyped(changed);
    field.onChange(joinDuration(changed));
  };
  // Seconds past 59 carry over. An empty box gets no zeros, since it may be typed in next.
  const handleBlur = () => {
    field.onBlur();
    const read = splitDuration(field.value);
    if (read.minutes === '') return;
    const settled = (part) => (boxes[part] === '' && Number(read[part]) === 0 ? '' : read[part]);
    setTyped({ minutes: settled('minutes'), seconds: settled('seconds') });
  };
  const boxOf = (part) => ({
    label: t(`common.duration.${part}`, { label }),
    unit: t(`common.duration.units.${part}`),
    value: boxes[part],
    keyboard: 'whole',
    maxLength: 8,
    selectTextOnFocus: true,
    invalid: fieldState.invalid,
    onChangeText: (text) => handleChange({ [part]: text }),
    onBlur: handleBlur,
    ...box,
  });

  return (
    <Field label={!isInline && label} hint={hint} error={fieldState.error?.message}>
      <FieldPair short>
        {isInline && (
          <Text variant="label" tone="inkSoft" style={styles.inline}>
            {label}
          </Text>
        )}
        <TextBox
          {...boxOf('minutes')}
          ref={field.ref}
          placeholder="0"
          autoFocus={autoFocus}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => secondsBox.current.focus()}
        />
        <TextBox
          {...boxOf('seconds')}
          ref={secondsBox}
          placeholder="00"
          keyboard={tenths ? 'decimal' : 'whole'}
          {...(last && { enterKeyHint: 'done', onSubmitEditing: form.submit })}
        />
      </FieldPair>
    </Field>
  );
};

const styles = StyleSheet.create({ inline: { marginVertical: 'auto' } });

export default memoField(DurationField);
