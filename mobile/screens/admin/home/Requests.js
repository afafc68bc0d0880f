import { useNavigation } from '@react-navigation/native';
import { Callout, Panel, PanelRow } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { requestsRead } from '../../../src/hooks/memberships';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useWords } from '../../../src/i18n/words';

/** A plain row keeps its place while there are none, so that a new request moves nothing beneath it. */
const Requests = ({ count }) => {
  const t = useWords();
  const { navigate } = useNavigation();
  const { box } = useMe();
  const readAhead = useReadAhead();
  const row = {
    icon: 'cash-clock',
    tone: 'waiting',
    title: t('admin.home.requests', { count }),
    detail: t('admin.home.requestsHint'),
    onPressIn: () => readAhead(...requestsRead(box.id)),
    onPress: () => navigate('AdminRequests'),
  };
  if (count > 0) return <Callout {...row} />;
  return (
    <Panel>
      <PanelRow {...row} />
    </Panel>
  );
};

export default Requests;
