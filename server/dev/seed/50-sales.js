import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';
import { confirmPayment } from '../../src/modules/orders/payments.js';
import { createOrder } from '../../src/modules/orders/service.js';
import { requestPayout } from '../../src/modules/payouts/service.js';
import { createProduct } from '../../src/modules/products/service.js';
import { createUserClient } from '../apiClients.js';
import { getPaymentSimulator } from '../payments/paymentSimulator.js';
import { synthesizeAudio } from '../synthesizeAudio.js';
import { uploadFile } from '../uploads.js';
import { APPLICATION_MESSAGES, FAN_NAMES, LAUNCHES } from './launchContent.js';

const TIME_ZONE = 'Europe/Berlin';
const TICKETS_PER_DAY = [1, 1, 2, 1, 3, 2, 1, 4, 2, 3, 1, 3, 2];

// The API cannot backdate, so history goes through the services with an earlier clock.
function createPastContext(context, dayCount) {
  return { ...context, clock: { getCurrentTime: () => subHours(new Date(), dayCount * 24) } };
}

function launchProduct(context, seller, { dayOffset, hour, ...fields }) {
  const date = setHours(startOfDay(addDays(TZDate.tz(TIME_ZONE), dayOffset)), hour);
  const product = { ...fields, userId: seller.id, date, timeZone: TIME_ZONE, status: 'live' };
  return createProduct(createPastContext(context, TICKETS_PER_DAY.length), product);
}

async function buyProduct(context, { buyer, product, quantity, daysAgo = 0 }) {
  const pastContext = createPastContext(context, daysAgo);
  const order = await createOrder(pastContext, {
    userId: buyer.id,
    productId: product.id,
    quantity,
  });
  await confirmPayment(pastContext, await getPaymentSimulator(pastContext).recordPayment(order.id));
}

async function launchPreorder(context, seller, { fields, trackTitle }) {
  const content = synthesizeAudio({ durationSeconds: 8, sampleRate: 22_050 });
  const { id: fileId } = await uploadFile(seller, {
    name: `${trackTitle}.wav`,
    content,
  });
  const blocks = [{ id: 'preview', type: 'audio', title: trackTitle, fileId }];
  const product = await launchProduct(context, seller, { ...fields, blocks });
  await seller.post(`/products/${product.id}/files`, { fileId }).expect(204);
  return product;
}

async function seedCamp(context, { organiser, applicants }) {
  const camp = await launchProduct(context, organiser, LAUNCHES.camp);
  const applicationIds = [];
  for (const [index, applicant] of applicants.entries()) {
    const message = APPLICATION_MESSAGES[index];
    const response = await applicant
      .post(`/products/${camp.id}/applications`, { message })
      .expect(201);
    applicationIds.push(response.body.id);
  }
  for (const id of applicationIds.slice(0, 3)) {
    await organiser.patch(`/applications/${id}`, { status: 'accepted' }).expect(200);
  }
  await buyProduct(context, { buyer: applicants[0], product: camp, daysAgo: 3 });
  await buyProduct(context, { buyer: applicants[1], product: camp, daysAgo: 7 });
  await organiser
    .post('/camp-templates', { productId: camp.id, name: 'One-day writing camp' })
    .expect(201);
}

async function seedPayout(context, seller) {
  const account = { holderName: seller.displayName, accountNumber: 'DE89370400440532013000' };
  await seller.put('/payout-account', account).expect(200);
  const [{ code }] = await getPaymentSimulator(context).listVerifications();
  await seller.post('/payout-account/verify', { code }).expect(200);
  await requestPayout(createPastContext(context, 1), { userId: seller.id, amountMinor: 12_000 });
}

export default async function seedSales({ mira, jonas, lea, aiko, noor }, server) {
  const { context } = server;
  const fans = await Promise.all(
    FAN_NAMES.map((displayName) =>
      createUserClient(server, { displayName, handle: displayName.replace(' ', '-').toLowerCase() })
    )
  );

  await Promise.all(fans.map((fan) => fan.post('/follows', { followeeId: mira.id }).expect(201)));

  const show = await launchProduct(context, mira, LAUNCHES.show);
  for (const [index, quantity] of TICKETS_PER_DAY.entries()) {
    // The fraction spreads the sales over the hours of the day.
    const daysAgo = TICKETS_PER_DAY.length - index + (index % 5) * 0.037;
    await buyProduct(context, {
      buyer: fans[index],
      product: show,
      quantity,
      daysAgo,
    });
  }
  await seedCamp(context, {
    organiser: mira,
    applicants: fans.slice(0, APPLICATION_MESSAGES.length),
  });
  await seedPayout(context, mira);

  const record = await launchPreorder(context, mira, {
    fields: LAUNCHES.record,
    trackTitle: 'Last Ferry',
  });
  await buyProduct(context, { buyer: noor, product: record });
  await buyProduct(context, { buyer: noor, product: show, quantity: 2 });

  const otherProducts = [
    await launchProduct(context, jonas, LAUNCHES.mixing),
    await launchPreorder(context, aiko, { fields: LAUNCHES.sketches, trackTitle: 'Sketch in D' }),
    await launchProduct(context, lea, LAUNCHES.screening),
  ];
  for (const product of otherProducts) {
    await buyProduct(context, { buyer: mira, product });
  }
}
