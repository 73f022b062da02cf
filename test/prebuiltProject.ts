import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SOURCE_ROOT = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets/icons',
  'modules',
  'plugins',
  'src/i18n/locales',
];

/** Runs `expo prebuild` offline for both platforms, in a temporary copy of the project. */
export function createPrebuiltProject() {
  const root = mkdtempSync(path.join(tmpdir(), 'napewell-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(SOURCE_ROOT, input), path.join(root, input), { recursive: true });
  }
  symlinkSync(path.join(SOURCE_ROOT, 'node_modules'), path.join(root, 'node_modules'), 'junction');

  const runExpoBinary = (name, ...parameters) =>
    execFileSync(process.execPath, [`node_modules/expo/bin/${name}`, ...parameters], {
      cwd: root,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  runExpoBinary('cli', 'prebuild', '--no-install');

  return {
    root,
    readText: (filePath) => readFileSync(path.resolve(root, filePath), 'utf8'),
    runAutolinking: (command, platform) =>
      JSON.parse(runExpoBinary('autolinking', command, '--platform', platform, '--json')),
    removeFiles: () => rmSync(root, { recursive: true }),
  };
}
