import { ALL_CATEGORY } from '../constants/sessions';
import { matchesSearch } from './text';

export function listCategories(templates) {
  return [ALL_CATEGORY, ...new Set(templates.map((template) => template.category))];
}

/** Keeps the templates of `category` in which every word of `query` occurs, in any order. */
export function filterTemplates(templates, { category, query = '' }) {
  const words = query.split(/[\s-]+/);
  return templates.filter((template) => {
    const text = `${template.name} ${template.category} ${template.description}`.replaceAll(
      '-',
      ''
    );
    return (
      [ALL_CATEGORY, template.category].includes(category) &&
      words.every((word) => matchesSearch(text, word))
    );
  });
}
