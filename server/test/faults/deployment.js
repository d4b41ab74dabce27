import { readdir } from 'node:fs/promises';
import { inject, onTestFinished } from 'vitest';
import { createApiClient } from '../../dev/apiClients.js';
import { startMailSink } from '../../dev/mailSink.js';
import { startProductionProcess } from '../../dev/serverProcess.js';
import { createTemporaryEnvironment } from '../../dev/temporaryEnvironment.js';
import { createEmailAddress } from '../support/emailCodes.js';

/** A database, a storage directory and an SMTP server, on which production processes are started. */
export async function createDeployment(variables) {
  const environment = await createTemporaryEnvironment(inject('templateDatabaseUrl'));
  const mailSink = await startMailSink();
  const processes = [];

  return {
    mailSink,
    variables: environment.variables,
    async startProcess(overrides) {
      const allVariables = {
        ...environment.variables,
        SMTP_URL: mailSink.smtpUrl,
        ...variables,
        ...overrides,
      };
      const serverProcess = await startProductionProcess(allVariables);
      processes.push(serverProcess);
      return serverProcess;
    },
    async listStoredFiles() {
      const entries = await readdir(environment.variables.STORAGE_DIRECTORY, {
        recursive: true,
        withFileTypes: true,
      });
      return entries.filter((entry) => entry.isFile());
    },
    async signUp(url) {
      const email = createEmailAddress();
      await createApiClient(url).post('/auth/code', { email }).expect(204);
      const [code] = mailSink.listMails(email)[0].subject.match(/\d{6}/);
      const { body } = await createApiClient(url).post('/auth/verify', { email, code }).expect(200);
      return { ...body.user, token: body.token, ...createApiClient(url, body.token) };
    },
    async remove() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
      await mailSink.stop();
      await environment.remove();
    },
  };
}

/** Starts one process with one user, for the current test only. */
export async function startTestDeployment(variables) {
  const deployment = await createDeployment(variables);
  onTestFinished(deployment.remove);
  const server = await deployment.startProcess();
  return { deployment, server, user: await deployment.signUp(server.url) };
}
