import { resultRefusal } from '@kettlehour/rules/afterClass';
import { dateIn, timeIn } from '@kettlehour/rules/time';
import { useTranslation } from 'react-i18next';
import { Callout, Empty, Loaded, Skeleton } from '../../../components';
import { useClass } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useReadAgain } from '../../../src/hooks/freshness';
import { queueResult, queueResultRemoval, useLeaderboard } from '../../../src/hooks/results';
import { reportQueued } from '../../../src/stores/reportQueued';
import { formatShortDay } from '../../../src/utils/dateText';
import { formatScore } from '../../../src/utils/scoreText';
import Page from '../../common/Page';
import ResultForm from '../../common/results/ResultForm';

const ResultEntryScreen = ({ navigation, route }) => {
  const { sessionId, prefill } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const classQuery = useClass(sessionId);
  const session = classQuery.data;
  const { query, board, unsynced } = useLeaderboard(sessionId, session);
  const isChecking = useReadAgain(query);
  const status = session?.myBooking?.status;
  const refusal = session && resultRefusal({ session, status, now });

  // The fields start from the saved result, so they wait for it unless the timer filled them.
  if (!session || refusal || (isChecking && !board && !prefill)) {
    return (
      <Page title={t('results.entry.title')}>
        <Loaded query={classQuery}>
          {() =>
            refusal ? (
              <Empty icon="podium" tone="inkSoft" title={refusal.message} hint={t('results.entry.closedHint')} />
            ) : (
              <Skeleton />
            )
          }
        </Loaded>
      </Page>
    );
  }

  const { start, timeZone, type, workout } = session;
  const mine = board?.mine;
  const refused = unsynced?.state === 'refused' ? unsynced : undefined;
  const handleDelete = () => {
    reportQueued([queueResultRemoval(session, mine)]);
    navigation.goBack();
  };

  return (
    <ResultForm
      key={JSON.stringify(route.params)}
      heading={workout.title}
      detail={`${formatShortDay(dateIn(start, timeZone))} · ${timeIn(start, timeZone)} ${type}`}
      workout={workout}
      saved={mine}
      prefill={prefill ?? refused?.data.score}
      onSave={(score) => reportQueued([queueResult(session, score)])}
      onDone={() => navigation.popTo('Leaderboard', { sessionId })}
      onDelete={mine && handleDelete}
    >
      {refused && (
        <Callout tone="danger" icon="cloud-alert-outline" title={t('common.sync.refused')} detail={refused.reason} />
      )}
      {prefill && mine && (
        <Callout
          icon="swap-horizontal"
          title={t('results.entry.replaces', { score: formatScore(mine) })}
          detail={t('results.entry.replacesHint')}
        />
      )}
      {status === 'booked' && (
        <Callout
          tone="highlight"
          icon="account-check-outline"
          title={t('results.entry.checksIn')}
          detail={t('results.entry.checksInHint')}
        />
      )}
    </ResultForm>
  );
};

export default ResultEntryScreen;
