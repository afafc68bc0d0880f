import { Avatar, Column, confirm, Row, Text } from '../../../components';
import i18n from '../../../src/i18n';
import { formatDays } from '../../../src/utils/dateText';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import ImpactList from '../../common/classes/ImpactList';

// A question that lists thousands would take seconds to open.
const MOST_NAMED = 200;

const say = (key, values) => i18n.t(`closures.impact.${key}`, values);
const sayIfAny = (key, count) => count > 0 && say(key, { count });

const Affected = ({ people }) => (
  <Column gap={10} tabIndex={0}>
    {people.slice(0, MOST_NAMED).map((person) => (
      <Row key={person.id} gap={10}>
        <Avatar person={person} size={32} />
        <Column grow gap={0}>
          <Text variant="label" lines={1}>
            {person.name}
          </Text>
          <Text variant="meta" tone="inkSoft">
            {joinWithDots(
              sayIfAny('bookings', person.bookings),
              sayIfAny('coached', person.coached),
              person.weekly && say('weekly'),
            )}
          </Text>
        </Column>
      </Row>
    ))}
    {people.length > MOST_NAMED && <Text tone="inkSoft">{say('more', { count: people.length - MOST_NAMED })}</Text>}
  </Column>
);

export const confirmClosing = (closure, { classes, staying, cancellations, affected, untold }, isAgain, formats) => {
  const untoldIds = new Set(untold?.map(({ id }) => id));
  const told = affected.filter(({ id }) => !untoldIds.has(id));
  return confirm({
    title: say('title', { days: formatDays(closure, formats) }),
    message: [
      say('classes', { count: classes }),
      sayIfAny('staying', staying),
      cancellations > 0 && i18n.t('admin.impact.cancellations', { count: cancellations }),
      (told.length > 0 || !untold) && say('told', { count: told.length }),
    ]
      .filter(Boolean)
      .join('\n'),
    details: (isAgain || affected.length > 0) && (
      <ImpactList isAgain={isAgain} untold={untold}>
        {told.length > 0 && <Affected people={told} />}
      </ImpactList>
    ),
    yes: say(closure.from === closure.to ? 'yesDay' : 'yesDays'),
    no: i18n.t('admin.impact.no'),
  });
};
