const SERVER_FAULT_MESSAGE = 'The problem is on our side. Try again in a moment.';

export default {
  internal_error: SERVER_FAULT_MESSAGE,
  database_unavailable: SERVER_FAULT_MESSAGE,
  unexpected_response: 'Roomtone can’t be reached. Check your connection, then try again.',
  network_unreachable: 'You’re offline. Try again when you’re connected.',
  request_timeout: 'The server is taking too long. Try again.',
  unauthorized: 'Sign in again to continue.',
  forbidden: 'Not allowed',
  not_found: 'This was deleted or moved.',
  invalid_request: 'Something in there isn’t valid. Check it and try again.',
  request_too_large: 'That’s too large to send.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  device_storage_failed: 'Couldn’t save on this phone. Free up some space and try again.',
  invalid_email: 'That doesn’t look like an email address.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  invalid_code: 'That code isn’t right. Check the latest email.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Ask for a new code.',
  invalid_handle: 'Use 2 to 30 letters (a–z), numbers, dashes or underscores.',
  handle_taken: 'Someone already has that handle.',
  passkey_rejected: 'That passkey wasn’t accepted. Try again, or use an email code.',
  passkey_unavailable: 'This phone has no passkey to offer. Use an email code instead.',
  unreadable_picture: 'Couldn’t read this picture. Try a JPEG or PNG.',
  refunds_exceed_balance:
    'Your balance can’t cover these refunds. You can delete your account once the orders are delivered.',
  self_invitation: 'That’s you. Pick someone else.',
};
