import pg from 'pg';
import { CHANGE_CHANNEL } from './service.js';

const RECONNECT_DELAY_MS = 1000;

/** Relays changes that any server process published to this process's subscribers. */
export async function startChangeListener({ databaseUrl, logger }) {
  const subscribersByUserId = new Map();
  let client;
  let reconnectTimer;
  let isStopped = false;

  function dispatchNotification({ payload }) {
    const { userIds, ...change } = JSON.parse(payload);
    for (const userId of userIds) {
      subscribersByUserId.get(userId)?.forEach((subscriber) => subscriber.onChange(change));
    }
  }

  function closeSubscribers() {
    for (const subscribers of subscribersByUserId.values()) {
      subscribers.forEach((subscriber) => subscriber.onClose());
    }
  }

  function logConnectionError(error) {
    logger.warn({ error }, 'Change listener connection failed');
  }

  async function openConnection() {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('notification', dispatchNotification);
    client.on('error', logConnectionError);
    client.once('end', scheduleReconnect);
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
  }

  function scheduleReconnect() {
    if (isStopped) {
      return;
    }
    // Subscribers missed changes meanwhile. Closing them makes each app reconnect and refetch.
    reconnectTimer = setTimeout(
      () => openConnection().then(closeSubscribers, logConnectionError),
      RECONNECT_DELAY_MS
    );
  }

  await openConnection();

  return {
    /**
     * @param {{ onChange: (change: object) => void, onClose: () => void }} subscriber
     * @returns {() => void} Removes the subscriber.
     */
    addSubscriber(userId, subscriber) {
      const subscribers = subscribersByUserId.get(userId) ?? new Set();
      subscribersByUserId.set(userId, subscribers.add(subscriber));
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          subscribersByUserId.delete(userId);
        }
      };
    },

    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      closeSubscribers();
      await client.end();
    },
  };
}
