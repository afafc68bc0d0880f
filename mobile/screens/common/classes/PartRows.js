import { StyleSheet } from 'react-native';
import { IconButton, Panel, PanelRow, Row } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';

const movedUp = (parts, place) => [
  ...parts.slice(0, place - 1),
  parts[place],
  parts[place - 1],
  ...parts.slice(place + 1),
];

const PartRows = ({ parts, mainId, onChange, onMain, onReplace }) => {
  const t = useWords();

  const renderPart = (part, place) => {
    const { id, title, format } = part;
    const isMain = id === mainId;
    return (
      <Row key={id} gap={0} role="group" aria-label={title}>
        <PanelRow
          label={t('admin.parts.replace', { title })}
          title={title}
          detail={joinWithDots(isMain && t('schedule.class.main'), t(`common.formats.${format}`))}
          chevron={false}
          onPress={() => onReplace(place)}
          style={styles.words}
        />
        <IconButton
          role="radio"
          aria-checked={isMain}
          icon={isMain ? 'star' : 'star-outline'}
          size={22}
          tone={isMain ? 'brand' : 'inkSoft'}
          label={t('admin.parts.makeMain', { title })}
          onPress={() => onMain(id)}
        />
        <IconButton
          icon="arrow-up"
          size={22}
          tone="inkSoft"
          label={t('admin.parts.moveUp', { title })}
          disabled={place === 0}
          onPress={() => onChange(movedUp(parts, place))}
        />
        <IconButton
          icon="close"
          size={22}
          tone="inkSoft"
          label={t('admin.parts.remove', { title })}
          onPress={() => onChange(parts.filter((other) => other !== part))}
        />
      </Row>
    );
  };

  return <Panel>{parts.map(renderPart)}</Panel>;
};

const styles = StyleSheet.create({ words: { flex: 1, paddingRight: 0 } });

export default PartRows;
