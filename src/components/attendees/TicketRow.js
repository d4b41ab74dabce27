import { COLORS } from '../../constants/theme';
import { formatTime } from '../../utils/dates';
import PersonRow from '../people/PersonRow';

function describeTicket({ number, quantity, isComplimentary, isRefunded, checkedInAt }) {
  const kind = isComplimentary ? 'Guest' : 'Ticket';
  const parts = [
    quantity > 1 ? `${kind} ${number} of ${quantity}` : kind,
    isRefunded && (isComplimentary ? 'Taken back' : 'Refunded'),
    checkedInAt && `In at ${formatTime(checkedInAt)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export default function TicketRow({ ticket, ...rowProps }) {
  return (
    <PersonRow
      user={ticket.attendee}
      titleColor={ticket.isRefunded ? COLORS.textMuted : undefined}
      subtitle={describeTicket(ticket)}
      {...rowProps}
    />
  );
}
