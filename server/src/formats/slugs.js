const MAX_SLUG_LENGTH = 60;

/** Returns the Latin letters and digits of `text`, joined by dashes. The result may be empty. */
export function convertToSlug(text) {
  const unaccentedText = text.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  const words = unaccentedText
    .slice(0, MAX_SLUG_LENGTH)
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? '';
}
