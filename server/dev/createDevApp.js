import cors from 'cors';
import { Eta } from 'eta';
import express from 'express';
import sql from 'sql-template-tag';
import { createProblemHandler } from '../src/http/problems.js';
import { DEMO_ACCOUNTS, signInWithoutCode } from './accounts.js';
import { createPaymentRouter } from './payments/createPaymentRouter.js';
import { getPaymentSimulator } from './payments/paymentSimulator.js';

const eta = new Eta({ views: import.meta.dirname });

/** Puts the /dev routes in front of the product's app, and CORS for the browser preview. */
export function createDevApp(app, { context, mailSink }) {
  const devApp = express();
  devApp.use(cors({ exposedHeaders: '*', maxAge: 600 }));
  devApp.use('/dev', express.json());

  devApp.get('/dev/mail', (request, response) => {
    const items = mailSink.listMails(request.query.to);
    response.format({
      json: () => response.json({ items }),
      html: () => response.send(eta.render('inbox', { items })),
    });
  });

  devApp.get('/dev/accounts', (_request, response) => {
    response.json({ items: DEMO_ACCOUNTS });
  });

  devApp.post('/dev/sign-in', async ({ body }, response) => {
    response.json(await signInWithoutCode(context, body));
  });

  // Makes a drive look full without uploading hundreds of megabytes.
  devApp.put('/dev/users/:id/storage', async ({ params, body }, response) => {
    await context.database.execute(sql`
      UPDATE users SET storage_used_bytes = ${body.storageUsedBytes} WHERE id = ${params.id}
    `);
    response.status(204).end();
  });

  devApp.put('/dev/users/:id/credits', async ({ params, body }, response) => {
    await context.database.execute(
      sql`UPDATE users SET ai_credits = ${body.aiCredits} WHERE id = ${params.id}`
    );
    response.status(204).end();
  });

  devApp.put('/dev/object-store', ({ body }, response) => {
    context.objectStore.isFailing = body.isFailing;
    response.status(204).end();
  });

  devApp.use('/dev', createPaymentRouter(getPaymentSimulator(context)));
  devApp.use('/dev', createProblemHandler(context.logger));
  devApp.use(app);
  return devApp;
}
