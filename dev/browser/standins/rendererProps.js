import Scene from './Scene.js';

// A browser takes a detached screen's size away, and its list would lose its place.
const keepsScreens = { detachInactiveScreens: false };

export const rendererProps = {
  tabs: keepsScreens,
  stack: { ...keepsScreens, screenLayout: ({ children }) => <Scene>{children}</Scene> },
  // Without it, a page does not scroll from a touch that starts on something swipeable.
  sidewaysSwipe: { touchAction: 'pan-y' },
  // react-native-web knows submitBehavior only by this older name.
  inputThatKeepsFocus: { blurOnSubmit: false },
};
