import { byLatestJoined, NEWCOMER_DAYS } from '@kettlehour/rules/boxPeople';
import { useNavigation } from '@react-navigation/native';
import { Faces, Panel, PanelRow } from '../../../components';
import { useIsNewcomer, usePeople } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';
import { firstNameOf } from '../../../src/utils/personText';

const FACES = 3;

/** Its row is always there, so that a late read of the people moves nothing beneath it. */
const Newcomers = () => {
  const t = useWords();
  const navigation = useNavigation();
  const isNewcomer = useIsNewcomer();
  const newcomers = usePeople().data?.filter(isNewcomer).sort(byLatestJoined);
  const who =
    newcomers?.length > 0
      ? {
          lead: <Faces people={newcomers.slice(0, FACES)} />,
          title: t('admin.home.newcomers', { name: firstNameOf(newcomers[0]), count: newcomers.length - 1 }),
        }
      : { icon: 'account-plus-outline', title: t(newcomers ? 'admin.home.noNewcomers' : 'admin.home.newMembers') };

  return (
    <Panel>
      <PanelRow
        {...who}
        detail={t('admin.home.newcomersHint', { days: NEWCOMER_DAYS })}
        onPress={() => navigation.navigate('AdminPeople', { filter: 'new' })}
      />
    </Panel>
  );
};

export default Newcomers;
