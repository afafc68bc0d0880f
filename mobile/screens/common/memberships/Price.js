import { formatPrice } from '@kettlehour/rules/prices';
import { Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const Price = ({ of, size = 24, ...text }) => {
  const t = useWords();
  return (
    <Text variant="figure" size={size} {...text}>
      {of.priceMinor === 0 ? t('memberships.free') : formatPrice(of)}
    </Text>
  );
};

export default Price;
