import { undoRound } from '@kettlehour/rules/timer/engine';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import { changeRun } from '../../../../src/stores/timer';
import { lapContext } from '../../../../src/utils/timerText';

/** Takes back the last tap. It sits at the left edge of its parent. */
const UndoButton = ({ run, tone }) => {
  const t = useWords();
  return (
    <IconButton
      icon="undo"
      size={28}
      tone={tone}
      label={t('timer.run.undo', { context: lapContext(run) })}
      onPress={() => changeRun(undoRound)}
      style={styles.undo}
    />
  );
};

const styles = StyleSheet.create({ undo: { position: 'absolute', left: 6, height: 56 } });

export default UndoButton;
