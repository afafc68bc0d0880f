import ShareComposerScreen from '../../screens/member/share/ShareComposerScreen';

export const fullScreens = { ShareComposer: ShareComposerScreen };
