import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Heading, Panel, PanelRow, StatusPill, Text, useIsCrowded } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { personMenuOpener } from '../../../src/stores/personMenu';
import { firstNameOf, nameOf } from '../../../src/utils/personText';

const Attendees = ({ session: { attendees, boxId, capacity, spotsLeft, attendedCount }, isOver }) => {
  'use memo';
  const t = useWords();
  const { user } = useMe();
  const [listed, setListed] = useState(false);
  const across = useIsCrowded() ? 3 : 5;
  const words = isOver ? 'schedule.people.attended' : 'schedule.people.booked';
  const isMe = ({ person }) => person?.id === user.id;
  const named = (attendee, name) => (isMe(attendee) ? t('common.you') : name(attendee.person));
  const seated = attendees
    .filter(({ status }) => status === 'checked_in' || (status === 'booked' && !isOver))
    .sort((one, other) => isMe(other) - isMe(one));
  const waiting = attendees.filter(({ status }) => status === 'waitlisted' && !isOver);
  // Someone who is blocked is not listed, but still holds a spot.
  const count = isOver ? attendedCount : capacity - spotsLeft;

  const renderRow = (attendee) => (
    <PanelRow
      key={attendee.bookingId}
      picture={<Avatar person={attendee.person} size={36} />}
      title={named(attendee, nameOf)}
      chevron={false}
      onPress={personMenuOpener(attendee.person, user, { boxId })}
    >
      {attendee.waitPos && (
        <StatusPill tone="waiting" title={t('schedule.people.place', { place: attendee.waitPos })} />
      )}
      {attendee.status === 'checked_in' && !isOver && (
        <StatusPill tone="positive" icon="check" title={t('schedule.states.checked_in')} />
      )}
    </PanelRow>
  );

  const toggle = {
    title: listed ? t('schedule.people.fewer') : t('schedule.people.all', { count: seated.length }),
    onPress: () => setListed(!listed),
  };

  return (
    <>
      <Heading title={t(`${words}.title`)} link={seated.length > 0 && toggle} />
      {listed && seated.length > 0 ? (
        <Panel>{seated.map(renderRow)}</Panel>
      ) : (
        <Card style={styles.faces}>
          {seated.slice(0, across).map((attendee) => (
            <View key={attendee.bookingId} style={[styles.face, { width: `${100 / across}%` }]}>
              <Avatar person={attendee.person} size={44} />
              <Text variant="meta" tone="inkSoft" lines={1}>
                {named(attendee, firstNameOf)}
              </Text>
            </View>
          ))}
          {seated.length === 0 && <Text tone="inkSoft">{t(`${words}.unnamed`, { count })}</Text>}
        </Card>
      )}
      {waiting.length > 0 && (
        <>
          <Heading title={t('schedule.people.waitlist')} />
          <Panel>{waiting.map(renderRow)}</Panel>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', gap: 0 },
  face: { alignItems: 'center', gap: 4 },
});

export default Attendees;
