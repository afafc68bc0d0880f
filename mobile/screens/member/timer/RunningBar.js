const RunningBar = () => null;

export default RunningBar;
