import { useTranslation } from 'react-i18next';
import { Heading, Panel, ToggleRow } from '../../../../components';
import { useTimerSettings } from '../../../../src/stores/timer';

const CueSettings = () => {
  const { t } = useTranslation();
  const { muted, speaker } = useTimerSettings();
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

export default CueSettings;
