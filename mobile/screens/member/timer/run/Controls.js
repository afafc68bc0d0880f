import { isPaused, pause, resume } from '@kettlehour/rules/timer/engine';
import { View } from 'react-native';
import { confirm, Icon, Row, Tap, Text } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import { changeRun } from '../../../../src/stores/timer';
import { themedStyles } from '../../../../src/theme';

const Control = ({ icon, title, compact, onPress }) => {
  const styles = useStyles();
  return (
    <Tap label={title} meaning={title} onPress={onPress} style={[styles.control, compact && styles.compact]}>
      <View style={[styles.disc, compact && styles.smallDisc]}>
        <Icon name={icon} size={compact ? 28 : 34} tone="onHero" />
      </View>
      {!compact && (
        <Text variant="action" size={15} tone="onHero" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      )}
    </Tap>
  );
};

const Controls = ({ run, phase, compact, onFinish, onDiscard }) => {
  const t = useWords();
  const styles = useStyles();
  const paused = isPaused(run);
  const hasBegun = phase !== 'lead_in';

  const handleDiscard = async () => {
    const question = { title: t('timer.run.discardTitle'), message: t('timer.run.discardMessage') };
    if (await confirm({ ...question, yes: t('timer.run.discardYes') })) onDiscard();
  };

  return (
    <Row gap={0} style={styles.controls}>
      <Control
        compact={compact}
        icon={paused ? 'play' : 'pause'}
        title={t(paused ? 'timer.run.resume' : 'timer.run.pause')}
        onPress={() => changeRun(paused ? resume : pause)}
      />
      {/* The middle place is always kept, so that pausing moves no button from under the thumb. */}
      <View style={[styles.control, compact && styles.compact]}>
        {paused && hasBegun && (
          <Control compact={compact} icon="trash-can-outline" title={t('timer.run.discard')} onPress={handleDiscard} />
        )}
      </View>
      {hasBegun ? (
        <Control compact={compact} icon="flag-checkered" title={t('timer.run.finish')} onPress={onFinish} />
      ) : (
        <Control compact={compact} icon="close" title={t('common.cancel')} onPress={onDiscard} />
      )}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  controls: { justifyContent: 'center' },
  control: { width: 82, alignItems: 'center', gap: 6 },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    backgroundColor: colors.phaseShade,
  },
  compact: { width: 62 },
  smallDisc: { width: 56, height: 56 },
}));

export default Controls;
