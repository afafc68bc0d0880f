import { Callout } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { pauseText } from '../../../src/utils/membershipText';
import { PAUSE_ICON } from './membershipLook';

const PauseCallout = ({ pause, ...row }) => (
  <Callout tone="highlight" icon={PAUSE_ICON} title={pauseText(pause, useBoxToday())} detail={pause.note} {...row} />
);

export default PauseCallout;
