import { StatusPill } from '../../../components';
import { useWords } from '../../../src/i18n/words';

export const BAND_TONES = { elite: 'brand', advanced: 'highlight', in_development: 'inkSoft' };

const BandPill = ({ band }) => {
  const t = useWords();
  return band ? <StatusPill tone={BAND_TONES[band]} title={t(`common.bands.${band}`)} /> : null;
};

export default BandPill;
