/** Of the jobs that are due, the lowest number runs first. */
export const PRIORITY = { code: -3, recurring: -2, urgent: -1, usual: 0 };
