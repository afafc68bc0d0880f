import { BLOCK_ROUNDS } from '@kettlehour/rules/timer/modes';
import { StyleSheet, View } from 'react-native';
import { Link, Panel, PanelRow, Row } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import ListTools from './ListTools';
import Mistake from './Mistake';
import { stepValues } from './blockValues';
import Stepper from './Stepper';
import StepRow from './StepRow';
import ToolsButton from './ToolsButton';

/**
 * A block, with `children` as its own tools. `tools` is the place of the step whose tools show, or "block".
 * `onType` and `onChange` get the changed fields, and `mistakeAt` the path of one.
 */
const BlockPanel = ({ block: { rounds, steps }, name, tools, mistakeAt, onTools, onType, onChange, children }) => {
  const t = useWords();
  const toggleTools = (wanted) => onTools(tools === wanted ? undefined : wanted);
  const withStep = (index, changes) => ({
    steps: steps.map((step, place) => (place === index ? { ...step, ...changes } : step)),
  });

  const handleSteps = (changed, movedTo) => {
    onChange({ steps: changed });
    onTools(movedTo);
  };

  // A block's steps are mostly of one length, so a new one copies the last of its kind.
  const addStep = (kind) => {
    const like = steps.filter((step) => step.kind === kind).pop() ?? stepValues({ kind, sec: 60 });
    handleSteps([...steps, { ...like, name: '' }]);
  };

  return (
    <Panel role="group" aria-label={name}>
      <View>
        <PanelRow title={name} detail={t('timer.settings.rounds')} style={styles.head}>
          <Stepper
            setting={BLOCK_ROUNDS}
            label={t('timer.plan.rounds', { name })}
            typed={rounds}
            invalid={Boolean(mistakeAt('rounds'))}
            onChangeText={(text) => onType({ rounds: text })}
            onSettle={(text) => onChange({ rounds: text })}
            style={styles.rounds}
          />
          <ToolsButton name={name} isOpen={tools === 'block'} onPress={() => toggleTools('block')} />
        </PanelRow>
        <Mistake message={mistakeAt('rounds')} />
        {tools === 'block' && children}
      </View>
      {steps.map((step, index) => {
        const stepName = t('timer.plan.step', { name, number: index + 1 });
        return (
          <StepRow
            key={index}
            step={step}
            name={stepName}
            mistake={mistakeAt('steps', index, 'sec') ?? mistakeAt('steps', index, 'name')}
            hasTools={tools === index}
            onToggleTools={() => toggleTools(index)}
            onType={(changes) => onType(withStep(index, changes))}
            onChange={(changes) => onChange(withStep(index, changes))}
          >
            <ListTools list={steps} index={index} name={stepName} onChange={handleSteps} />
          </StepRow>
        );
      })}
      <Row gap={0}>
        {['work', 'rest'].map((kind) => (
          <Link
            key={kind}
            title={`+ ${t(`timer.phases.${kind}`)}`}
            label={t(`timer.plan.add.${kind}`, { name })}
            onPress={() => addStep(kind)}
            style={styles.add}
          />
        ))}
      </Row>
    </Panel>
  );
};

const styles = StyleSheet.create({
  head: { gap: 0, paddingVertical: 6, paddingRight: 0 },
  rounds: { width: 44 },
  add: { flex: 1 },
});

export default BlockPanel;
