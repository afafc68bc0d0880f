import { BelowTheFold, Heading, Panel, PanelRow, Spinner } from '../../../components';
import { useExport } from '../../../src/hooks/account';
import { useSignOut } from '../../../src/hooks/auth';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import NotificationSettings from '../../common/notifications/NotificationSettings';
import Page from '../../common/Page';
import BlockedSettings from '../moderation/BlockedSettings';
import DisplaySettings from './DisplaySettings';
import FormatSettings from './FormatSettings';
import LegalSettings from './LegalSettings';
import PrivacySettings from './PrivacySettings';

const SettingsScreen = ({ navigation }) => {
  const t = useWords();
  const { user, box } = useMe();
  const { signOut } = useSignOut();
  const exporting = useExport();
  const wayOut = (screen) => ({ tone: 'danger', onPress: () => navigation.navigate(screen) });

  return (
    <Page title={t('account.settings.title')}>
      <NotificationSettings />
      {box && <PrivacySettings />}
      <BlockedSettings />
      <BelowTheFold after={box ? 0 : 2}>
        <DisplaySettings />
        <FormatSettings />
        <LegalSettings />
        <Heading variant="caps" title={t('account.settings.account')} />
        <Panel>
          <PanelRow
            icon="tray-arrow-down"
            tone="positive"
            title={t('account.settings.export')}
            detail={t('account.settings.exportHint')}
            chevron={false}
            disabled={exporting.busy}
            onPress={() => exporting.run()}
          >
            {exporting.busy && <Spinner />}
          </PanelRow>
          <PanelRow
            icon="logout"
            tone="inkSoft"
            title={t('account.settings.signOut')}
            label={t('account.settings.signOut')}
            detail={user.email}
            chevron={false}
            onPress={signOut}
          />
        </Panel>
        <Panel>
          {box && (
            <PanelRow icon="exit-run" title={t('account.leave.row', { name: box.name })} {...wayOut('LeaveBox')} />
          )}
          {box?.role === 'admin' && (
            <PanelRow
              icon="store-off-outline"
              title={t('account.close.row', { name: box.name })}
              {...wayOut('CloseBox')}
            />
          )}
          <PanelRow icon="trash-can-outline" title={t('account.delete.title')} {...wayOut('DeleteAccount')} />
        </Panel>
      </BelowTheFold>
    </Page>
  );
};

export default SettingsScreen;
