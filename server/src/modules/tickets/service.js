import { assertCanManageProduct } from '../../access/products.js';
import { isUuid } from '../../formats/uuids.js';
import { ConflictError, UnprocessableError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { assertNotCancelled, runWithProductLock } from '../products/availability.js';
import * as queries from './queries.js';

export { issueTickets, listOrderTickets } from './queries.js';

export async function listTickets({ database }, options) {
  await assertCanManageProduct(database, options);
  return queries.selectTickets(database, options);
}

export async function buildAttendeeTable({ database }, { userId, productId }) {
  await assertCanManageProduct(database, { userId, productId });
  return {
    fileName: 'attendees.csv',
    columns: ['Name', 'Email', 'Type', 'Status', 'Checked in', 'Ticket', 'Order'],
    fetchList: (pagination) => queries.selectTickets(database, { ...pagination, productId }),
    convertItem: (ticket) => [
      ticket.attendee.displayName,
      ticket.email,
      ticket.isComplimentary ? 'complimentary' : 'paid',
      ticket.isRefunded ? 'refunded' : 'valid',
      ticket.checkedInAt,
      ticket.id,
      ticket.orderId,
    ],
  };
}

async function getEventTicket(executor, { product, code }) {
  const ticket = isUuid(code) ? await queries.selectTicket(executor, code) : undefined;
  if (!ticket) {
    throw new UnprocessableError('ticket_unknown', 'code is not the id of a ticket');
  }
  if (ticket.productId !== product.id) {
    const detail = `The ticket is not for productId=${product.id}`;
    throw new ConflictError('ticket_for_other_event', detail);
  }
  return ticket;
}

async function setCheckInTime(transaction, { product, ticket, checkedInAt }) {
  const productId = product.id;
  await queries.updateCheckInTime(transaction, { productId, ticketId: ticket.id, checkedInAt });
  publishChange(transaction, { userIds: [product.ownerId], resource: 'products', id: productId });
  publishChange(transaction, { userIds: [ticket.attendee.id], resource: 'library', id: productId });
  return { ...ticket, checkedInAt };
}

/** Admits a ticket once. The product's lock orders it against other scans and against refunds. */
export async function checkInTicket(context, { userId, productId, code }) {
  await assertCanManageProduct(context.database, { userId, productId });
  return runWithProductLock(context, productId, async (transaction, { product, currentTime }) => {
    const ticket = await getEventTicket(transaction, { product, code: code.trim() });
    const { attendee, checkedInAt } = ticket;
    if (ticket.isRefunded) {
      throw new ConflictError('ticket_refunded', 'The order of the ticket is refunded', {
        attendee,
      });
    }
    assertNotCancelled(product);
    if (checkedInAt) {
      throw new ConflictError('ticket_used', 'The ticket is checked in', { attendee, checkedInAt });
    }
    return setCheckInTime(transaction, { product, ticket, checkedInAt: currentTime });
  });
}

export async function undoCheckIn(context, { userId, productId, ticketId }) {
  await assertCanManageProduct(context.database, { userId, productId });
  await runWithProductLock(context, productId, async (transaction, { product }) => {
    const ticket = await getEventTicket(transaction, { product, code: ticketId });
    await setCheckInTime(transaction, { product, ticket, checkedInAt: null });
  });
}
