// `migrations[0]` turns version 1 into version 2, and so on. So a version cannot rise without its migration.

export const versionOf = (migrations) => migrations.length + 1;

/** What was saved at `version`, in today's shape. Throws if there is no way from there to here. */
export const upgrade = (saved, version, migrations, context) => {
  if (!(version >= 1 && version <= versionOf(migrations))) throw new Error(`Cannot read version ${version}`);
  return migrations.slice(version - 1).reduce((value, migrate) => migrate(value, context), saved);
};
