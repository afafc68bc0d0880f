import { formatPrice } from '@kettlehour/rules/prices';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';

const Price = ({ of, size = 24, ...text }) => {
  const { t } = useTranslation();
  return (
    <Text variant="figure" size={size} {...text}>
      {of.priceMinor === 0 ? t('memberships.free') : formatPrice(of)}
    </Text>
  );
};

export default Price;
