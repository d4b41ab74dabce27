import createCalendar from 'ical-generator';
import parseAddresses from 'nodemailer/lib/addressparser';
import { buildAppLink } from '../mail/service.js';

const PRODUCT_ID = { company: 'Roomtone', product: 'Roomtone', language: 'EN' };
const FEED_REFRESH_SECONDS = 3600;

function buildEvent(settings, item) {
  const timing = item.dueDate
    ? { start: new Date(item.dueDate), allDay: true, description: item.location }
    : { start: item.startAt, end: item.endAt, location: item.location || null };
  return {
    id: `${item.id}@${new URL(settings.publicUrl).hostname}`,
    sequence: item.revision,
    summary: item.title,
    url: buildAppLink(settings, item.linkPath),
    ...timing,
  };
}

export function renderFeed(settings, items) {
  return createCalendar({
    prodId: PRODUCT_ID,
    name: 'Roomtone',
    ttl: FEED_REFRESH_SECONDS,
    // A card's id is client input, and the library writes a UID unescaped.
    events: items.map((item) => buildEvent(settings, { ...item, id: encodeURIComponent(item.id) })),
  }).toString();
}

/** Renders one item as a file to add to a calendar. It links to the web page at `item.url`. */
export function renderEvent(settings, item) {
  const event = { ...buildEvent(settings, item), url: item.url };
  return createCalendar({ prodId: PRODUCT_ID, events: [event] }).toString();
}

/**
 * Renders a session as an iTIP message for `email`. The organizer's address is the server's sender,
 * so the owner's address stays private.
 *
 * @param {{ session: object, method: 'REQUEST' | 'CANCEL', email: string }} invitation
 */
export function renderInvitation(settings, { session, method, email }) {
  const item = {
    ...session,
    title: session.name,
    location: session.room,
    linkPath: `/sessions/${session.id}`,
  };
  const [sender] = parseAddresses(settings.mailFrom);
  const event = {
    ...buildEvent(settings, item),
    status: method === 'CANCEL' ? 'CANCELLED' : 'CONFIRMED',
    organizer: { name: 'Roomtone', email: sender.address },
    attendees: [{ email, rsvp: false }],
  };
  return createCalendar({ prodId: PRODUCT_ID, method, events: [event] }).toString();
}
