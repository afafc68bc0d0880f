export const crashReports = {
  record: (error) => console.error(error),
};
