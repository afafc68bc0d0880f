import { ActivityIndicator } from 'react-native';
import { useWords } from '../../src/i18n/words';
import { useTheme } from '../../src/theme';

const Spinner = ({ tone = 'brand', style }) => {
  const t = useWords();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[tone]} style={style} />;
};

export default Spinner;
