import { expect, test } from 'vitest';
import { flattenBlocks, getBlockText } from '../../src/formats/blocks.js';
import { listSessionTemplates, SESSION_ROLES } from '../../src/modules/sessionTemplates/service.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const templates = listSessionTemplates();
const listBlocks = (template) => flattenBlocks(template.defaultPlan).map((entry) => entry.block);

test.each(['id', 'name', 'description'])('has 69 templates with a distinct %s', (field) => {
  expect(new Set(templates.map((template) => template[field])).size).toBe(69);
});

test('gives every plan sections and something to tick', () => {
  for (const template of templates) {
    const types = listBlocks(template).map((block) => block.type);

    expect(types, template.name).toEqual(expect.arrayContaining(['heading', 'checklist']));
  }
});

test('repeats no step in another plan', () => {
  const steps = templates
    .flatMap(listBlocks)
    .filter((block) => block.type !== 'heading')
    .map(getBlockText);

  expect(steps.filter((step, index) => steps.indexOf(step) !== index)).toEqual([]);
});

test('suggests only roles that have a preset', () => {
  const suggestedRoles = templates.flatMap((template) => template.suggestedRoles);

  expect(SESSION_ROLES.map((role) => role.name)).toEqual(expect.arrayContaining(suggestedRoles));
});

test('continues a limited list from its cursor', async () => {
  const user = await server.createUser();

  const { body: firstPage } = await user.get('/session-templates?limit=50');
  const { body: lastPage } = await user.get(`/session-templates?cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toHaveLength(50);
  expect(lastPage).toEqual({ items: templates.slice(50), nextCursor: null });
});
