import { Activity, useRef, useState } from 'react';
import { IconButton, QuickSegments, Row } from '../../../components';
import { useDraft } from '../../../src/hooks/drafts';
import { notesRead } from '../../../src/hooks/notes';
import { useRefusedWrites } from '../../../src/hooks/outbox';
import { usePeopleOnDevice } from '../../../src/hooks/people';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { isUnpaidWalkIn, rowOfPart } from '../../../src/hooks/roster';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { classTitle } from '../../../src/utils/classText';
import PartChips from '../../common/classes/PartChips';
import Page from '../../common/Page';
import ClassAnalytics from '../analytics/ClassAnalytics';
import Briefing from './Briefing';
import { DeskContext } from './DeskContext';
import DeskSheet from './DeskSheet';
import PostBar from './PostBar';
import RosterList from './RosterList';
import ScoreBar from './ScoreBar';
import UnpaidWalkIn from './UnpaidWalkIn';
import useMove from './useMove';
import useScoredPart from './useScoredPart';
import useScoring from './useScoring';

/** A class whose roster has loaded. All that it shows shares one `desk`, whose `rows` have the results of one `part`. */
const ClassDesk = ({ session, firstPartId, rows: roster, onRefresh }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const [chosenView, setView] = useState('roster');
  const sheetRef = useRef(null);
  const draft = useDraft(session);
  const [part, setPartId] = useScoredPart(session, draft, firstPartId);
  const rows = roster.map((row) => rowOfPart(part, row));
  const scoring = useScoring(part, rows, draft);
  const move = useMove(session, rows, scoring);
  const unpaid = useRefusedWrites().find((write) => isUnpaidWalkIn(write) && write.data.sessionId === session.id);
  usePeopleOnDevice();
  const readAhead = useReadAhead();
  const readNotes = (userId) => readAhead(...notesRead(session.boxId, userId));

  const { finish } = scoring;
  const open = (name, userId) => {
    finish();
    sheetRef.current.open({ name, userId });
  };
  const handleView = (chosen) => {
    finish();
    setView(chosen);
  };
  const choosePart = (workoutId) => {
    finish();
    setPartId(workoutId);
  };
  const hasBriefing = Boolean(session.workout);
  const views = [
    { value: 'roster', title: t('coach.roster.title') },
    hasBriefing && { value: 'briefing', title: t('coach.roster.briefing') },
    { value: 'analytics', title: t('common.tabs.Analytics') },
  ].filter(Boolean);
  const view = chosenView === 'briefing' && !hasBriefing ? 'roster' : chosenView;
  const desk = { session, part, rows, scoring, move, open, choosePart, readNotes };
  const Bar = scoring.active ? ScoreBar : PostBar;

  return (
    <DeskContext value={desk}>
      <Page
        title={`${formats.timeIn(session.start, session.timeZone)} ${classTitle(session)}`}
        actions={
          <Row gap={0}>
            <IconButton icon="account-plus-outline" label={t('coach.walkIn.title')} onPress={() => open('walkIn')} />
            <IconButton
              icon="tune-variant"
              size={22}
              label={t('coach.options.title')}
              onPress={() => open('options')}
            />
          </Row>
        }
        steady
        offlineNote={t('coach.roster.offline')}
        refusal={unpaid && <UnpaidWalkIn key={unpaid.id} write={unpaid} move={move} />}
        onRefresh={onRefresh}
        footer={view === 'roster' && <Bar />}
      >
        <QuickSegments label={t('coach.roster.view')} value={view} onChange={handleView} options={views} />
        <Activity mode={view === 'roster' ? 'visible' : 'hidden'}>
          <RosterList />
        </Activity>
        {view === 'briefing' && <Briefing session={session} />}
        {view === 'analytics' && (
          <>
            <PartChips part={part} onChange={choosePart} />
            <ClassAnalytics session={part} rows={rows} />
          </>
        )}
      </Page>
      <DeskSheet ref={sheetRef} />
    </DeskContext>
  );
};

export default ClassDesk;
