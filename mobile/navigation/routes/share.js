export const fullScreens = {};
