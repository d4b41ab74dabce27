// `npm run dev`: starts the server, then gives Expo the terminal so that it can show its QR code.
import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

const server = fork(new URL('../server/dev/main.js', import.meta.url));
let expo = null;
server.on('exit', (exitCode) => {
  expo?.kill();
  process.exit(exitCode ?? 0);
});
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => server.kill());
}

const [{ url }] = await once(server, 'message');
console.log(`Browser preview: http://localhost:${EXPO_PORT}\n`);

const expoCliPath = fileURLToPath(new URL('../node_modules/expo/bin/cli', import.meta.url));
expo = spawn(
  process.execPath,
  [expoCliPath, 'start', 'dev', '--port', EXPO_PORT, ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', ...process.env, SERVER_PORT: new URL(url).port },
  }
);
expo.on('exit', () => server.kill());
