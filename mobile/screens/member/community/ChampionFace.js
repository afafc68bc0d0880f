import { Avatar, Tap } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { personMenuOpener } from '../../../src/stores/personMenu';

// A champion's row holds Share, so only the face opens their menu.
const ChampionFace = ({ person, ...look }) => {
  const openMenu = personMenuOpener(person, useMe().user);
  const face = <Avatar person={person} size={44} {...look} />;
  if (!openMenu) return face;
  return (
    <Tap label={person.name} onPress={openMenu}>
      {face}
    </Tap>
  );
};

export default ChampionFace;
