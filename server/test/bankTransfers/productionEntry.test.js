import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { createApiClient } from '../../dev/apiClients.js';
import { startMailSink } from '../../dev/mailSink.js';
import {
  buildOrderCredit,
  buildStatement,
  TEST_BANK_VARIABLES,
} from '../../dev/payments/statements.js';
import { startProductionProcess } from '../../dev/serverProcess.js';
import { createTemporaryEnvironment } from '../../dev/temporaryEnvironment.js';
import { buildDebit, readTransfers } from '../support/bankTransfers.js';
import { createEmailAddress } from '../support/emailCodes.js';
import { listItems } from '../support/requests.js';
import { createOrder, getBalanceMinor, launchProduct, TEST_IBAN } from '../support/sales.js';

const OPERATOR_ENTRY_PATH = path.join(import.meta.dirname, '../../src/operator.js');

let environment;
let mailSink;
let variables;
let serverProcess;

beforeAll(async () => {
  environment = await createTemporaryEnvironment(inject('templateDatabaseUrl'));
  mailSink = await startMailSink();
  variables = {
    ...environment.variables,
    ...TEST_BANK_VARIABLES,
    PUBLIC_URL: `http://127.0.0.1:${environment.variables.PORT}`,
    SECRET_KEY: crypto.randomUUID(),
    SMTP_URL: mailSink.smtpUrl,
    MAIL_FROM: 'roomtone@example.com',
  };
  serverProcess = await startProductionProcess(variables);
});

afterAll(async () => {
  await serverProcess.stop();
  await mailSink.stop();
  await environment.remove();
});

async function signUp() {
  const anonymous = createApiClient(variables.PUBLIC_URL);
  const email = createEmailAddress();
  await anonymous.post('/auth/code', { email }).expect(204);
  const [code] = mailSink.listMails(email)[0].text.match(/\d{6}/);
  const { body } = await anonymous.post('/auth/verify', { email, code });
  return createApiClient(variables.PUBLIC_URL, body.token);
}

/** Rejects when the command exits with another code than 0. */
async function runOperator(...values) {
  const commandLine = [OPERATOR_ENTRY_PATH, ...values];
  return (await promisify(execFile)(process.execPath, commandLine, { env: variables })).stdout;
}

function createFilePath() {
  return path.join(variables.STORAGE_DIRECTORY, `${crypto.randomUUID()}.xml`);
}

async function importEntries(entries) {
  const inputPath = createFilePath();
  await writeFile(inputPath, buildStatement(entries));
  await runOperator('import-statement', inputPath);
}

async function exportTransfers() {
  const outputPath = createFilePath();
  await runOperator('export-transfers', outputPath);
  return readTransfers(await readFile(outputPath));
}

test('takes a sale from launch to a settled payout on the production entry', async () => {
  const [seller, buyer] = [await signUp(), await signUp()];
  const order = await createOrder(buyer, await launchProduct(seller));

  await importEntries([buildOrderCredit(order)]);
  expect(await getBalanceMinor(seller)).toBe(1000);

  await seller.put('/payout-account', { holderName: 'Ada Lind', accountNumber: TEST_IBAN });
  const [verification] = await exportTransfers();
  const [code] = verification.text.match(/\d{6}/);
  await seller.post('/payout-account/verify', { code }).expect(200);
  await seller.post('/payouts', { amountMinor: 1000 }).expect(201);

  const payouts = await exportTransfers();
  expect(payouts).toMatchObject([{ amountMinor: 1000, iban: 'DE89370400440532013000' }]);

  await importEntries([verification, ...payouts].map(buildDebit));
  expect((await listItems(seller, '/wallet/entries'))[0].transferStatus).toBe('settled');
  expect(await runOperator('reconcile')).toContain('agree');
});
