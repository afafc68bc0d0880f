import ChooseMovementScreen from '../../screens/member/progress/ChooseMovementScreen';
import LogbookImportScreen from '../../screens/member/progress/imports/LogbookImportScreen';
import MeasureScreen from '../../screens/member/progress/MeasureScreen';
import MovementScreen from '../../screens/member/progress/MovementScreen';
import ProgressScreen from '../../screens/member/progress/ProgressScreen';

export const screens = {
  Progress: ProgressScreen,
  ChooseMovement: ChooseMovementScreen,
  Movement: MovementScreen,
  Measure: MeasureScreen,
  LogbookImport: LogbookImportScreen,
};
