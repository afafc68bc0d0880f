import { hash } from 'node:crypto';

const hexOf = (parts) => hash('sha1', parts.join(':'));

/** The same UUID for the same parts, by which a later run knows the rows that the seed made. */
export const demoId = (...parts) => hexOf(parts).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

/** The same number in [0, 1) for the same parts. */
export const chance = (...parts) => parseInt(hexOf(parts).slice(0, 8), 16) / 2 ** 32;
