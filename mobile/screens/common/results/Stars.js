import { MAX_STARS } from '@kettlehour/rules/afterClass';
import { Icon, IconButton, Row } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const STARS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

/** A rating, in whole or half stars. With `onChange` and a `label`, each star is a button. */
const Stars = ({ value, size = 16, label, onChange }) => {
  const t = useWords();
  const iconOf = (star) => (star - value === 0.5 && 'star-half-full') || (star <= value ? 'star' : 'star-outline');
  const toneOf = (star) => (star - value < 1 ? 'gold' : 'inkFaint');
  if (!onChange) {
    return (
      <Row accessible role="img" aria-label={t('community.review.stars', { count: value })} gap={1}>
        {STARS.map((star) => (
          <Icon key={star} name={iconOf(star)} tone={toneOf(star)} size={size} />
        ))}
      </Row>
    );
  }
  return (
    <Row role="radiogroup" aria-label={label} gap={4}>
      {STARS.map((star) => (
        <IconButton
          key={star}
          role="radio"
          aria-checked={star === value}
          label={t('community.review.stars', { count: star })}
          icon={iconOf(star)}
          tone={toneOf(star)}
          size={size}
          onPress={() => onChange(star)}
        />
      ))}
    </Row>
  );
};

export default Stars;
