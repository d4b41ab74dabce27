import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { parseBlocks } from '../../formats/markdown/parseBlocks.js';
import { UnprocessableError } from '../../http/errors.js';

export { applyRolePreset, DEFAULT_ROLE, SESSION_ROLES } from './roles.js';

const CATEGORY_DIRECTORY_URL = new URL('categories/', import.meta.url);

let cachedTemplates;

function readCategoryFile(fileName) {
  const source = readFileSync(new URL(fileName, CATEGORY_DIRECTORY_URL), 'utf8');
  const { category, templates } = parse(source);
  return templates.map(({ plan, ...template }) => ({
    ...template,
    category,
    defaultPlan: parseBlocks(plan.trimEnd()),
  }));
}

export function listSessionTemplates() {
  cachedTemplates ??= readdirSync(CATEGORY_DIRECTORY_URL)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort()
    .flatMap(readCategoryFile);
  return cachedTemplates;
}

export function getSessionTemplate(templateId) {
  const template = listSessionTemplates().find(({ id }) => id === templateId.toLowerCase());
  if (!template) {
    throw new UnprocessableError('unknown_template', `templateId=${templateId} does not exist`);
  }
  return template;
}
