import { TOGGLES } from '@kettlehour/rules/notices/kinds';
import { Linking } from 'react-native';
import { Callout, Heading, Loaded, Panel, Text, toast, ToggleRow } from '../../../components';
import { useNotificationPrefs, usePushPermission } from '../../../src/hooks/notifications';
import { useWords } from '../../../src/i18n/words';

const ICONS = {
  classReminder: 'alarm',
  waitlist: 'account-arrow-up-outline',
  renewal: 'autorenew',
  community: 'hand-clap',
  announcements: 'bullhorn-outline',
};

const NotificationSettings = () => {
  const t = useWords();
  const { query, prefs, change } = useNotificationPrefs();
  const { permission, ask } = usePushPermission();
  const wordsOf = (name) => ({
    title: t(`notifications.settings.${name}.title`),
    detail: t(`notifications.settings.${name}.detail`),
  });
  const handleOpenSettings = async () => {
    try {
      await Linking.openSettings();
    } catch {
      toast.info(t('notifications.settings.openYourself'));
    }
  };
  return (
    <>
      <Heading variant="caps" title={t('notifications.title')} />
      {permission === 'denied' && (
        <Callout role="link" icon="bell-off-outline" {...wordsOf('denied')} onPress={handleOpenSettings} />
      )}
      {permission === 'unasked' && (
        <Callout tone="highlight" icon="bell-ring-outline" {...wordsOf('unasked')} onPress={ask} />
      )}
      <Loaded query={query} rows={2}>
        {() => (
          <Panel>
            {TOGGLES.map((toggle) => (
              <ToggleRow
                key={toggle}
                icon={ICONS[toggle]}
                {...wordsOf(toggle)}
                value={prefs[toggle]}
                onChange={(value) => change({ [toggle]: value })}
              />
            ))}
          </Panel>
        )}
      </Loaded>
      <Text variant="meta" tone="inkFaint">
        {t('notifications.settings.note')}
      </Text>
    </>
  );
};

export default NotificationSettings;
