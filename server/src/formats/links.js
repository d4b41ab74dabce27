const ALLOWED_PROTOCOLS = ['http:', 'https:', 'mailto:'];
// A colon before a digit starts a port, as in "example.com:8080".
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i;
const EMAIL_ADDRESS_PATTERN = /^[^\s@/]+@[^\s@/]+$/;

function addMissingScheme(text) {
  if (SCHEME_PATTERN.test(text)) {
    return text;
  }
  return EMAIL_ADDRESS_PATTERN.test(text) ? `mailto:${text}` : `https://${text}`;
}

/** Returns the http, https or mailto URL of a typed web or email address, or null. */
export function parseLinkUrl(text) {
  const address = text.trim();
  const url = URL.parse(addMissingScheme(address));
  // "@first.last" is a handle on an unknown site, although it would parse as a host.
  if (!ALLOWED_PROTOCOLS.includes(url?.protocol) || address.startsWith('@') || url.username) {
    return null;
  }
  const isComplete =
    url.protocol === 'mailto:' ? url.pathname.includes('@') : url.hostname.includes('.');
  return isComplete ? url.href : null;
}

/** Returns "example.com/ada" for https://www.example.com/ada/. */
export function formatLinkUrl(url) {
  return url.replace(/^(https?:\/\/(www\.)?|mailto:)|\/$/g, '');
}
