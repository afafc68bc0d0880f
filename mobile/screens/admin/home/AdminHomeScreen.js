import { Callout, FigureTiles, Heading, Loaded } from '../../../components';
import { useOverview } from '../../../src/hooks/admin';
import { useMe } from '../../../src/hooks/me';
import { requestsRead } from '../../../src/hooks/memberships';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import Areas from './Areas';
import Checklist from './Checklist';
import JoinCodeCard from './JoinCodeCard';
import Newcomers from './Newcomers';
import useJoinCode from './useJoinCode';

const shareFilled = ({ seats, seatsTaken }) => (seats > 0 ? `${Math.round((100 * seatsTaken) / seats)}%` : null);

const AdminHomeScreen = ({ navigation }) => {
  const t = useWords();
  const { box } = useMe();
  const query = useOverview();
  const readAhead = useReadAhead();
  const { code, invite, replace } = useJoinCode();

  return (
    <Page onRefresh={query.refetch}>
      <Heading
        variant="title"
        title={t('admin.home.title')}
        link={{ title: t('admin.code.replace'), onPress: replace }}
      />
      <JoinCodeCard code={code} onInvite={invite} />
      <Loaded query={query} rows={1}>
        {(overview) => (
          <>
            <Checklist overview={overview} onInvite={invite} />
            <FigureTiles
              figures={[
                { value: overview.members, label: t('admin.home.members', { count: overview.members }) },
                { value: shareFilled(overview), label: t('admin.home.seatsFilled') },
                { value: overview.expiring, label: t('admin.home.expiring') },
              ]}
            />
            {overview.flags > 0 && (
              <Callout
                icon="flag-outline"
                title={t('moderation.flags.waiting', { count: overview.flags })}
                detail={t('moderation.flags.waitingHint')}
                onPress={() => navigation.navigate('AdminFlags')}
              />
            )}
            {overview.requests > 0 && (
              <Callout
                icon="cash-clock"
                title={t('admin.home.requests', { count: overview.requests })}
                detail={t('admin.home.requestsHint')}
                onPressIn={() => readAhead(...requestsRead(box.id))}
                onPress={() => navigation.navigate('AdminRequests')}
              />
            )}
          </>
        )}
      </Loaded>
      <Newcomers />
      <Areas overview={query.data} />
    </Page>
  );
};

export default AdminHomeScreen;
