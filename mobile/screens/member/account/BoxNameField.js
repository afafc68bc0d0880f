import { TextField } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const BoxNameField = ({ box, ...field }) => {
  const t = useWords();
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
