import { StatusPill, Tap, useAnswerFirst } from '../../../components';
import { announcementsRead } from '../../../src/hooks/announcements';
import { streakRead } from '../../../src/hooks/calendar';
import { useMe, useMoveTo } from '../../../src/hooks/me';
import { myMembershipsRead } from '../../../src/hooks/memberships';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useWords } from '../../../src/i18n/words';

const ModeSwitch = ({ style }) => {
  const t = useWords();
  const me = useMe();
  const moveTo = useMoveTo();
  const readAhead = useReadAhead();
  const { value: mode, onChange } = useAnswerFirst({ value: me.mode, onChange: (to) => moveTo({ mode: to }) });
  const otherMode = mode === 'coach' ? 'member' : 'coach';

  // Coach mode has the week's classes already. A banner that came later would push them down.
  const readScheduleAhead = () => {
    readAhead(...myMembershipsRead(me.box.id, me.user.id));
    readAhead(...announcementsRead({ boxId: me.box.id }));
    readAhead(...streakRead(me.box.timeZone));
  };

  return (
    <Tap
      label={t(`common.bar.toMode.${otherMode}`)}
      meaning={mode}
      onPressIn={otherMode === 'member' ? readScheduleAhead : undefined}
      onPress={() => onChange(otherMode)}
      style={style}
    >
      <StatusPill
        icon="swap-horizontal"
        tone={mode === 'coach' ? 'brand' : 'inkSoft'}
        title={t(`common.roles.${mode}`)}
      />
    </Tap>
  );
};

export default ModeSwitch;
