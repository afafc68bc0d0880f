import { dateIn, timeIn } from '@kettlehour/rules/time';
import { useTranslation } from 'react-i18next';
import { Heading, Panel, PanelRow } from '../../../../components';
import { useSchedule } from '../../../../src/hooks/classes';
import { useNow } from '../../../../src/hooks/clock';
import { useMe } from '../../../../src/hooks/me';
import { myResultRefusal } from '../../../../src/hooks/timer';
import { classTitle } from '../../../../src/utils/classText';

/** My classes on the day of `at` that take a result. */
const ClassChoices = ({ at, onChoose }) => {
  const { t } = useTranslation();
  const { box } = useMe();
  const now = useNow();
  const classes = useSchedule(box, dateIn(at, box.timeZone)).day.filter((session) => !myResultRefusal(session, now));
  if (classes.length === 0) return null;
  return (
    <>
      <Heading variant="caps" title={t('timer.result.link')} />
      <Panel>
        {classes.map((session) => (
          <PanelRow
            key={session.id}
            icon="podium-gold"
            title={classTitle(session)}
            detail={timeIn(session.start, box.timeZone)}
            onPress={() => onChoose(session.id)}
          />
        ))}
      </Panel>
    </>
  );
};

export default ClassChoices;
