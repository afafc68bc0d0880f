import { Platform } from 'react-native';
import { onDemand } from '../../utils/onDemand';
import { background } from './background';
import { capture } from './capture';
import { startCrashReports } from './crashReports';
import { createCues } from './cues';
import { files } from './files';
import Gradient from './Gradient';
import { readLocale } from './locale';
import { photos } from './photos';
import { share } from './share';
import TrendLine from './TrendLine';

const BoxMap = onDemand(() => import('./BoxMap'));
const DatePicker = onDemand(() => import('./DatePicker'));

// Google's map crashes without a key. Apple's needs none.
const canShowMap = () => Platform.OS === 'ios' || Boolean(process.env.GOOGLE_MAPS_API_KEY);

export const createAdapters = () => ({
  cues: createCues(),
  background,
  photos,
  files,
  capture,
  share,
  readLocale,
  crashReports: startCrashReports(),
  views: { Gradient, DatePicker, TrendLine, ...(canShowMap() && { BoxMap }) },
});
