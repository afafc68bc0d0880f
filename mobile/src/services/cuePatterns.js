/** Each cue's vibration in milliseconds: a buzz, then any further gaps and buzzes. */
export const CUE_VIBRATIONS = {
  count: [60],
  work: [400],
  rest: [150, 100, 150],
  horn: [400, 150, 400, 150, 400],
  halfway: [80, 80, 80],
  ten: [60, 60, 60, 60, 60],
};

export const CUE_NAMES = Object.keys(CUE_VIBRATIONS);
