import { readSetting } from '@kettlehour/rules/inputs/timer';
import { stepSetting } from '@kettlehour/rules/timer/modes';
import { IconButton, Row } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import FigureBox from './FigureBox';
import { settingText } from './blockValues';

/** The `typed` text of a timer's setting. `onSettle(text, value)` follows each step and the end of typing. */
const Stepper = ({ setting, label, typed, onSettle, ...box }) => {
  const t = useWords();
  const value = readSetting(setting, typed) ?? null;

  const stepper = (direction) => {
    const next = stepSetting(setting, value, direction);
    const text = settingText(setting, next);
    return { size: 28, disabled: text === typed, onPress: () => onSettle(text, next) };
  };

  return (
    <Row gap={0}>
      <IconButton
        icon="minus-circle-outline"
        tone="inkSoft"
        label={t('timer.setup.less', { label })}
        {...stepper(-1)}
      />
      <FigureBox
        label={label}
        value={typed}
        isCount={setting.unit === 'count'}
        placeholder={setting.isOptional ? t('timer.setup.none') : undefined}
        onBlur={() => onSettle(typed, value)}
        {...box}
      />
      <IconButton
        icon="plus-circle-outline"
        tone="highlight"
        label={t('timer.setup.more', { label })}
        {...stepper(1)}
      />
    </Row>
  );
};

export default Stepper;
