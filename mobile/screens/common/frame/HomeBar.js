import { isStaff } from '@kettlehour/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppBar, Avatar, Icon, Tap, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import InboxBell from '../notifications/InboxBell';
import BoxSheet from './BoxSheet';
import ModeSwitch from './ModeSwitch';

const HomeBar = () => {
  'use memo';
  const t = useWords();
  const navigation = useNavigation();
  const { user, box } = useMe();
  const [switching, setSwitching] = useState(false);
  return (
    <AppBar>
      <Tap label={t('common.bar.profile')} onPress={() => navigation.navigate('Profile')} style={styles.target}>
        <Avatar person={user} size={34} />
      </Tap>
      {box ? (
        <Tap label={t('common.bar.box', { name: box.name })} onPress={() => setSwitching(true)} style={styles.box}>
          <Text variant="section" lines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
            {box.name}
          </Text>
          <Icon name="chevron-down" />
        </Tap>
      ) : (
        <Text variant="section" grow>
          {t('common.appName')}
        </Text>
      )}
      {isStaff(box?.role) && <ModeSwitch style={styles.target} />}
      <InboxBell />
      {switching && <BoxSheet onClose={() => setSwitching(false)} />}
    </AppBar>
  );
};

const styles = StyleSheet.create({
  target: { minWidth: 44, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  box: { flex: 1, minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
});

export default memo(HomeBar);
