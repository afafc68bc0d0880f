import { background } from './background.js';
import { capture } from './capture.js';
import { crashReports } from './crashReports.js';
import { cues } from './cues.js';
import DatePicker from './DatePicker.js';
import { files } from './files.js';
import Gradient from './Gradient.js';
import { readLocale } from './locale.js';
import { photos } from './photos.js';
import { push } from './push.js';
import { rendererProps } from './rendererProps.js';
import { share } from './share.js';
import TrendLine from './TrendLine.js';

export const browserServices = {
  push,
  cues,
  background,
  photos,
  files,
  capture,
  share,
  readLocale,
  crashReports,
  rendererProps,
  views: { Gradient, DatePicker, TrendLine },
};
