// A write's answer and its events carry one mark: the server's process, and how many commits it has made.

let lastHeard;

const parse = (mark) => {
  const [process, count] = mark.split(':');
  return { process, count: Number(count) };
};

/** Undefined after a change that came with no mark. */
export const lastCommit = () => lastHeard;

/** Whether a read that began after hearing of `commit` holds the change that has this `mark`. */
export const includesMark = (commit, mark) => {
  if (!commit || !mark) return false;
  const { process, count } = parse(mark);
  return process === commit.process && count <= commit.count;
};

export const hearOfChange = (mark) => {
  if (!includesMark(lastHeard, mark)) lastHeard = mark ? parse(mark) : undefined;
};
