import { isScored } from '@kettlehour/rules/scores';
import { dateIn } from '@kettlehour/rules/time';
import { Heading, Panel, PanelRow } from '../../../../components';
import { useClass, useSchedule } from '../../../../src/hooks/classes';
import { useNow } from '../../../../src/hooks/clock';
import { useMe } from '../../../../src/hooks/me';
import { myResultRefusal } from '../../../../src/hooks/timer';
import { useFormats } from '../../../../src/i18n/formats';
import { useWords } from '../../../../src/i18n/words';
import { classTitle } from '../../../../src/utils/classText';

/** A class is one choice, or one for each of its scored parts once those are known. */
const ClassParts = ({ session, time, onChoose }) => {
  const hasParts = session.workoutIds.length > 1;
  const { data } = useClass(session.id, { enabled: hasParts });
  const parts = (hasParts && data?.parts.filter(isScored)) || [{ title: session.workoutTitle }];
  return (
    <Panel>
      {parts.map(({ id, title }) => (
        <PanelRow
          key={id ?? session.id}
          icon="podium-gold"
          title={classTitle({ ...session, workoutTitle: title })}
          detail={time}
          onPress={() => onChoose({ sessionId: session.id, workoutId: id })}
        />
      ))}
    </Panel>
  );
};

/** My classes on the day of `at` that take a result. */
const ClassChoices = ({ at, onChoose }) => {
  const t = useWords();
  const formats = useFormats();
  const { box } = useMe();
  const now = useNow();
  const classes = useSchedule(box, dateIn(at, box.timeZone)).day.filter((session) => !myResultRefusal(session, now));
  if (classes.length === 0) return null;
  return (
    <>
      <Heading variant="caps" title={t('timer.result.link')} />
      {classes.map((session) => (
        <ClassParts
          key={session.id}
          session={session}
          time={formats.timeIn(session.start, box.timeZone)}
          onChoose={onChoose}
        />
      ))}
    </>
  );
};

export default ClassChoices;
