const tab = (root, icon) => ({ name: `${root}Tab`, root, icon });

const TIMER = tab('TimerSetup', 'timer-outline');

const MEMBER = [
  tab('Schedule', 'clipboard-text-clock-outline'),
  tab('Calendar', 'calendar-month-outline'),
  TIMER,
  tab('Progress', 'chart-line'),
  tab('Community', 'trophy-outline'),
];

const COACH = [
  tab('CoachClasses', 'whistle-outline'),
  tab('Athletes', 'account-group-outline'),
  TIMER,
  tab('Analytics', 'chart-box-outline'),
];

const ADMIN = [...COACH, tab('AdminHome', 'shield-crown-outline')];

export const tabsFor = ({ mode, box }) => {
  if (mode === 'member') return MEMBER;
  return box.role === 'admin' ? ADMIN : COACH;
};
