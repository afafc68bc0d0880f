import { Callout } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { pauseText } from '../../../src/utils/membershipText';
import { PAUSE_ICON } from './membershipLook';

const PauseCallout = ({ pause, ...row }) => {
  const formats = useFormats();
  return (
    <Callout
      tone="highlight"
      icon={PAUSE_ICON}
      title={pauseText(pause, useBoxToday(), formats)}
      detail={pause.note}
      {...row}
    />
  );
};

export default PauseCallout;
