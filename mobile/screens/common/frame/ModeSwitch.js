import { StatusPill, Tap, useAnswerFirst } from '../../../components';
import { useMe, useMoveTo } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';

const ModeSwitch = ({ style }) => {
  const t = useWords();
  const moveTo = useMoveTo();
  const { value: mode, onChange } = useAnswerFirst({ value: useMe().mode, onChange: (to) => moveTo({ mode: to }) });
  const otherMode = mode === 'coach' ? 'member' : 'coach';

  return (
    <Tap label={t(`common.bar.toMode.${otherMode}`)} meaning={mode} onPress={() => onChange(otherMode)} style={style}>
      <StatusPill
        icon="swap-horizontal"
        tone={mode === 'coach' ? 'brand' : 'inkSoft'}
        title={t(`common.roles.${mode}`)}
      />
    </Tap>
  );
};

export default ModeSwitch;
