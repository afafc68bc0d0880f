export const screens = {};

export const fullScreens = {};
