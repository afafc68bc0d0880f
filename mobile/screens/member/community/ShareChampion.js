import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';

const ShareChampion = ({ champion, ...button }) => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="share-variant-outline"
      size={22}
      disabled={!champion.athlete}
      onPress={() => navigation.navigate('ShareComposer', { champion })}
      {...button}
    />
  );
};

export default ShareChampion;
