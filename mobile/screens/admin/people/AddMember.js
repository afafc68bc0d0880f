import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import PersonSheet from './PersonSheet';

const AddMember = ({ onAdded }) => {
  const t = useWords();
  const navigation = useNavigation();
  const [isAdding, setAdding] = useState(false);
  const openImport = () => {
    setAdding(false);
    navigation.navigate('AdminImportMembers');
  };
  return (
    <>
      <IconButton
        icon="account-plus-outline"
        tone="brand"
        label={t('people.form.add')}
        onPress={() => setAdding(true)}
      />
      {isAdding && <PersonSheet onAdded={onAdded} onImport={openImport} onClose={() => setAdding(false)} />}
    </>
  );
};

export default AddMember;
