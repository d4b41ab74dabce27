import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import serveFiles from 'serve-handler';
import { startTemporaryServer } from '../../test/support/temporaryServer';

const EXPORT_ARGUMENTS = 'expo export --no-minify --platform web --output-dir dist dev'.split(' ');
const SERVE_OPTIONS = {
  public: 'dev/dist',
  rewrites: [{ source: '**', destination: '/index.html' }],
};

async function exportPreview() {
  // REUSE_PREVIEW=1 skips the export while only tests or the server are changing.
  if (!process.env.REUSE_PREVIEW) {
    await promisify(execFile)('npx', EXPORT_ARGUMENTS, {
      env: { ...process.env, EXPO_OFFLINE: '1' },
    });
  }
}

export default async function startServers() {
  const previewServer = createServer((request, response) =>
    serveFiles(request, response, SERVE_OPTIONS)
  );
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  process.env.TEST_PREVIEW_URL = `http://localhost:${previewServer.address().port}`;
  process.env.PASSKEY_ORIGINS = process.env.TEST_PREVIEW_URL;

  const [server] = await Promise.all([startTemporaryServer({ shouldSeed: true }), exportPreview()]);
  process.env.TEST_API_URL = server.url;

  return async () => {
    previewServer.close();
    await server.stop();
  };
}
