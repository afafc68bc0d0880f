import { addDays } from '@kettlehour/rules/time';

/** A series that was deleted, from any class on, has nothing left in its last week. */
const findSeries = async (http, series) => {
  const lastWeek = { from: addDays(series.filledThrough, -6), to: series.filledThrough };
  const classes = await http.list(`/boxes/${series.boxId}/schedule`, lastWeek);
  return classes.some(({ seriesId }) => seriesId === series.id) && series;
};

export default (http) => ({
  overview: (boxId) => http.get(`/boxes/${boxId}/overview`),
  createClass: (boxId, body) =>
    http.post(`/boxes/${boxId}/classes`, body, { reread: ({ id }) => http.get(`/classes/${id}`) }),
  createSeries: (boxId, body) =>
    http.post(
      `/boxes/${boxId}/class-series`,
      { ...body, skipPast: true },
      { reread: (series) => findSeries(http, series) },
    ),
  changeImpact: (sessionId, changes) => http.post(`/classes/${sessionId}/change-impact`, changes),
  deleteImpact: (sessionId, reach) => http.get(`/classes/${sessionId}/delete-impact`, reach),
  deleteClass: (sessionId, reach) => http.delete(`/classes/${sessionId}`, undefined, reach),
  createWorkout: (boxId, workout) => http.post(`/boxes/${boxId}/workouts`, workout),
  changeWorkout: (id, changes) => http.patch(`/workouts/${id}`, changes),
  changeWorkoutForDay: (id, changes) => http.post(`/workouts/${id}/day-change`, changes),
  workoutChangeImpact: (id, changes) => http.post(`/workouts/${id}/change-impact`, changes),
  deleteWorkout: (id) => http.delete(`/workouts/${id}`),
});
