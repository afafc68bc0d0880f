import { Chip } from '../../../components';
import { useCheer } from '../../../src/hooks/community';
import { useWords } from '../../../src/i18n/words';

const CheerButton = ({ card }) => {
  const t = useWords();
  const { cheers, cheered, toggle } = useCheer(card);
  return (
    <Chip
      role="checkbox"
      aria-checked={cheered}
      label={t('community.feed.cheerLabel', { name: card.athlete.name, count: cheers })}
      icon="hand-clap"
      title={cheers > 0 ? String(cheers) : t('community.feed.cheer')}
      selected={cheered}
      onPress={toggle}
    />
  );
};

export default CheerButton;
