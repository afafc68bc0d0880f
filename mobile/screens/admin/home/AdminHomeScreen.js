import { StyleSheet } from 'react-native';
import { FigureTiles, Heading, Link, Loaded, StatusPill, Tap } from '../../../components';
import { useOverview } from '../../../src/hooks/admin';
import { useHasStalled } from '../../../src/hooks/freshness';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import Areas from './Areas';
import Checklist from './Checklist';
import JoinCodeCard from './JoinCodeCard';
import Newcomers from './Newcomers';
import Requests from './Requests';
import useJoinCode from './useJoinCode';

const shareFilled = ({ seats, seatsTaken }) => (seats > 0 ? `${Math.round((100 * seatsTaken) / seats)}%` : null);

const AdminHomeScreen = ({ navigation }) => {
  const t = useWords();
  const query = useOverview();
  const { code, invite, replace } = useJoinCode();
  // The first answer decides where the rows stand, so they wait for it unless it fails or stalls.
  const isWaiting = !query.isFetched && !query.isPaused;
  const hasRows = useHasStalled(isWaiting) || !isWaiting;

  return (
    <Page onRefresh={query.refetch}>
      <Heading variant="title" title={t('admin.home.title')}>
        {query.data?.flags > 0 && (
          <Tap onPress={() => navigation.navigate('AdminFlags')} style={styles.beside}>
            <StatusPill tone="danger" title={t('moderation.flags.waiting', { count: query.data.flags })} />
          </Tap>
        )}
        <Link title={t('admin.code.replace')} onPress={replace} style={styles.beside} />
      </Heading>
      <JoinCodeCard code={code} onInvite={invite} />
      <Loaded query={query} rows={hasRows ? 2 : 4}>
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
            <Requests count={overview.requests} />
          </>
        )}
      </Loaded>
      {hasRows && (
        <>
          <Areas overview={query.data} />
          <Newcomers />
        </>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ beside: { minHeight: 44, justifyContent: 'center', marginVertical: -11 } });

export default AdminHomeScreen;
