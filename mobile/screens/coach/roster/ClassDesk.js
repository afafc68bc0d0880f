import { needsSpot } from '@kettlehour/rules/coaching/roster';
import { timeIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Segments, toast } from '../../../components';
import { usePeople } from '../../../src/hooks/people';
import { useConfirm } from '../../../src/hooks/questions';
import { queueStatus } from '../../../src/hooks/roster';
import { classTitle } from '../../../src/utils/classText';
import Page from '../../common/Page';
import ClassAnalytics from '../analytics/ClassAnalytics';
import AthleteSheet from './AthleteSheet';
import ClassWorkoutSheet from './ClassWorkoutSheet';
import OptionsSheet from './OptionsSheet';
import PostBar from './PostBar';
import RosterList from './RosterList';
import ScoreBar from './ScoreBar';
import useScoring from './useScoring';
import WalkInSheet from './WalkInSheet';

const SHEETS = {
  athlete: AthleteSheet,
  options: OptionsSheet,
  walkIn: WalkInSheet,
  workout: ClassWorkoutSheet,
};

/** A class whose roster has loaded. Its parts share one `desk`. */
const ClassDesk = ({ session, rows, onRefresh }) => {
  const { t } = useTranslation();
  const confirm = useConfirm(needsSpot(rows, session.capacity, { status: 'checked_in' }));
  const [view, setView] = useState('roster');
  const [sheet, setSheet] = useState(null);
  const scoring = useScoring(session, rows);
  // Read now, so that a walk-in can be added once the wifi has gone.
  const people = usePeople();

  /** Resolves to the id of the queued write, or to false if the row stays. */
  const move = async (row, status) => {
    if (row.status && !row.id) {
      toast.info(t('coach.walkIn.notSynced'));
      return false;
    }
    const addSpot = needsSpot(rows, session.capacity, { from: row.status, status });
    const question = {
      title: t('coach.roster.fullTitle'),
      message: t('coach.roster.fullMessage', { name: row.athlete.name }),
      yes: t('coach.roster.addSpot'),
      kind: 'main',
    };
    if (addSpot && !(await confirm(question))) return false;
    if (scoring.active?.row.userId === row.athlete.id) scoring.finish();
    return queueStatus(session, row, { status, addSpot });
  };

  const open = (name, userId) => {
    scoring.finish();
    setSheet({ name, userId });
  };
  const handleView = (chosen) => {
    scoring.finish();
    setView(chosen);
  };
  const desk = { session, rows, people, scoring, move, open };
  const OpenSheet = SHEETS[sheet?.name];
  const Bar = scoring.active ? ScoreBar : PostBar;

  return (
    <Page
      title={`${timeIn(session.start, session.timeZone)} ${classTitle(session)}`}
      actions={
        <Row gap={0}>
          <IconButton icon="account-plus-outline" label={t('coach.walkIn.title')} onPress={() => open('walkIn')} />
          <IconButton icon="tune-variant" size={22} label={t('coach.options.title')} onPress={() => open('options')} />
        </Row>
      }
      steady
      offlineNote={t('coach.roster.offline')}
      onRefresh={onRefresh}
      footer={view === 'roster' && <Bar desk={desk} />}
    >
      <Segments
        label={t('coach.roster.view')}
        value={view}
        onChange={handleView}
        options={[
          { value: 'roster', title: t('coach.roster.title') },
          { value: 'analytics', title: t('common.tabs.Analytics') },
        ]}
      />
      {view === 'roster' ? <RosterList desk={desk} /> : <ClassAnalytics session={session} rows={rows} />}
      {OpenSheet && <OpenSheet desk={desk} userId={sheet.userId} onClose={() => setSheet(null)} />}
    </Page>
  );
};

export default ClassDesk;
