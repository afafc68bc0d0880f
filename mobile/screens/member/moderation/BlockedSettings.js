import { useNavigation } from '@react-navigation/native';
import { Panel, PanelRow } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const BlockedSettings = () => {
  const t = useWords();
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
