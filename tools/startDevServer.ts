import { spawnSync } from 'node:child_process';

// Without a terminal nobody can open React Native DevTools, so Expo need not download them.
const headlessSettings = process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };

const { status } = spawnSync(
  'expo',
  ['start', 'dev', '--dev-client', '--scheme', 'napewell', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...headlessSettings },
  },
);
process.exitCode = status ?? 1;
