const TimerKeeper = () => null;

export default TimerKeeper;
