import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useWords } from '../../src/i18n/words';
import { themedStyles } from '../../src/theme';
import Tap from '../basics/Tap';
import Sheet from '../overlays/SheetOnDemand';
import ActionButton from './ActionButton';
import ChipFace from './ChipFace';

/** The system's own list of `options` ({value, title}), behind `children`, or a chip with the choice or a `title`. */
const Dropdown = ({ label, options, value, onChange, title, icon, selected, children }) => {
  const t = useWords();
  const styles = useStyles();
  const [wheelOpen, setWheelOpen] = useState(false);
  const chosen = options.find((option) => option.value === value) ?? options[0];
  const face = children ?? (
    <ChipFace title={title ?? chosen.title} icon={icon} endIcon="chevron-down" selected={selected} />
  );

  const picker = (style) => (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={String(chosen.value)}
      onValueChange={(_text, index) => onChange(options[index].value)}
      itemStyle={styles.item}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} value={String(option.value)} label={option.title} />
      ))}
    </Picker>
  );

  // The iPhone's picker is a wheel that is always open, so it needs a sheet.
  if (Platform.OS === 'ios') {
    return (
      <>
        <Tap label={label} aria-valuetext={chosen.title} onPress={() => setWheelOpen(true)} style={styles.target}>
          {face}
        </Tap>
        {wheelOpen && (
          <Sheet title={label} onClose={() => setWheelOpen(false)}>
            {picker()}
            <ActionButton title={t('common.done')} onPress={() => setWheelOpen(false)} />
          </Sheet>
        )}
      </>
    );
  }
  return (
    <View style={styles.target}>
      <View aria-hidden>{face}</View>
      {picker(styles.cover)}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: 44, flexShrink: 1, justifyContent: 'center' },
  cover: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  item: { color: colors.ink },
}));

export default Dropdown;
