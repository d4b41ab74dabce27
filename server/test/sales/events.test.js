import { describe, expect, test } from 'vitest';
import { createEmailAddress } from '../support/emailCodes.js';
import { countStatuses } from '../support/requests.js';
import {
  buyProduct,
  createLaunch,
  createSale,
  getBalanceMinor,
  getFutureDate,
  getTicketCode,
  launchProduct,
  listLibraryItems,
} from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';
import { createWebVisitor } from '../support/webVisitors.js';

const server = setUpTestServer();

async function createTicket() {
  const sale = await createSale(server);
  const code = await getTicketCode(sale.buyer);
  const scanTicket = (event = sale.product) =>
    sale.seller.post(`/products/${event.id}/check-ins`, { code });
  return { ...sale, code, scanTicket };
}

async function listMailSubjects(user) {
  return (await server.listMails(user.email)).map((mail) => mail.subject);
}

describe('check-in', () => {
  test('admits once for two simultaneous scans', async () => {
    const { scanTicket } = await createTicket();

    const responses = await Promise.all([scanTicket(), scanTicket()]);

    expect(countStatuses(responses, 201)).toBe(1);
  });

  test('says when a ticket was used', async () => {
    const { scanTicket } = await createTicket();
    const { checkedInAt } = (await scanTicket()).body;

    expect((await scanTicket()).body).toMatchObject({ code: 'ticket_used', checkedInAt });
  });

  test('refuses a refunded ticket', async () => {
    const { seller, order, scanTicket } = await createTicket();
    await seller.post(`/orders/${order.id}/refund`);

    expect((await scanTicket()).body.code).toBe('ticket_refunded');
  });

  test('refuses a ticket for another event', async () => {
    const { seller, scanTicket } = await createTicket();

    const response = await scanTicket(await launchProduct(seller));

    expect(response.body.code).toBe('ticket_for_other_event');
  });

  test('refuses a QR code that is not a ticket', async () => {
    const { seller, product } = await createLaunch(server);

    const response = await seller.post(`/products/${product.id}/check-ins`, { code: 'Menu' });

    expect(response.body.code).toBe('ticket_unknown');
  });

  test('admits again after a check-in is undone', async () => {
    const { seller, product, code, scanTicket } = await createTicket();
    await scanTicket();

    await seller.delete(`/products/${product.id}/check-ins/${code}`);

    expect((await scanTicket()).status).toBe(201);
  });
});

describe('attendees', () => {
  test('finds an attendee by name, ignoring accents', async () => {
    const { seller, product } = await createSale(server);
    await buyProduct(server, await server.createUser({ displayName: 'Zoë Brandt' }), product);

    const response = await seller.get(`/products/${product.id}/tickets?query=zoe`);

    expect(response.body.items).toMatchObject([{ attendee: { displayName: 'Zoë Brandt' } }]);
  });

  test('keeps a name that starts with = as text in the CSV', async () => {
    const { seller, product } = await createLaunch(server);
    await buyProduct(server, await server.createUser({ displayName: '=1+1' }), product);

    const response = await seller.get(`/products/${product.id}/tickets/export`);

    expect(response.text).toContain(`\n"'=1+1",`);
  });

  test('gives a complimentary ticket to whoever signs in with the invited address', async () => {
    const { seller, product } = await createLaunch(server);
    const email = createEmailAddress();

    await seller.post(`/products/${product.id}/tickets`, { email }).expect(201);

    const [item] = await listLibraryItems(await server.createUser({ email }));
    expect(item.tickets).toHaveLength(1);
  });

  test('does not show the address of a guest to the organiser', async () => {
    const { seller, buyer, product } = await createLaunch(server);

    await seller.post(`/products/${product.id}/tickets`, { userId: buyer.id });

    const response = await seller.get(`/products/${product.id}/tickets`);
    expect(response.body.items).toMatchObject([{ email: null }]);
  });

  test('refuses a complimentary ticket when the seats are full', async () => {
    const { seller, buyer, product } = await createSale(server, { seats: 1 });

    const response = await seller.post(`/products/${product.id}/tickets`, { userId: buyer.id });

    expect(response.body.code).toBe('sold_out');
  });

  test('gives an attendee the event as a calendar file', async () => {
    const { buyer, product } = await createSale(server, { date: '2061-02-06T20:00:00+01:00' });

    const response = await createWebVisitor(server, buyer).get(
      `/web/library/${product.id}/event.ics`
    );

    expect(response.text).toContain('DTSTART:20610206T190000Z');
  });

  test('mails a message to everyone', async () => {
    const { seller, buyer, product } = await createSale(server);

    await seller.post(`/products/${product.id}/announcements`, { message: 'Bring earplugs.' });

    const texts = (await server.listMails(buyer.email)).map((mail) => mail.text);
    expect(texts).toContainEqual(expect.stringContaining('Bring earplugs.'));
  });

  test.each([
    ['date', { date: getFutureDate(45) }],
    ['venue', { venue: 'Hall 2' }],
  ])('tells attendees about a new %s', async (field, changes) => {
    const { seller, buyer, product } = await createSale(server);

    await seller.patch(`/products/${product.id}`, changes);

    expect(await listMailSubjects(buyer)).toContain(`“Release show” has a new ${field}`);
  });

  test('sends no notice when the date and venue are saved unchanged', async () => {
    const { seller, buyer, product } = await createSale(server);

    await seller.patch(`/products/${product.id}`, { date: product.date, venue: product.venue });

    expect(await listMailSubjects(buyer)).toEqual(['Your receipt for “Release show”']);
  });
});

describe('cancelling', () => {
  test('refunds everyone', async () => {
    const { seller, buyer, product } = await createSale(server);
    await buyProduct(server, await server.createUser(), product, { quantity: 2 });

    await seller.post(`/products/${product.id}/cancel`).expect(200);

    expect(await listMailSubjects(buyer)).toContain(
      'You’re getting €10.00 back for “Release show”'
    );
    expect(await getBalanceMinor(seller)).toBe(0);
  });

  test('cannot be undone by reopening the sales', async () => {
    const { seller, product } = await createLaunch(server);
    await seller.post(`/products/${product.id}/cancel`);

    const response = await seller.patch(`/products/${product.id}`, { status: 'live' });

    expect(response.body.code).toBe('launch_cancelled');
  });

  test('is required before an upcoming event with attendees is deleted', async () => {
    const { seller, product } = await createSale(server);

    const response = await seller.delete(`/products/${product.id}`);

    expect(response.body.code).toBe('launch_undelivered');
  });
});
