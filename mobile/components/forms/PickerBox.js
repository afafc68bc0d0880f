import { StyleSheet, View } from 'react-native';
import { useWords } from '../../src/i18n/words';
import Tap from '../basics/Tap';
import Text from '../basics/Text';
import useIsNarrow from '../basics/useIsNarrow';
import IconButton from '../controls/IconButton';
import FieldBox from './FieldBox';

/** Looks like a field, and opens a picker. */
const PickerBox = ({ label, icon, text, placeholder, invalid, onPress, onClear }) => {
  const t = useWords();
  const isNarrow = useIsNarrow();
  const shown = text ?? placeholder ?? t('common.choose');
  return (
    <View>
      <Tap label={`${label}: ${shown}`} onPress={onPress}>
        <FieldBox icon={!isNarrow && icon} invalid={invalid} style={onClear && styles.clearable}>
          <Text tone={text ? 'ink' : 'inkFaint'} grow>
            {shown}
          </Text>
        </FieldBox>
      </Tap>
      {onClear && (
        <IconButton
          icon="close-circle"
          size={20}
          tone="inkSoft"
          label={t('common.clear', { label })}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  clearable: { paddingRight: 40 },
  clear: { position: 'absolute', top: 4, right: 2 },
});

export default PickerBox;
