import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';
import { useMe } from '../../../src/hooks/me';

const ShareChampion = ({ champion: { month, ...champion }, ...button }) => {
  const navigation = useNavigation();
  const boxName = useMe().box.name;
  return (
    <IconButton
      icon="share-variant-outline"
      size={22}
      disabled={!champion.athlete}
      onPress={() => navigation.navigate('ShareComposer', { style: 'champion', boxName, month, champion })}
      {...button}
    />
  );
};

export default ShareChampion;
