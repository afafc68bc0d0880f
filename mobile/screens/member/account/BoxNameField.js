import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';

const BoxNameField = ({ box, ...field }) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.fate.typeName')}
      hint={t('account.fate.closeHint', { name: box.name })}
      keyboard="name"
      {...field}
    />
  );
};

export default BoxNameField;
