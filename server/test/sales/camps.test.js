import { describe, expect, test } from 'vitest';
import { countStatuses, listItems } from '../support/requests.js';
import {
  applyToCamp,
  buyProduct,
  createLaunch,
  createOrder,
  launchProduct,
  listLibraryItems,
  payOrder,
} from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUsers } from '../support/users.js';
import { createWebVisitor } from '../support/webVisitors.js';

const server = setUpTestServer();

/** Returns a Camp with one seat, to which `buyer` has applied. */
async function createApplication() {
  const launch = await createLaunch(server, { type: 'camp', title: 'Lyric Camp', seats: 1 });
  const application = await applyToCamp(launch.buyer, launch.product);
  const setStatus = (user, status) => user.patch(`/applications/${application.id}`, { status });
  return { ...launch, setStatus };
}

async function createAcceptedApplication() {
  const camp = await createApplication();
  await camp.setStatus(camp.seller, 'accepted').expect(200);
  return camp;
}

async function applyAsNewUser(camp) {
  const applicant = await server.createUser();
  return applicant.post(`/products/${camp.id}/applications`, { message: 'I produce.' });
}

describe('applications', () => {
  test('accepts three of ten parallel acceptances for three seats', async () => {
    const { seller, product } = await createLaunch(server, { type: 'camp', seats: 3 });
    const applicants = await createUsers(server, 10);
    const applications = await Promise.all(applicants.map((user) => applyToCamp(user, product)));

    const responses = await Promise.all(
      applications.map(({ id }) => seller.patch(`/applications/${id}`, { status: 'accepted' }))
    );

    expect(countStatuses(responses, 200)).toBe(3);
    expect(responses.filter(({ body }) => body.code === 'sold_out')).toHaveLength(7);
  });

  test.each([
    ['accepted', 'You’re accepted to “Lyric Camp”'],
    ['rejected', 'Your application to “Lyric Camp” wasn’t accepted'],
  ])('mails an applicant who is %s', async (status, subject) => {
    const { seller, buyer, setStatus } = await createApplication();

    await setStatus(seller, status);

    expect(await server.listMails(buyer.email)).toMatchObject([{ subject }]);
  });

  test('lists an application in the web library', async () => {
    const { buyer } = await createApplication();

    const page = await createWebVisitor(server, buyer).get('/web/library');

    expect(page.text).toMatch(/Lyric Camp.*Application sent/s);
  });

  test('refuses a second application of the same person', async () => {
    const { buyer, product } = await createApplication();

    const response = await buyer.post(`/products/${product.id}/applications`, { message: 'Again' });

    expect(response.body.code).toBe('already_applied');
  });

  test('closes when the seats are full', async () => {
    const { product } = await createAcceptedApplication();

    expect((await applyAsNewUser(product)).body.code).toBe('applications_closed');
  });

  test('opens again when an accepted applicant withdraws', async () => {
    const { buyer, product, setStatus } = await createAcceptedApplication();

    await setStatus(buyer, 'withdrawn');

    expect((await applyAsNewUser(product)).status).toBe(201);
  });

  test('opens again when a deadline is missed', async () => {
    const { product } = await createAcceptedApplication();

    server.clock.advanceTime({ days: 8 });

    expect((await applyAsNewUser(product)).status).toBe(201);
  });

  test('opens again when a seat is refunded', async () => {
    const { seller, buyer, product } = await createAcceptedApplication();
    const order = await buyProduct(server, buyer, product);

    await seller.post(`/orders/${order.id}/refund`);

    expect((await applyAsNewUser(product)).status).toBe(201);
  });

  test('shows a missed deadline to the applicant', async () => {
    const { buyer } = await createAcceptedApplication();
    server.clock.advanceTime({ days: 8 });

    await server.runScheduledJob('expireOverdueApplications');

    expect(await listItems(buyer, '/applications')).toMatchObject([{ status: 'expired' }]);
  });

  test('tells a waiting applicant that the Camp is cancelled', async () => {
    const { seller, buyer, product } = await createApplication();

    await seller.post(`/products/${product.id}/cancel`);

    expect(await server.listMails(buyer.email)).toMatchObject([
      { subject: '“Lyric Camp” is cancelled' },
    ]);
  });
});

describe('paying for a seat', () => {
  test('adds the Camp to the library of an accepted applicant', async () => {
    const { buyer, product } = await createAcceptedApplication();

    await buyProduct(server, buyer, product);

    expect(await listLibraryItems(buyer)).toMatchObject([{ productId: product.id }]);
  });

  test('starts from the link in the acceptance mail', async () => {
    const { buyer } = await createAcceptedApplication();
    const [{ text }] = await server.listMails(buyer.email);

    const page = await createWebVisitor(server, buyer).get(text.split(server.url).at(-1));

    expect(page.text).toContain('Pay €10.00');
  });

  test('is refused before acceptance', async () => {
    const { buyer, product } = await createApplication();

    const response = await buyer.post('/orders', { productId: product.id });

    expect(response.body.code).toBe('application_not_accepted');
  });

  test('is refused after the deadline', async () => {
    const { buyer, product } = await createAcceptedApplication();
    server.clock.advanceTime({ days: 8 });

    const response = await buyer.post('/orders', { productId: product.id });

    expect(response.body.code).toBe('application_not_accepted');
  });

  test('keeps the seat past the deadline while a payment is under way', async () => {
    const { buyer, product } = await createAcceptedApplication();
    server.clock.advanceTime({ days: 7, minutes: -5 });
    await createOrder(buyer, product);

    server.clock.advanceTime({ minutes: 10 });

    expect((await applyAsNewUser(product)).body.code).toBe('applications_closed');
  });

  test('is refunded when it arrives after a withdrawal', async () => {
    const { buyer, product, setStatus } = await createAcceptedApplication();
    const order = await createOrder(buyer, product);
    await setStatus(buyer, 'withdrawn');

    const response = await buyer.post(`/orders/${order.id}/confirm`, payOrder(server, order));

    expect(response.body.status).toBe('refunded');
  });

  test('ends when the application is rejected', async () => {
    const { seller, buyer, product, setStatus } = await createAcceptedApplication();
    await createOrder(buyer, product);

    await setStatus(seller, 'rejected');
    await server.runQueuedJobs();

    expect(await listItems(buyer, '/orders')).toEqual([]);
  });

  test('is not listed as an application too', async () => {
    const { buyer, product } = await createAcceptedApplication();

    await createOrder(buyer, product);

    expect(await listItems(buyer, '/applications')).toEqual([]);
  });

  test('prevents a later rejection', async () => {
    const { seller, buyer, product, setStatus } = await createAcceptedApplication();
    await buyProduct(server, buyer, product);

    expect((await setStatus(seller, 'rejected')).body.code).toBe('application_settled');
  });
});

describe('templates', () => {
  const CAMP_FIELDS = {
    type: 'camp',
    seats: 8,
    venue: 'The Barn',
    blocks: [{ id: 'b1', type: 'schedule', items: [{ label: '10:00', detail: 'Write' }] }],
  };

  async function createTemplate() {
    const { seller, product } = await createLaunch(server, CAMP_FIELDS);
    const response = await seller.post('/camp-templates', {
      productId: product.id,
      name: 'Weekend',
    });
    return { seller, template: response.body };
  }

  test('starts a new Camp with the page, seats and venue of the template', async () => {
    const { seller, template } = await createTemplate();

    const camp = await launchProduct(seller, { type: 'camp', templateId: template.id });

    expect(camp).toMatchObject(CAMP_FIELDS);
  });

  test('renames a template', async () => {
    const { seller, template } = await createTemplate();

    await seller.patch(`/camp-templates/${template.id}`, { name: 'Autumn' });

    expect(await listItems(seller, '/camp-templates')).toMatchObject([{ name: 'Autumn' }]);
  });

  test('deletes a template', async () => {
    const { seller, template } = await createTemplate();

    await seller.delete(`/camp-templates/${template.id}`);

    expect(await listItems(seller, '/camp-templates')).toEqual([]);
  });
});
