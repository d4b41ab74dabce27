import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

const DAY_AND_TIME_PATTERN = 'EEE d MMM HH:mm';

function describeBooking({ booking: { name, room, startAt, endAt } }) {
  const endText = format(endAt, isSameDay(startAt, endAt) ? 'HH:mm' : DAY_AND_TIME_PATTERN);
  return `${room} is taken by “${name}”, ${format(startAt, DAY_AND_TIME_PATTERN)} to ${endText}.`;
}

export default {
  room_unavailable: describeBooking,
  room_name_taken: 'You already have a room with that name.',
  invalid_time_range: 'The end must be after the start.',
  unknown_template: 'That template isn’t available. Pick another.',
  invalid_session_status: ({ sessionStatus }) =>
    `That isn’t possible now that the session is ${sessionStatus === 'draft' ? 'a draft' : sessionStatus}.`,
  session_full: ({ maxMemberCount }) => `A session holds up to ${maxMemberCount} people.`,
  owner_cannot_leave: 'This is your session. You can cancel it instead.',
};
