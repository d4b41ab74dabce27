import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const ARTWORK_VARIANT_COUNT = 5;

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });
const iconsByName = new Map();

/** Returns the markup of a Lucide icon. `name` is written in a template, never by a user. */
function renderIcon(name) {
  if (!iconsByName.has(name)) {
    const iconPath = createRequire(import.meta.url).resolve(`lucide-static/icons/${name}.svg`);
    const svg = readFileSync(iconPath, 'utf8');
    iconsByName.set(name, `<span class="icon" aria-hidden="true">${svg}</span>`);
  }
  return iconsByName.get(name);
}

/** Picks the artwork and avatar colour of an id, by the same rule as the app. */
function getVariantIndex(id) {
  return Number.parseInt(id.slice(0, 4), 16) % ARTWORK_VARIANT_COUNT;
}

/** Returns the `bodyClass` that tints a page like the artwork of `id`. */
export function getGlowClass(id) {
  return `glow variant-${getVariantIndex(id)}`;
}

/**
 * Renders a template inside the shared layout.
 *
 * @param {string} templatePath Relative to src/web, without the extension.
 * @param {object} data The template's `it`. The layout reads `title`, and optionally `stylesheets`
 *   and `scripts` (paths under /web/), `bodyClass`, and `linkPreview: { url, description, imageUrl }`,
 *   without which search engines are told not to index the page.
 */
export function sendPage(response, templatePath, data) {
  const templateData = { ...data, renderIcon, getVariantIndex };
  const content = eta.render(templatePath, templateData);
  response.set('Cache-Control', 'private, no-cache');
  response.send(eta.render('templates/layout', { ...templateData, content }));
}
