import { memo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconTile, PanelRow, useIsNarrow } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import Mistake from '../../../common/intervals/Mistake';
import { settingText } from '../../../common/intervals/blockValues';
import Stepper from '../../../common/intervals/Stepper';

const LOOKS = {
  work: { icon: 'play', tone: 'positive' },
  every: { icon: 'play', tone: 'positive' },
  length: { icon: 'play', tone: 'positive' },
  rest: { icon: 'pause', tone: 'danger' },
  rounds: { icon: 'repeat', tone: 'brand' },
  cap: { icon: 'timer-alert-outline', tone: 'waiting' },
  leadIn: { icon: 'timer-sand', tone: 'inkSoft' },
};

/** One setting, stepped or typed. `look` names its label and icon. `onSettled` follows each step and the end of typing. */
const SettingRow = ({ form, setting, look, onSettled }) => {
  const t = useWords();
  const isNarrow = useIsNarrow();
  const { field, fieldState } = useController({ control: form.control, name: setting.name });
  const label = t(`timer.settings.${look}`);

  const show = (text) => text === form.getValues(setting.name) || field.onChange(text);
  const settle = async (text, clean) => {
    show(text);
    if (!(await form.trigger(setting.name)) || form.getValues(setting.name) !== text) return;
    show(settingText(setting, clean));
    onSettled();
  };

  return (
    <View>
      <PanelRow picture={!isNarrow && <IconTile {...LOOKS[look]} />} title={label} style={styles.row}>
        <Stepper
          ref={field.ref}
          setting={setting}
          label={label}
          typed={field.value ?? ''}
          invalid={fieldState.invalid}
          onChangeText={field.onChange}
          onSettle={settle}
        />
      </PanelRow>
      <Mistake message={fieldState.error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: 6, paddingRight: 6 } });

export default memo(SettingRow);
