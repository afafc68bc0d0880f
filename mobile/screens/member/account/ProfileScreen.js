import { byPayingOrder } from '@kettlehour/rules/memberships';
import { isStaff } from '@kettlehour/rules/roles';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Heading, Panel, PanelRow, StatusPill, Text } from '../../../components';
import { boxInfoRead } from '../../../src/hooks/account';
import { useMe } from '../../../src/hooks/me';
import { useMyMemberships } from '../../../src/hooks/memberships';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { balanceText, weekText } from '../../../src/utils/membershipText';
import Page from '../../common/Page';
import CoachProfileSheet from './CoachProfileSheet';
import EmailSheet from '../../common/email/EmailSheet';
import NameSheet from './NameSheet';
import PasswordSheet from './PasswordSheet';
import ProfilePhoto from './ProfilePhoto';

const SHEETS = { name: NameSheet, email: EmailSheet, password: PasswordSheet, coach: CoachProfileSheet };

const MembershipsRow = ({ onPress }) => {
  const t = useWords();
  const memberships = useMyMemberships().data ?? [];
  const [inUse] = memberships.filter(({ phase }) => phase === 'active' || phase === 'expiring').sort(byPayingOrder);
  const detail = inUse
    ? joinWithDots(inUse.name, balanceText(inUse), weekText(inUse))
    : t('account.profile.membershipsHint');
  return <PanelRow icon="ticket-outline" title={t('memberships.title')} detail={detail} onPress={onPress} />;
};

const EmailRow = ({ user, onPress }) => {
  const t = useWords();
  const detail = (
    <Column gap={4}>
      <Text variant="detail" tone="inkSoft" lines={1}>
        {user.email}
      </Text>
      {user.emailProved === false && (
        <StatusPill tone="waiting" title={t('account.email.unconfirmed')} style={styles.pill} />
      )}
    </Column>
  );
  return <PanelRow icon="email-outline" tone="highlight" title={t('auth.email')} detail={detail} onPress={onPress} />;
};

const ProfileScreen = ({ navigation }) => {
  const t = useWords();
  const { user, box } = useMe();
  const readAhead = useReadAhead();
  const [editing, setEditing] = useState(null);
  const EditSheet = SHEETS[editing];

  return (
    <Page title={t('account.profile.title')}>
      <Column gap={10} style={styles.head}>
        <ProfilePhoto />
        <Column gap={2} style={styles.words}>
          <Text role="heading" variant="title" center>
            {user.name}
          </Text>
          <Text tone="inkSoft" center lines={1}>
            {user.email}
          </Text>
        </Column>
        {box && (
          <StatusPill
            tone="brand"
            title={t('account.profile.roleAt', { role: t(`common.roles.${box.role}`), name: box.name })}
          />
        )}
      </Column>
      <Panel>
        {box && <MembershipsRow onPress={() => navigation.navigate('Memberships')} />}
        {box && (
          <PanelRow
            icon="map-marker-outline"
            tone="highlight"
            title={t('boxInfo.title')}
            detail={t('account.profile.boxInfoHint')}
            onPressIn={() => readAhead(...boxInfoRead(box.id))}
            onPress={() => navigation.navigate('BoxInfo')}
          />
        )}
        <PanelRow
          icon="cog-outline"
          tone="inkSoft"
          title={t('account.settings.title')}
          detail={t('account.profile.settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Panel>
      <Heading variant="caps" title={t('account.profile.details')} />
      <Panel>
        <PanelRow
          icon="account-outline"
          tone="positive"
          title={t('account.profile.name')}
          detail={user.name}
          onPress={() => setEditing('name')}
        />
        <EmailRow user={user} onPress={() => setEditing('email')} />
        {isStaff(box?.role) && (
          <PanelRow
            icon="whistle-outline"
            title={t('account.coach.title')}
            detail={t('account.coach.hint')}
            onPress={() => setEditing('coach')}
          />
        )}
        <PanelRow
          icon="lock-outline"
          tone="waiting"
          title={t('account.password.title')}
          detail={t('account.password.hint')}
          onPress={() => setEditing('password')}
        />
      </Panel>
      {EditSheet && <EditSheet onClose={() => setEditing(null)} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  head: { alignItems: 'center', paddingVertical: 10 },
  pill: { alignSelf: 'flex-start' },
  words: { alignSelf: 'stretch' },
});

export default ProfileScreen;
