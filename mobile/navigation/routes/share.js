import { onDemand } from '../../src/utils/onDemand';

export const fullScreens = { ShareComposer: onDemand(() => import('../../screens/member/share/ShareComposerScreen')) };
