import { onDemand } from '../../src/utils/onDemand';

export const screens = {
  Progress: onDemand(() => import('../../screens/member/progress/ProgressScreen')),
  ChooseMovement: onDemand(() => import('../../screens/member/progress/ChooseMovementScreen')),
  Movement: onDemand(() => import('../../screens/member/progress/MovementScreen')),
  Measure: onDemand(() => import('../../screens/member/progress/MeasureScreen')),
  LogbookImport: onDemand(() => import('../../screens/member/progress/imports/LogbookImportScreen')),
};
