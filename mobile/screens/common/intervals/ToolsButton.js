import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';

const ToolsButton = ({ name, isOpen, onPress }) => {
  const { t } = useTranslation();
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
