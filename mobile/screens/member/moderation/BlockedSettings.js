import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel, PanelRow } from '../../../components';

const BlockedSettings = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Panel>
      <PanelRow
        icon="account-cancel-outline"
        tone="inkSoft"
        title={t('moderation.blocked.title')}
        detail={t('moderation.blocked.rowHint')}
        onPress={() => navigate('BlockedPeople')}
      />
    </Panel>
  );
};

export default BlockedSettings;
