import { Logger } from 'graphile-worker';
import pino from 'pino';

// Database and parser errors carry rows and bodies in their other properties.
const describeError = ({ name, message, code, constraint, stack }) => ({ name, message, code, constraint, stack });

export const createLog = (level, destination) => pino({ level, serializers: { err: describeError } }, destination);

const WORKER_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

export const workerLogger = (log) => new Logger(() => (level, message) => log[WORKER_LEVELS[level]](message));
