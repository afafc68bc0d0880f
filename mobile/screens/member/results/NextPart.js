import { isScored } from '@kettlehour/rules/scores';
import { useNavigation } from '@react-navigation/native';
import { ActionButton, Panel, PanelRow } from '../../../components';
import { useLeaderboard } from '../../../src/hooks/results';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import { partParams } from '../../common/classes/partParams';

/** Offers the `part` that follows one with my result, until it has a result too. */
const NextPart = ({ part }) => {
  const t = useWords();
  const { navigate } = useNavigation();
  const { board } = useLeaderboard(part.id, part);
  const { workout } = part;
  if (board?.mine) return null;

  const button = (words, open, screen) => {
    const title = t(`schedule.class.${words}`);
    return { title, label: `${title}: ${workout.title}`, onPress: () => open(screen, partParams(part)) };
  };

  return (
    <Panel>
      <PanelRow title={t('timer.nextPart', { title: workout.title })}>
        <ActionButton small kind="soft" {...button('timer', openScreen, 'TimerSetup')} />
        {isScored(workout) && <ActionButton small kind="soft" {...button('log', navigate, 'ResultEntry')} />}
      </PanelRow>
    </Panel>
  );
};

export default NextPart;
