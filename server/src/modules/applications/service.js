import { addHours } from 'date-fns/addHours';
import { min as getEarliestDate } from 'date-fns/min';
import { assertCanSetApplicationStatus } from '../../access/camps.js';
import { assertCanBuyProduct, assertCanManageProduct } from '../../access/products.js';
import { assertNotBlocked } from '../../access/users.js';
import { addJob } from '../../database/jobs.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { hasOwnership } from '../library/service.js';
import {
  assertFreeSeats,
  assertProductType,
  getProduct,
  runWithProductLock,
} from '../products/availability.js';
import { notifyApplicant, notifyOfCancellation, notifyOrganiser } from './notices.js';
import * as queries from './queries.js';

export { deleteApplication, findApplication } from './queries.js';

const NEXT_STATUSES = {
  pending: ['accepted', 'rejected', 'withdrawn'],
  accepted: ['rejected', 'withdrawn'],
  rejected: ['accepted'],
  expired: ['accepted'],
  withdrawn: [],
};

function createClosedError({ id, availability }) {
  return new ConflictError(
    'applications_closed',
    `productId=${id} has availability=${availability}`
  );
}

async function getApplication(executor, { applicationId, currentTime }) {
  const application = await queries.selectApplication(executor, { applicationId, currentTime });
  if (!application) {
    throw new NotFoundError(`applicationId=${applicationId} does not exist`);
  }
  return application;
}

export async function listCampApplications({ database, clock }, options) {
  await assertCanManageProduct(database, options);
  const currentTime = clock.getCurrentTime();
  return queries.selectCampApplications(database, { ...options, currentTime });
}

export function listOwnApplications({ database, clock }, options) {
  const currentTime = clock.getCurrentTime();
  return queries.selectOwnApplications(database, { ...options, currentTime });
}

export function submitApplication(context, { userId, productId, message }) {
  return runWithProductLock(context, productId, async (transaction, { product, currentTime }) => {
    assertCanBuyProduct({ userId, product });
    await assertNotBlocked(transaction, { userId, otherUserId: product.ownerId });
    assertProductType(product, ['camp']);
    if (product.availability !== 'available') {
      throw createClosedError(product);
    }
    const values = { productId, userId, message: message.trim() };
    const savedRow = await queries.upsertApplication(transaction, values);
    if (!savedRow || (await hasOwnership(transaction, values))) {
      throw new ConflictError('already_applied', `userId=${userId} has an application or a seat`);
    }
    const application = await queries.findApplication(transaction, { ...values, currentTime });
    await notifyOrganiser(transaction, { product, application });
    return application;
  });
}

/** Returns the payment deadline of an application that is accepted now. */
function reserveSeat(product, currentTime) {
  // Closing a Camp stops new applications. The organiser can still accept the waiting ones.
  if (product.cancelledAt || product.hasDatePassed || !product.isPublic) {
    throw createClosedError(product);
  }
  assertFreeSeats(product, 1);
  return getEarliestDate([addHours(currentTime, product.paymentWindowDays * 24), product.date]);
}

export async function setApplicationStatus(context, { userId, applicationId, status }) {
  const { database, clock, settings } = context;
  const lookup = { applicationId, currentTime: clock.getCurrentTime() };
  const { productId } = await getApplication(database, lookup);

  return runWithProductLock(context, productId, async (transaction, { product, currentTime }) => {
    const previous = await getApplication(transaction, { applicationId, currentTime });
    assertCanSetApplicationStatus({ userId, application: previous, product, status });
    if (previous.status === status) {
      return previous;
    }
    if (previous.isPaid || !NEXT_STATUSES[previous.status].includes(status)) {
      const detail = `status=${previous.status} with isPaid=${previous.isPaid} cannot become ${status}`;
      throw new ConflictError('application_settled', detail);
    }
    const paymentDueAt = status === 'accepted' ? reserveSeat(product, currentTime) : null;
    await queries.updateStatus(transaction, { ...previous, status, paymentDueAt });
    if (previous.status === 'accepted') {
      await addJob(transaction, 'failPendingOrders', { productId, buyerId: previous.userId });
    }

    const application = await getApplication(transaction, { applicationId, currentTime });
    if (status === 'withdrawn') {
      await notifyOrganiser(transaction, { product, application });
    } else {
      await notifyApplicant(transaction, settings, { product, application });
    }
    return application;
  });
}

export function markApplicationPaid(executor, { userId, productId }) {
  return queries.updateStatus(executor, { userId, productId, status: 'accepted' });
}

/** The seat is free from the deadline on. This records that, and tells the applicant. */
export function expireOverdueApplications({ database, clock, settings }) {
  const currentTime = clock.getCurrentTime();
  return database.runTransaction(async (transaction) => {
    const applications = await queries.markOverdueApplicationsExpired(transaction, currentTime);
    for (const application of applications) {
      const product = await getProduct(transaction, { ...application, currentTime });
      await notifyApplicant(transaction, settings, { product, application });
    }
  });
}

/** Ends the unpaid applications of a Camp that was cancelled or deleted. */
export function closeApplications(context, { productId }) {
  return runWithProductLock(context, productId, async (transaction, { product }) => {
    for (const application of await queries.deleteOpenApplications(transaction, productId)) {
      await notifyOfCancellation(transaction, { product, application });
    }
  });
}
