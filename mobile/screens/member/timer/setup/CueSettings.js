import { OPTIONAL_CUES } from '@kettlehour/rules/timer/cues';
import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Heading, Panel, ToggleRow } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import { useTimerSettings } from '../../../../src/stores/timer';

const ICONS = { halfway: 'circle-half-full', ten: 'timer-10' };

const CueSettings = () => {
  const t = useWords();
  const { muted, speaker, ...wanted } = useTimerSettings(useShallow(({ mode, configs, ...cues }) => cues));
  return (
    <>
      <Heading variant="caps" title={t('timer.setup.cues')} />
      <Panel>
        <ToggleRow
          icon="volume-high"
          title={t('timer.setup.sound')}
          detail={t('timer.setup.soundHint')}
          value={!muted}
          onChange={(on) => useTimerSettings.setState({ muted: !on })}
        />
        {OPTIONAL_CUES.map((cue) => (
          <ToggleRow
            key={cue}
            icon={ICONS[cue]}
            title={t(`timer.setup.${cue}`)}
            detail={t(`timer.setup.${cue}Hint`)}
            value={wanted[cue]}
            onChange={(on) => useTimerSettings.setState({ [cue]: on })}
          />
        ))}
        <ToggleRow
          icon="cellphone-sound"
          title={t('timer.setup.speaker')}
          detail={t('timer.setup.speakerHint')}
          value={speaker}
          onChange={(on) => useTimerSettings.setState({ speaker: on })}
        />
      </Panel>
    </>
  );
};

export default memo(CueSettings);
