import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  Avatar,
  Column,
  Empty,
  IconButton,
  Loaded,
  Panel,
  PanelRow,
  Row,
  Text,
  useIsNarrow,
} from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { usePerson } from '../../../src/hooks/people';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { sinceText } from '../../../src/utils/personText';
import Page from '../../common/Page';
import PersonMemberships from '../memberships/PersonMemberships';
import NoAccount from './NoAccount';
import PersonSheet from './PersonSheet';
import RemoveSheet from './RemoveSheet';
import RoleChoice from './RoleChoice';

const Details = ({ person }) => {
  const t = useWords();
  const formats = useFormats();
  const navigation = useNavigation();
  const { user, box } = useMe();
  const [removing, setRemoving] = useState(false);
  const [editing, setEditing] = useState(false);
  const isNarrow = useIsNarrow();
  const isMe = person.id === user.id;

  return (
    <>
      <Panel>
        <Row gap={14} style={styles.head}>
          {!isNarrow && <Avatar person={person} size={60} />}
          <Column grow gap={2}>
            <Text variant="section">{person.name}</Text>
            {[person.email, person.phone].filter(Boolean).map((contact) => (
              <Text key={contact} variant="detail" tone="inkSoft" selectable maxFontSizeMultiplier={1.15}>
                {contact}
              </Text>
            ))}
            <Text variant="meta" tone="inkFaint">
              {sinceText(person, box.timeZone, formats)}
            </Text>
          </Column>
          <IconButton
            icon="pencil-outline"
            size={20}
            tone="highlight"
            label={t('people.form.edit')}
            onPress={() => setEditing(true)}
          />
        </Row>
        <PanelRow
          icon="notebook-outline"
          tone="highlight"
          title={t('admin.person.training')}
          onPress={() => navigation.navigate('Athlete', { userId: person.id })}
        />
      </Panel>
      <PersonMemberships userId={person.id} noAccount={person.noAccount} />
      {person.noAccount ? (
        <NoAccount person={person} onEdit={() => setEditing(true)} />
      ) : (
        <RoleChoice person={person} isMe={isMe} />
      )}
      <ActionButton
        small
        kind="danger"
        title={t(isMe ? 'admin.person.leave' : 'admin.person.remove')}
        onPress={() => (isMe ? navigation.navigate('LeaveBox') : setRemoving(true))}
        style={styles.apart}
      />
      {editing && <PersonSheet person={person} onClose={() => setEditing(false)} />}
      {removing && (
        <RemoveSheet person={person} onRemoved={() => navigation.goBack()} onClose={() => setRemoving(false)} />
      )}
    </>
  );
};

const PersonScreen = ({ navigation, route: { params } }) => {
  const t = useWords();
  const query = usePerson(params.userId);
  return (
    <Page
      title={t(query.data?.guest ? 'people.guest.title' : `common.roles.${query.data?.role ?? 'member'}`)}
      onRefresh={query.refetch}
    >
      {query.error?.code === 'not_found' ? (
        <Empty
          icon="account-switch-outline"
          title={t('people.gone.title')}
          hint={t('people.gone.hint')}
          action={{ title: t('people.gone.back'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <Loaded query={query}>{(person) => <Details person={person} />}</Loaded>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ head: { padding: 14 }, apart: { marginTop: 10 } });

export default PersonScreen;
