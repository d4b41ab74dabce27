import { assertCanReadPurchasedFile, assertOwnsPurchase } from '../../access/library.js';
import { createSignedPath } from '../../http/signedPaths.js';
import { renderEvent } from '../calendar/icalendar.js';
import { publishChange } from '../events/service.js';
import { buildVariantPaths } from '../files/mediaPaths.js';
import { queueMail } from '../mail/service.js';
import { notifyUsers } from '../notifications/service.js';
import { addProductLinks } from '../products/links.js';
import * as queries from './queries.js';

export { grantOwnership, hasOwnership, revokeOwnership } from './queries.js';

/** Mails link to the web library, because a buyer may not have the app. */
export function buildLibraryUrl({ publicUrl }, productId) {
  return `${publicUrl}/web/library/${productId}`;
}

export function renderCalendarFile(settings, { id, title, date, venue }) {
  const url = buildLibraryUrl(settings, id);
  return renderEvent(settings, { id, title, startAt: date, location: venue, url });
}

function convertToLibraryItem(context, row, userId) {
  const hasDatePassed = row.date <= context.clock.getCurrentTime();
  return { ...addProductLinks(context, row, userId), hasDatePassed };
}

export async function listLibraryItems(context, options) {
  const list = await queries.selectItems(context.database, options);
  const items = list.items.map((row) => convertToLibraryItem(context, row, options.userId));
  return { ...list, items };
}

function addFilePaths(context, { variants, ...file }, userId) {
  const downloadPath = createSignedPath(context, { path: `/purchased-files/${file.id}`, userId });
  return { ...file, ...buildVariantPaths(downloadPath, variants) };
}

export async function getLibraryItem(context, { userId, productId }) {
  const { database, clock } = context;
  const currentTime = clock.getCurrentTime();
  const item = await queries.selectItem(database, { userId, productId });
  await assertOwnsPurchase(database, { userId, productId });
  const files = await queries.selectUnlockedFiles(database, { userId, productId, currentTime });
  return {
    ...convertToLibraryItem(context, item, userId),
    files: files.map((file) => addFilePaths(context, file, userId)),
  };
}

export async function getPurchasedFile({ database, clock }, { userId, productFileId }) {
  const currentTime = clock.getCurrentTime();
  await assertCanReadPurchasedFile(database, { userId, productFileId, currentTime });
  return queries.selectPurchasedFile(database, productFileId);
}

export function notifyBuyers({ database, settings }, { productId, subject, text }) {
  const mail = { subject, text: `${text}\n\n${buildLibraryUrl(settings, productId)}` };
  return database.runTransaction(async (transaction) => {
    const userIds = await queries.selectBuyerIds(transaction, productId);
    for (const userId of userIds) {
      await queueMail(transaction, { ...mail, userId });
    }
    await notifyUsers(transaction, { userIds, text: subject, linkPath: `/library/${productId}` });
    publishChange(transaction, { userIds, resource: 'library', id: productId });
  });
}
