import { tallyOf } from '@kettlehour/rules/booking/seats';
import { rowKey } from '@kettlehour/rules/coaching/roster';
import { isScored } from '@kettlehour/rules/scores';
import { dateIn } from '@kettlehour/rules/time';
import { useLayoutEffect, useRef } from 'react';
import { ActionButton, BelowTheFold, Column, Empty, FigureTiles, Heading, Row, Text } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useConfirm } from '../../../src/hooks/questions';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import { reportQueued } from '../../../src/stores/reportQueued';
import PartChips from '../../common/classes/PartChips';
import { partParams } from '../../common/classes/partParams';
import { countInView } from '../../common/countInView';
import { useDesk } from './DeskContext';
import { checkInAllQuestion } from './moveQuestion';
import RosterRow from './RosterRow';

const COUNTED = ['checked_in', 'booked', 'absent', 'waitlisted'];
const HEIGHTS = { rest: 406, chips: 54, row: 65, withNote: 91 };

const heightOf = ({ latestNote }) => (latestNote ? HEIGHTS.withNote : HEIGHTS.row);

const RosterList = () => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const desk = useDesk();
  const { session, part, rows, scoring, move, open, choosePart } = desk;
  const today = useBoxToday();
  const date = dateIn(session.start, session.timeZone);
  const isEmpty = rows.length === 0;
  const taken = HEIGHTS.rest + (session.parts.filter(isScored).length > 1 ? HEIGHTS.chips : 0);
  const tally = tallyOf(rows);
  const expected = rows.filter(({ athlete, status }) => athlete && status === 'booked');
  const confirm = useConfirm(
    session.start,
    expected.map((row) => [rowKey(row), row.checkInCancels]),
  );

  // Rows are seldom drawn again, so their handlers reach the current desk through a ref.
  const deskRef = useRef(desk);
  useLayoutEffect(() => {
    deskRef.current = desk;
  });

  const scoreBoxOf = (row) => {
    const line = scoring.lines.find((scored) => scored.row === row);
    const isActive = line === scoring.active;
    return line && { line, workout: part.workout, isActive, isTyping: isActive && scoring.isTyping };
  };

  const handleCheckInAll = async () => {
    const question = checkInAllQuestion(session, expected, formats);
    if (question && !(await confirm(question))) return;
    const ids = await Promise.all(expected.map((row) => move(row, 'checked_in', { isAgreed: true })));
    reportQueued(ids, t('coach.roster.checkedInAll', { count: expected.length }));
  };

  return (
    <>
      {date !== today && <Heading variant="caps" title={formats.day(date)} />}
      <FigureTiles
        figures={COUNTED.map((status) => ({ value: tally[status], label: t(`coach.statuses.${status}`) }))}
      />
      <Row>
        <ActionButton
          small
          grow
          kind="soft"
          icon="check-all"
          title={t('coach.roster.checkInAll')}
          disabled={expected.length === 0}
          onPress={handleCheckInAll}
        />
        <ActionButton
          small
          grow
          kind="soft"
          icon="timer-outline"
          title={t('schedule.class.startTimer')}
          onPress={() => openScreen('TimerSetup', partParams(part))}
        />
      </Row>
      {!isEmpty && <PartChips part={part} onChange={choosePart} />}
      {isEmpty ? (
        <Empty
          icon="account-group-outline"
          title={t('coach.roster.empty')}
          hint={t('coach.roster.emptyHint')}
          action={{ title: t('coach.walkIn.title'), onPress: () => open('walkIn') }}
        />
      ) : (
        <>
          <Column>
            <BelowTheFold after={countInView(rows.map(heightOf), taken)}>
              {rows.map((row, index) => (
                <RosterRow
                  key={rowKey(row)}
                  row={row}
                  first={index === 0}
                  last={index === rows.length - 1}
                  scoreBox={scoreBoxOf(row)}
                  deskRef={deskRef}
                />
              ))}
            </BelowTheFold>
          </Column>
          <Text variant="meta" tone="inkFaint" center>
            {t('coach.roster.hint')}
          </Text>
        </>
      )}
    </>
  );
};

export default RosterList;
