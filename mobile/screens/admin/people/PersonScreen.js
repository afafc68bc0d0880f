import { dateIn } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Avatar, Column, Loaded, Panel, PanelRow, Row, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { usePerson } from '../../../src/hooks/people';
import { formatDate } from '../../../src/utils/dateText';
import Page from '../../common/Page';
import PersonMemberships from '../memberships/PersonMemberships';
import RemoveSheet from './RemoveSheet';
import RoleChoice from './RoleChoice';

const Details = ({ person }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, box } = useMe();
  const [removing, setRemoving] = useState(false);
  const isMe = person.id === user.id;

  return (
    <>
      <Panel>
        <Row gap={14} style={styles.head}>
          <Avatar person={person} size={60} />
          <Column grow gap={2}>
            <Text variant="section">{person.name}</Text>
            <Text variant="detail" tone="inkSoft" selectable>
              {person.email}
            </Text>
            <Text variant="meta" tone="inkFaint">
              {t('admin.person.joined', { date: formatDate(dateIn(person.joinedAt, box.timeZone)) })}
            </Text>
          </Column>
        </Row>
        <PanelRow
          icon="notebook-outline"
          tone="highlight"
          title={t('admin.person.training')}
          onPress={() => navigation.navigate('Athlete', { userId: person.id })}
        />
      </Panel>
      <PersonMemberships userId={person.id} />
      <RoleChoice person={person} isMe={isMe} />
      <ActionButton
        small
        kind="danger"
        title={t(isMe ? 'admin.person.leave' : 'admin.person.remove')}
        onPress={() => (isMe ? navigation.navigate('LeaveBox') : setRemoving(true))}
        style={styles.apart}
      />
      {removing && (
        <RemoveSheet person={person} onRemoved={() => navigation.goBack()} onClose={() => setRemoving(false)} />
      )}
    </>
  );
};

const PersonScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const query = usePerson(params.userId);
  return (
    <Page title={t(`common.roles.${query.data?.role ?? 'member'}`)} onRefresh={query.refetch}>
      <Loaded query={query}>{(person) => <Details person={person} />}</Loaded>
    </Page>
  );
};

const styles = StyleSheet.create({ head: { padding: 14 }, apart: { marginTop: 10 } });

export default PersonScreen;
