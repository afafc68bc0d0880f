import { PLAN_LIMITS } from '@kettlehour/rules/timer/plan';
import { formatDuration, readDuration } from '@kettlehour/rules/typed';
import { View } from 'react-native';
import { Chips, IconTile, Row, Tap, TextBox } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import FigureBox from './FigureBox';
import Mistake from './Mistake';
import ToolsButton from './ToolsButton';

const LOOKS = { work: { icon: 'play', tone: 'positive' }, rest: { icon: 'pause', tone: 'danger' } };
const USUAL_TIMES = [30, 60, 300].map((seconds) => formatDuration(seconds));

/** One step, `name`d for screen readers. `onType` follows each key and `onChange` all else. `children` are its tools. */
const StepRow = ({ step, name, mistake, hasTools, onToggleTools, onType, onChange, children }) => {
  const t = useWords();
  const styles = useStyles();
  const isRest = step.kind === 'rest';
  const times = [
    { value: '', title: t('timer.plan.untilTap') },
    ...USUAL_TIMES.map((value) => ({ value, title: value })),
  ];

  const settleTime = () => {
    const seconds = readDuration(step.sec);
    onChange({ sec: Number.isInteger(seconds) ? formatDuration(seconds) : step.sec.trim() });
  };

  return (
    <View>
      <Row gap={4} style={styles.row}>
        <Tap
          role="switch"
          label={t('timer.plan.isRest', { name })}
          aria-checked={isRest}
          onPress={() => onChange({ kind: isRest ? 'work' : 'rest' })}
          style={styles.kind}
        >
          <IconTile {...LOOKS[step.kind]} />
        </Tap>
        <TextBox
          label={t('timer.plan.name', { name })}
          placeholder={t(`timer.phases.${step.kind}`)}
          value={step.name}
          maxLength={PLAN_LIMITS.name}
          enterKeyHint="done"
          onChangeText={(text) => onType({ name: text })}
          onBlur={() => onChange({})}
          style={styles.name}
        />
        <FigureBox
          label={t('timer.plan.time', { name })}
          placeholder={t('timer.plan.tap')}
          value={step.sec}
          invalid={Boolean(mistake)}
          onChangeText={(sec) => onType({ sec })}
          onBlur={settleTime}
          style={styles.time}
        />
        <ToolsButton name={name} isOpen={hasTools} onPress={onToggleTools} />
      </Row>
      <Mistake message={mistake} />
      {hasTools && (
        <>
          <View style={styles.times}>
            <Chips
              label={t('timer.plan.usualTimes')}
              options={times}
              value={step.sec}
              onChange={(sec) => onChange({ sec })}
            />
          </View>
          {children}
        </>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  row: { paddingVertical: 6, paddingLeft: 10 },
  kind: { padding: 4 },
  name: { flex: 1, minHeight: 44, height: 44, paddingHorizontal: 10, borderRadius: radii.button },
  time: {
    width: 62,
    marginLeft: 2,
    marginRight: -4,
    fontSize: 24,
    borderColor: colors.fieldLine,
    backgroundColor: colors.field,
  },
  times: { paddingHorizontal: 14 },
}));

export default StepRow;
