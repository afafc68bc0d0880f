import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../src/theme';

const Spinner = ({ tone = 'brand', style }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[tone]} style={style} />;
};

export default Spinner;
