import { readSetting } from '@kettlehour/rules/inputs/timer';
import { stepSetting } from '@kettlehour/rules/timer/modes';
import { formatDuration } from '@kettlehour/rules/typed';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton, IconTile, PanelRow, Row, Text, useIsNarrow } from '../../../../components';
import { themedStyles, useTheme } from '../../../../src/theme';

const LOOKS = {
  work: { icon: 'play', tone: 'positive' },
  length: { icon: 'play', tone: 'positive' },
  rest: { icon: 'pause', tone: 'danger' },
  rounds: { icon: 'repeat', tone: 'brand' },
  cap: { icon: 'timer-alert-outline', tone: 'waiting' },
  leadIn: { icon: 'timer-sand', tone: 'inkSoft' },
};

export const settingText = ({ unit }, value) => {
  if (value === null) return '';
  return unit === 'count' ? String(value) : formatDuration(value);
};

/** One setting, stepped or typed. `onSettled` follows each step and the end of typing. */
const SettingRow = ({ form, setting, onSettled }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const isNarrow = useIsNarrow();
  const [focused, setFocused] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: setting.name });
  const label = t(`timer.settings.${setting.label}`);
  const typed = field.value ?? '';
  const value = readSetting(setting, typed) ?? null;

  const settle = async (text, clean) => {
    field.onChange(text);
    if (!(await form.trigger(setting.name)) || form.getValues(setting.name) !== text) return;
    field.onChange(settingText(setting, clean));
    onSettled();
  };

  const stepper = (direction) => {
    const next = stepSetting(setting, value, direction);
    return {
      size: 28,
      disabled: settingText(setting, next) === typed,
      onPress: () => settle(settingText(setting, next), next),
    };
  };

  const handleBlur = () => {
    setFocused(false);
    settle(typed, value);
  };

  return (
    <View>
      <PanelRow lead={!isNarrow && <IconTile {...LOOKS[setting.label]} />} title={label} style={styles.row}>
        <Row gap={0}>
          <IconButton
            icon="minus-circle-outline"
            tone="inkSoft"
            label={t('timer.setup.less', { label })}
            {...stepper(-1)}
          />
          <TextInput
            ref={field.ref}
            aria-label={label}
            aria-invalid={fieldState.invalid}
            value={typed}
            placeholder={setting.isOptional ? t('timer.setup.none') : undefined}
            placeholderTextColor={colors.inkFaint}
            keyboardType={setting.unit === 'count' ? 'number-pad' : 'decimal-pad'}
            keyboardAppearance={dark ? 'dark' : 'light'}
            enterKeyHint="done"
            autoCorrect={false}
            allowFontScaling={false}
            selectTextOnFocus
            onChangeText={field.onChange}
            onFocus={() => setFocused(true)}
            onBlur={handleBlur}
            style={[
              styles.input,
              typed.length > 5 && styles.long,
              focused && styles.focused,
              fieldState.invalid && styles.invalid,
            ]}
          />
          <IconButton
            icon="plus-circle-outline"
            tone="highlight"
            label={t('timer.setup.more', { label })}
            {...stepper(1)}
          />
        </Row>
      </PanelRow>
      {fieldState.error && (
        <Text role="alert" variant="detail" tone="danger" style={styles.error}>
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, fonts, radii }) => ({
  row: { paddingVertical: 6, paddingRight: 6 },
  input: {
    width: 66,
    height: 44,
    padding: 0,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
    fontFamily: fonts.figure,
    fontSize: 27,
    textAlign: 'center',
    color: colors.ink,
  },
  long: { fontSize: 21 },
  focused: { borderColor: colors.highlight },
  invalid: { borderColor: colors.danger },
  error: { paddingHorizontal: 14, paddingBottom: 10, textAlign: 'right' },
}));

export default SettingRow;
