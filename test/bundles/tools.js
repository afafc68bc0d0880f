import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const MOBILE = path.join(ROOT, 'mobile');
export const PACKAGES = path.join(ROOT, 'node_modules');

export const SCRATCH = mkdtempSync(path.join(tmpdir(), 'kettlehour-bundles-'));
process.on('exit', () => rmSync(SCRATCH, { recursive: true }));

export const readText = (...parts) => readFileSync(path.resolve(MOBILE, ...parts), 'utf8');

export const run = async (program, args, settings) => {
  const options = { cwd: MOBILE, env: { ...process.env, ...settings }, maxBuffer: Infinity };
  return (await promisify(execFile)(program, args, options)).stdout;
};

export const reactNative = (args, settings) =>
  run(process.execPath, [path.join(PACKAGES, 'react-native/cli.js'), ...args], settings);
