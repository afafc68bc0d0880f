import { useImperativeHandle, useState } from 'react';
import AthleteSheet from './AthleteSheet';
import ClassWorkoutSheet from './ClassWorkoutSheet';
import OptionsSheet from './OptionsSheet';
import WalkInSheet from './WalkInSheet';

const SHEETS = {
  athlete: AthleteSheet,
  options: OptionsSheet,
  walkIn: WalkInSheet,
  workout: ClassWorkoutSheet,
};

/** Its `ref` has `open({name, userId?})`, which redraws nothing beneath the sheet. */
const DeskSheet = ({ ref }) => {
  const [sheet, setSheet] = useState(null);
  useImperativeHandle(ref, () => ({ open: setSheet }), []);
  const OpenSheet = SHEETS[sheet?.name];
  return OpenSheet && <OpenSheet userId={sheet.userId} onClose={() => setSheet(null)} />;
};

export default DeskSheet;
