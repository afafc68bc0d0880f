import { useWords } from '../../src/i18n/words';
import TextBox from './TextBox';

const SearchBox = ({ label, value, onChange, ...rest }) => {
  const t = useWords();
  const clear = { icon: 'close-circle', label: t('common.clearSearch'), onPress: () => onChange('') };
  return (
    <TextBox
      icon="magnify"
      keyboard="search"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      button={value !== '' && clear}
      maxFontSizeMultiplier={1.3}
      {...rest}
    />
  );
};

export default SearchBox;
