import { SCORE_TYPES } from '@kettlehour/rules/scoreTypes';
import { StyleSheet } from 'react-native';
import { Dropdown, PanelRow, useIsNarrow } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const ScoreTypeRow = ({ types, value, onChange }) => {
  const t = useWords();
  const label = t('timer.settings.scoreType');
  const options = types.map((type) => ({ value: type, title: SCORE_TYPES[type].title }));
  return (
    <PanelRow icon={useIsNarrow() ? undefined : 'scoreboard-outline'} title={label} style={styles.row}>
      <Dropdown label={label} options={options} value={value} onChange={onChange} />
    </PanelRow>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });

export default ScoreTypeRow;
