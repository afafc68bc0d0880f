import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components';

export const BAND_TONES = { elite: 'brand', advanced: 'highlight', in_development: 'inkSoft' };

const BandPill = ({ band }) => {
  const { t } = useTranslation();
  return band ? <StatusPill tone={BAND_TONES[band]} title={t(`common.bands.${band}`)} /> : null;
};

export default BandPill;
