const WorkoutBest = () => null;

export default WorkoutBest;
