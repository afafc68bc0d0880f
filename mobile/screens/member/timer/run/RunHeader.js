import { IconButton, Row, Text } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import { useTimerSettings } from '../../../../src/stores/timer';
import { joinWithDots } from '../../../../src/utils/joinWithDots';
import { timerFormat, timerName } from '../../../../src/utils/timerText';

const RunHeader = ({ run, isDone, showsText, onToggleText, onLeave }) => {
  const t = useWords();
  const muted = useTimerSettings((settings) => settings.muted);
  return (
    <Row gap={2}>
      <IconButton
        icon="chevron-down"
        size={30}
        tone="onHero"
        label={t(isDone ? 'common.close' : 'timer.run.leave')}
        onPress={onLeave}
      />
      <Text variant="section" tone="onHero" lines={1} center grow>
        {run.config.blocks ? timerName(run) : joinWithDots(run.title, timerFormat(run))}
      </Text>
      {Boolean(run.description) && !isDone && (
        <IconButton
          role="switch"
          aria-checked={showsText}
          icon={showsText ? 'text-box' : 'text-box-outline'}
          size={26}
          tone="onHero"
          label={t('timer.run.text')}
          onPress={onToggleText}
        />
      )}
      <IconButton
        role="switch"
        aria-checked={muted}
        icon={muted ? 'volume-off' : 'volume-high'}
        size={26}
        tone="onHero"
        label={t('timer.run.mute')}
        onPress={() => useTimerSettings.setState({ muted: !muted })}
      />
    </Row>
  );
};

export default RunHeader;
