import { timeIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Segments } from '../../../components';
import { usePeopleOnDevice } from '../../../src/hooks/people';
import { classTitle } from '../../../src/utils/classText';
import Page from '../../common/Page';
import ClassAnalytics from '../analytics/ClassAnalytics';
import AthleteSheet from './AthleteSheet';
import ClassWorkoutSheet from './ClassWorkoutSheet';
import OptionsSheet from './OptionsSheet';
import PostBar from './PostBar';
import RosterList from './RosterList';
import ScoreBar from './ScoreBar';
import useMove from './useMove';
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
  const [view, setView] = useState('roster');
  const [sheet, setSheet] = useState(null);
  const scoring = useScoring(session, rows);
  const move = useMove(session, rows, scoring);
  usePeopleOnDevice();

  const open = (name, userId) => {
    scoring.finish();
    setSheet({ name, userId });
  };
  const handleView = (chosen) => {
    scoring.finish();
    setView(chosen);
  };
  const desk = { session, rows, scoring, move, open };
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
