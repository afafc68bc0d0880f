import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useUnsynced } from '../../../src/hooks/outbox';
import { useWords } from '../../../src/i18n/words';

/** My results of `date` that the day's `query` cannot hold yet. Each leads to its class's board, which shows it. */
const WaitingResults = ({ date, query }) => {
  const t = useWords();
  const { navigate } = useNavigation();
  const { box } = useMe();
  const isOfDay = (data) => (data.date ?? date) === date && (data.boxId ?? box.id) === box.id;
  const latest = new Map(
    useUnsynced('result', query).map((entry) => [entry.data.sessionId + entry.data.workoutId, entry]),
  );
  return [...latest.values()]
    .filter(({ state, data }) => state === 'waiting' && data.score && isOfDay(data))
    .map(({ id, title, data: { sessionId, workoutId } }) => (
      <Callout
        key={id}
        icon="cloud-upload-outline"
        title={title}
        detail={t('common.sync.waiting')}
        onPress={() => navigate('Leaderboard', { sessionId, workoutId })}
      />
    ));
};

export default WaitingResults;
