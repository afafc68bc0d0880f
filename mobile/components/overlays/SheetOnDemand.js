import { onDemand } from '../../src/utils/onDemand';

// The sheet's library is about 100 modules, and the first screen needs none of them.
export default onDemand(() => import('./Sheet'));
