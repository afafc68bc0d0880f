import { isGone, Loaded } from '../../../components';
import { useClass } from '../../../src/hooks/classes';
import { useRoster } from '../../../src/hooks/roster';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import ClassDesk from './ClassDesk';

const isMissing = ({ data, error }) => !data || isGone(error);

const Roster = ({ sessionId, workoutId }) => {
  'use memo';
  const t = useWords();
  const session = useClass(sessionId);
  const { query, rows } = useRoster(sessionId, session.data?.workoutId);
  const { refetch: readRoster } = query;
  const { refetch: readClass } = session;
  const missing = [query, session].find(isMissing);
  if (missing) {
    return (
      <Page title={t('coach.roster.title')}>
        <Loaded query={missing} rows={6} />
      </Page>
    );
  }
  return (
    <ClassDesk
      key={workoutId}
      firstPartId={workoutId}
      session={session.data}
      rows={rows}
      onRefresh={() => Promise.all([readRoster(), readClass()])}
    />
  );
};

const RosterScreen = ({ route: { params } }) => <Roster key={params.sessionId} {...params} />;

export default RosterScreen;
