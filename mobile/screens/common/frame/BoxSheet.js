import { zoneCity } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { ActionButton, Icon, Panel, PanelRow, Sheet } from '../../../components';
import { useMe, useMoveTo } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';

const BoxSheet = ({ onClose }) => {
  const t = useWords();
  const navigation = useNavigation();
  const { boxes, box: current } = useMe();
  const moveTo = useMoveTo();
  const handleChoose = (boxId) => moveTo({ boxId }).then(onClose);
  const handleAdd = () => {
    onClose();
    navigation.navigate('AddBox');
  };
  return (
    <Sheet title={t('auth.boxes.mine')} onClose={onClose}>
      <Panel role="radiogroup" aria-label={t('auth.boxes.mine')}>
        {boxes.map(({ id, name, role, timeZone }) => (
          <PanelRow
            key={id}
            role="radio"
            aria-checked={id === current.id}
            icon="kettlebell"
            tone={id === current.id ? 'brand' : 'inkSoft'}
            title={name}
            detail={`${t(`common.roles.${role}`)} · ${zoneCity(timeZone)}`}
            chevron={false}
            onPress={() => handleChoose(id)}
          >
            {id === current.id && <Icon name="check-circle" size={22} tone="highlight" />}
          </PanelRow>
        ))}
      </Panel>
      <ActionButton kind="soft" icon="plus" title={t('auth.boxes.add')} onPress={handleAdd} />
    </Sheet>
  );
};

export default BoxSheet;
