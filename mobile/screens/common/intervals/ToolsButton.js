import { IconButton } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const ToolsButton = ({ name, isOpen, onPress }) => {
  const t = useWords();
  return (
    <IconButton
      icon={isOpen ? 'chevron-up' : 'dots-vertical'}
      tone="inkSoft"
      label={t('timer.plan.options', { name })}
      aria-expanded={isOpen}
      onPress={onPress}
    />
  );
};

export default ToolsButton;
