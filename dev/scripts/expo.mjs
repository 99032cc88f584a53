import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line. metro.config.js says what each `phone` swaps in. */
export function expo(phone, ...args) {
  execFileSync(process.execPath, [cli, ...args], {
    stdio: 'inherit',
    env: {
      ...process.env,
      CAIRNSTEP_PHONE: phone,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
