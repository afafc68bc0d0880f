import { resultRefusal } from '@kettlehour/rules/afterClass';
import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useWords } from '../../../src/i18n/words';
import { partParams } from '../../common/classes/partParams';

/** Leads to Result entry where my result was refused, or where I could log one and have not. */
const ResultPrompt = ({ session, mine, unsynced }) => {
  const t = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const onPress = () => navigation.navigate('ResultEntry', partParams(session));
  if (unsynced?.state === 'refused') {
    const words = { title: t('common.sync.refused'), detail: unsynced.reason };
    return <Callout tone="danger" icon="cloud-alert-outline" onPress={onPress} {...words} />;
  }
  if (mine || resultRefusal({ session, status: session.myBooking?.status, now })) return null;
  const words = { label: t('results.card.log'), title: t('results.card.log'), detail: t('results.card.logHint') };
  return <Callout tone="brand" icon="pencil-plus-outline" onPress={onPress} {...words} />;
};

export default ResultPrompt;
