import { randomUUID } from 'node:crypto';

const PROCESS = randomUUID().slice(0, 8);
let count = 0;

export const countCommit = () => void (count += 1);

/** The mark of this process's last commit. Whoever has heard it gets that commit, and those before it, in any new read. */
export const lastCommit = () => `${PROCESS}:${count}`;
