import { isUnexpired } from '@kettlehour/rules/memberships';
import { Heading, PanelRow, StatusPill } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import FirstRows from '../../common/files/FirstRows';

/** Who is added or gets a membership. */
const NewPeople = ({ people, isWhole }) => {
  const t = useWords();
  const formats = useFormats();
  const today = useBoxToday();
  if (people.length === 0) return null;

  const say = (key, values) => t(`memberImport.people.${key}`, values);
  const membershipText = ({ name, end, classesLeft }) =>
    joinWithDots(
      name,
      classesLeft !== null && say('left', { count: classesLeft }),
      end && say('until', { day: formats.date(end) }),
    );

  const renderPerson = ({ name, email, isNew, memberships }, index) => {
    const current = memberships.filter((membership) => isUnexpired(membership, today));
    const past = memberships.length - current.length;
    const lines = [email, ...current.map(membershipText), past > 0 && say('past', { count: past })];
    return (
      <PanelRow key={index} title={name} detail={lines.filter(Boolean).join('\n')}>
        {!isNew && <StatusPill title={say('here')} />}
      </PanelRow>
    );
  };

  return (
    <>
      <Heading variant="caps" title={isWhole ? say('title') : say('first', { count: people.length })} />
      <FirstRows rows={people} renderRow={renderPerson} />
    </>
  );
};

export default NewPeople;
