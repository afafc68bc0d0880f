import { byLatestJoined, NEWCOMER_DAYS } from '@kettlehour/rules/boxPeople';
import { useNavigation } from '@react-navigation/native';
import { Faces, Panel, PanelRow } from '../../../components';
import { useIsNewcomer, usePeople } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';
import { firstNameOf } from '../../../src/utils/personText';

const FACES = 3;

const Newcomers = () => {
  const t = useWords();
  const navigation = useNavigation();
  const isNewcomer = useIsNewcomer();
  const newcomers = (usePeople().data ?? []).filter(isNewcomer).sort(byLatestJoined);
  if (newcomers.length === 0) return null;

  return (
    <Panel>
      <PanelRow
        picture={<Faces people={newcomers.slice(0, FACES)} />}
        title={t('admin.home.newcomers', { name: firstNameOf(newcomers[0]), count: newcomers.length - 1 })}
        detail={t('admin.home.newcomersHint', { days: NEWCOMER_DAYS })}
        onPress={() => navigation.navigate('AdminPeople', { filter: 'new' })}
      />
    </Panel>
  );
};

export default Newcomers;
