const StreakPill = () => null;

export default StreakPill;
