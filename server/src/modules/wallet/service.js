import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { formatDecimalAmount } from '../../formats/money.js';
import { assertTimeZone } from '../../formats/timeZones.js';
import { ConflictError, UnprocessableError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { countLiveProducts } from '../products/catalogue.js';
import * as queries from './queries.js';

export { sumWalletEntries } from './queries.js';

const DEFAULT_CURRENCY = 'EUR';
const CHART_DAY_COUNT = 14;

function listSupportedCurrencies({ paymentProvider }) {
  return paymentProvider?.currencies ?? [DEFAULT_CURRENCY];
}

/** Returns the seller's currency, fixing it on first use, and locks the wallet's row. */
export async function openWallet(transaction, context, { userId, currency }) {
  if (currency && !listSupportedCurrencies(context).includes(currency)) {
    throw new UnprocessableError('currency_unsupported', `currency=${currency} is not supported`);
  }
  const values = { userId, currency: currency ?? DEFAULT_CURRENCY };
  const walletCurrency = await queries.upsertWallet(transaction, values);
  if (currency && currency !== walletCurrency) {
    const detail = `currency=${currency} differs from walletCurrency=${walletCurrency}`;
    throw new ConflictError('currency_mismatch', detail, { walletCurrency });
  }
  publishChange(transaction, { userIds: [userId], resource: 'wallet' });
  return walletCurrency;
}

export async function addWalletEntry(executor, entry) {
  await queries.insertEntry(executor, entry);
  publishChange(executor, { userIds: [entry.userId], resource: 'wallet' });
}

export async function getBalance(executor, userId) {
  const wallet = await queries.selectWallet(executor, userId);
  return {
    balanceMinor: wallet?.balanceMinor ?? 0,
    currency: wallet?.currency ?? DEFAULT_CURRENCY,
    isCurrencyFixed: wallet !== undefined,
  };
}

/** Returns the sales of the last `dayCount` days in `timeZone`, ending with today's. */
async function listDailySales({ database, clock }, { userId, timeZone, dayCount }) {
  assertTimeZone(timeZone);
  const zonedTime = new TZDate(clock.getCurrentTime(), timeZone);
  const days = Array.from({ length: dayCount }, (_, index) =>
    startOfDay(subDays(zonedTime, dayCount - 1 - index))
  );
  const dayStarts = days.map((day) => new Date(day.getTime()));
  const rows = await queries.selectSalesByDay(database, { userId, dayStarts });
  return days.map((day, index) => {
    const { amountMinor = 0, saleCount = 0 } = rows.find((row) => row.dayIndex === index) ?? {};
    return { date: format(day, 'yyyy-MM-dd'), amountMinor, saleCount };
  });
}

export async function getWallet(context, { userId, timeZone = 'UTC', dayCount = CHART_DAY_COUNT }) {
  const { isCurrencyFixed, ...balance } = await getBalance(context.database, userId);
  return {
    ...balance,
    launchCurrencies: isCurrencyFixed ? [balance.currency] : listSupportedCurrencies(context),
    canAcceptPayments: Boolean(context.paymentProvider),
    liveLaunchCount: await countLiveProducts(context, userId),
    dailySales: await listDailySales(context, { userId, timeZone, dayCount }),
  };
}

export function listWalletEntries({ database }, options) {
  return queries.selectEntries(database, options);
}

export function buildWalletTable({ database }, { userId }) {
  return {
    fileName: 'wallet.csv',
    columns: ['Date', 'Type', 'Item', 'Quantity', 'Buyer', 'Amount', 'Currency', 'Order'],
    fetchList: (pagination) => queries.selectEntries(database, { ...pagination, userId }),
    convertItem: (entry) => [
      entry.createdAt,
      entry.type,
      entry.title,
      entry.quantity,
      entry.buyer?.displayName,
      { decimal: formatDecimalAmount(entry.amountMinor, entry.currency) },
      entry.currency,
      entry.orderId,
    ],
  };
}
