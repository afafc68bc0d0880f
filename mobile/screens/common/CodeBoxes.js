import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, FieldBox, Row, Text } from '../../components';
import { useWords } from '../../src/i18n/words';

const DIGITS = 6;

/** Six boxes drawn under one unseen input, so that pasting and the keyboard's own suggestion work. */
const CodeBoxes = ({ form, onFilled }) => {
  const t = useWords();
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(field.value.length, DIGITS - 1);

  const handleChange = (text) => {
    const code = text.normalize('NFKC').replace(/\D/g, '').slice(0, DIGITS);
    const isNew = code !== field.value;
    field.onChange(code);
    if (isNew && code.length === DIGITS) onFilled();
  };

  return (
    <Field label={t('auth.code.label')} error={fieldState.error?.message}>
      <View>
        <Row aria-hidden gap={6}>
          {Array.from({ length: DIGITS }, (_, index) => (
            <FieldBox key={index} focused={focused && index === cursor} invalid={fieldState.invalid} style={styles.box}>
              <Text variant="figure" size={30}>
                {field.value[index]}
              </Text>
            </FieldBox>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={t('auth.code.label')}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={field.value}
          onChangeText={handleChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: { flex: 1, height: 58, paddingHorizontal: 0, justifyContent: 'center' },
  // iOS sends no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: 'transparent' },
});

export default CodeBoxes;
