import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { formatDirective } from './tokenizer.js';

const SCHEMA_URL = new URL('../../../openapi/modules/pageContent.yaml', import.meta.url);
const { PageKind, FontLook } = parse(readFileSync(SCHEMA_URL, 'utf8')).schemas;
const SCHEMAS_BY_KEY = new Map(Object.entries({ kind: PageKind, ...FontLook.properties }));
const APPEARANCE_PATTERN = /^<!-- roomtone:page (.{1,200}) -->$/;

/** Returns `[key, value]` for `key=value`, or null when a save would refuse that value. */
function parseEntry(source) {
  const [, key, text] = source.match(/^(\w+)=(.+)$/) ?? [];
  const schema = SCHEMAS_BY_KEY.get(key);
  if (schema?.enum) {
    return schema.enum.includes(text) ? [key, text] : null;
  }
  const value = Number(text);
  return value >= schema?.minimum && value <= schema?.maximum ? [key, value] : null;
}

/** Returns the `kind` and `fontLook` that a block holds, or null for any other block. */
export function parseAppearance({ type, text, children }) {
  const [, source] = (type === 'raw' && !children && text.match(APPEARANCE_PATTERN)) || [];
  const entries = source?.split(' ').map(parseEntry);
  if (!entries?.every(Boolean)) {
    return null;
  }
  const { kind, ...fontLook } = Object.fromEntries(entries);
  return { kind, fontLook: Object.keys(fontLook).length > 0 ? fontLook : null };
}

/** The kind is written too, because it gives the font look its defaults. */
export function renderAppearance({ kind, fontLook }) {
  return formatDirective(
    'page',
    ...Object.entries({ kind, ...fontLook }).map((entry) => entry.join('='))
  );
}
