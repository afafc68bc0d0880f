import { isScored } from '@kettlehour/rules/scores';
import { useNavigation } from '@react-navigation/native';
import { ActionButton, Row } from '../../../components';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { leaderboardRead } from '../../../src/hooks/results';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import { partParams } from './partParams';

const PartActions = ({ part, mayLog }) => {
  const t = useWords();
  const { navigate } = useNavigation();
  const readAhead = useReadAhead();
  const { workout, workoutIds } = part;
  const isSingle = workoutIds.length === 1;
  const [timer, board] = isSingle ? ['startTimer', 'leaderboard'] : ['timer', 'board'];

  const button = (words, icon, open, screen) => {
    const title = t(`schedule.class.${words}`);
    const label = isSingle ? title : `${title}: ${workout.title}`;
    return { small: true, grow: true, kind: 'soft', icon, title, label, onPress: () => open(screen, partParams(part)) };
  };

  return (
    <Row>
      <ActionButton {...button(timer, 'timer-outline', openScreen, 'TimerSetup')} />
      {isScored(workout) && (
        <ActionButton
          {...button(board, 'podium-gold', navigate, 'Leaderboard')}
          onPressIn={() => readAhead(...leaderboardRead(part.id, part))}
        />
      )}
      {mayLog && <ActionButton {...button('log', 'pencil-plus-outline', navigate, 'ResultEntry')} />}
    </Row>
  );
};

export default PartActions;
