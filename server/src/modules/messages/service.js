import { randomUUID } from 'node:crypto';
import { isPairBlocked, lockUnblockedPair } from '../../access/users.js';
import { lockUserPair } from '../../database/locks.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { buildAppLink, queueMail } from '../mail/service.js';
import { getAccount, getUserSummary, resolveInvitee } from '../users/service.js';
import * as queries from './queries.js';

export {
  deleteUserMessages as eraseMessages,
  selectMessageCounts as getMessageCounts,
} from './queries.js';

// For each conversation, counted while its messages are unread.
const MAX_MAILED_MESSAGE_COUNT = 5;

function publishConversationChange(executor, userIds) {
  publishChange(executor, { userIds, resource: 'conversations' });
}

export function listConversations({ database }, options) {
  return queries.selectConversations(database, options);
}

export function listMessages({ database }, options) {
  return queries.selectMessages(database, options);
}

/** Also describes a conversation that has no message yet. Its `mailbox` is then null. */
export async function getConversation({ database }, pair) {
  const conversation = await queries.selectConversation(database, pair);
  if (!conversation) {
    throw new NotFoundError(`userId=${pair.otherUserId} does not exist`);
  }
  return conversation;
}

async function getReplayedMessage(executor, fields) {
  const message = await queries.selectSentMessage(executor, fields);
  if (!message) {
    throw new ConflictError(
      'id_taken',
      `id=${fields.id} belongs to a message of another conversation`
    );
  }
  return message;
}

/** A recipient who has signed in only on the web, such as a service's buyer, has no inbox. */
async function mailWebOnlyRecipient(transaction, settings, { fromId, toId, body }) {
  const recipient = await getAccount(transaction, toId);
  if (recipient?.hasCompletedProfile) {
    return;
  }
  const sender = await getUserSummary(transaction, fromId);
  const link = buildAppLink(settings, `/conversations/${fromId}`);
  await queueMail(transaction, {
    userId: toId,
    subject: `${sender.displayName} sent you a message`,
    text: `${body}\n\nTo reply, sign in to the Roomtone app with this address:\n${link}`,
  });
}

/** A replay with the same `id` returns the stored message. */
export async function sendMessage(context, { userId, id = randomUUID(), toId, body }) {
  const recipient = await resolveInvitee(context, { inviterId: userId, userId: toId });
  const pair = { userId, otherUserId: recipient.id };
  const fields = { id, fromId: userId, toId, body };
  return context.database.runTransaction(async (transaction) => {
    await lockUnblockedPair(transaction, pair);
    const message = await queries.insertMessage(transaction, fields);
    if (!message) {
      return getReplayedMessage(transaction, fields);
    }
    await queries.upsertInboxConversation(transaction, { ...pair, isApproved: false });
    const { unreadCount } = await queries.upsertRecipientConversation(transaction, message);
    if (message.status === 'delivered' && unreadCount <= MAX_MAILED_MESSAGE_COUNT) {
      await mailWebOnlyRecipient(transaction, context.settings, message);
    }
    publishConversationChange(transaction, [userId, recipient.id]);
    return message;
  });
}

async function saveApproval(transaction, pair) {
  await queries.upsertInboxConversation(transaction, { ...pair, isApproved: true });
  await queries.markMessagesDelivered(transaction, pair);
  publishConversationChange(transaction, [pair.userId, pair.otherUserId]);
}

/** Delivers the other user's waiting messages, and their later ones directly. */
export async function approveSender(context, { userId, otherUserId }) {
  const sender = await resolveInvitee(context, { inviterId: userId, userId: otherUserId });
  const pair = { userId, otherUserId: sender.id };
  await context.database.runTransaction(async (transaction) => {
    await lockUnblockedPair(transaction, pair);
    await saveApproval(transaction, pair);
  });
}

/** Opens a conversation that is approved both ways, unless either user has blocked the other. */
export async function openApprovedConversation(transaction, pair) {
  await lockUserPair(transaction, pair);
  if (!(await isPairBlocked(transaction, pair))) {
    await saveApproval(transaction, pair);
    await saveApproval(transaction, { userId: pair.otherUserId, otherUserId: pair.userId });
  }
}

/** Hides the conversation. The sender is not told, and still sees their messages as waiting. */
export async function declineSender(executor, pair) {
  const changes = { mailbox: 'declined', isApproved: false, unreadCount: 0 };
  await queries.updateConversation(executor, pair, changes);
  publishConversationChange(executor, [pair.userId]);
}

/** Shows a hidden conversation again, without approving the other user. */
export async function restoreConversation(executor, pair) {
  await queries.updateConversation(executor, pair, { mailbox: 'inbox' });
  publishConversationChange(executor, [pair.userId]);
}

export async function markConversationRead({ database }, pair) {
  await queries.updateConversation(database, pair, { unreadCount: 0 });
  publishConversationChange(database, [pair.userId]);
}
