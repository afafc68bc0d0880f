import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../../src/hooks/me';
import { openScreen } from '../../../src/stores/place';

/** Opens a screen about a class. For a class of another box, the app moves to that box first. */
export const useOpenInBox = () => {
  const navigation = useNavigation();
  const { box } = useMe();
  return (screen, { id: sessionId, boxId }) =>
    boxId === box.id ? navigation.navigate(screen, { sessionId }) : openScreen(screen, { sessionId }, { boxId });
};
