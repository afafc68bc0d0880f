import { isValidOn, pauseOn } from '@kettlehour/rules/memberships';
import { hasWeeklyLimit, usedInWeek } from '@kettlehour/rules/planRules';
import { daysBetween, mondayOf } from '@kettlehour/rules/time';
import { Icon, Row, Text } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useMyMemberships } from '../../../src/hooks/memberships';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { pauseText } from '../../../src/utils/membershipText';
import { PAUSE_ICON, planIcon } from '../../common/memberships/membershipLook';

const NEAR_WEEKS = ['this', 'next'];

/** What my memberships allow on a day of the schedule: how much of its week is used, or that one is paused. */
const MembershipNotes = ({ date }) => {
  const t = useWords();
  const formats = useFormats();
  const today = useBoxToday();
  const mine = useMyMemberships().data ?? [];
  const weeksAhead = daysBetween(mondayOf(today), mondayOf(date)) / 7;
  if (weeksAhead < 0) return null;

  const noteOn = (membership) => {
    const pause = pauseOn(membership, date);
    if (pause) return { icon: PAUSE_ICON, words: pauseText(pause, today, formats) };
    if (!hasWeeklyLimit(membership) || !isValidOn(membership, date)) return null;
    const count = { used: usedInWeek(membership, date), limit: membership.classesPerWeek };
    return { icon: planIcon(membership), words: t(`memberships.week.${NEAR_WEEKS[weeksAhead] ?? 'that'}`, count) };
  };

  const renderNote = (membership) => {
    const note = noteOn(membership);
    return (
      note && (
        <Row key={membership.id} gap={6} accessible>
          <Icon name={note.icon} size={16} tone="highlight" />
          <Text variant="label">{note.words}</Text>
          <Text variant="detail" tone="inkFaint" lines={1} grow>
            {membership.name}
          </Text>
        </Row>
      )
    );
  };

  return mine.filter(({ status, classesLeft }) => status === 'active' && classesLeft !== 0).map(renderNote);
};

export default MembershipNotes;
