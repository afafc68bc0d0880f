import { isStaff } from '@kettlehour/rules/roles';
import { Avatar, PanelRow, StatusPill, useIsNarrow } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';

const MembershipPill = ({ person }) => {
  const t = useWords();
  const formats = useFormats();
  if (isStaff(person.role)) return <StatusPill tone="brand" title={t(`common.roles.${person.role}`)} />;
  if (person.lapsed) return <StatusPill tone="inkSoft" title={t('admin.people.lapsed')} />;
  if (person.requested) return <StatusPill tone="waiting" title={t('admin.people.requested')} />;
  if (person.pausedUntil) return <StatusPill tone="highlight" title={t('memberships.phases.paused')} />;
  if (!person.expiring) return null;
  const title = person.classesLeft
    ? t('admin.people.expiring')
    : t('memberships.ends', { day: formats.dayMonth(person.end) });
  return <StatusPill tone="waiting" title={title} />;
};

/** One of the box's people. `detail` replaces their plan, and other props go to the PanelRow. */
const PersonRow = ({ person, detail, ...row }) => {
  const t = useWords();
  const isNarrow = useIsNarrow(360);
  const { planName, classesLeft } = person;
  const plan = joinWithDots(
    person.guest && t('people.guest.title'),
    planName ?? t('admin.people.noMembership'),
    classesLeft && t('memberships.left', { left: classesLeft }),
  );
  return (
    <PanelRow
      picture={!isNarrow && <Avatar person={person} />}
      title={person.name}
      detail={detail ?? plan}
      pill={<MembershipPill person={person} />}
      chevron={!isNarrow}
      {...row}
    />
  );
};

export default PersonRow;
