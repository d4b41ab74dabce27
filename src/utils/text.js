// Hermes builds a formatter slowly, and toLocaleString builds one at each call.
const NUMBER_FORMAT = new Intl.NumberFormat('en');

export function formatInteger(integer) {
  return NUMBER_FORMAT.format(integer);
}

/** Returns "1 take" or "1,200 takes". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

const collator = new Intl.Collator();

/** For sorting. On Android, Hermes creates a native collator for each call of localeCompare. */
export function compareText(first, second) {
  return collator.compare(first, second);
}

export function getFirstName({ displayName }) {
  return displayName.split(' ')[0];
}

/** Returns the form in which searches compare text: lower case, without accents. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

const MAX_HANDLE_LENGTH = 30;

/** Returns "ana-reis" for "Ana Reis", and an empty string for a name without Latin letters. */
export function suggestHandle(displayName) {
  const words =
    foldText(displayName)
      .slice(0, MAX_HANDLE_LENGTH)
      .match(/[a-z0-9]+/g) ?? [];
  return words.join('-');
}

export function matchesSearch(text, query) {
  return foldText(text).includes(foldText(query.trim()));
}

export function isEmailAddress(text) {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim());
}

/** Returns "example.com/ada" for https://www.example.com/ada/. */
export function formatUrl(url) {
  return url.replace(/^(https?:\/\/(www\.)?|mailto:)|\/$/g, '');
}

export function formatLengthLimit(maxLength) {
  return `Keep it to ${formatCount(maxLength, 'character')}.`;
}

const MAX_SHORT_TITLE_LENGTH = 28;

/** A long title is set one type size smaller. */
export function isLongTitle(title) {
  return title.length > MAX_SHORT_TITLE_LENGTH;
}
