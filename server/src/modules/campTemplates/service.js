import { assertOwnsCampTemplate } from '../../access/camps.js';
import { assertCanManageProduct } from '../../access/products.js';
import { publishChange } from '../events/service.js';
import { assertProductType, getProduct } from '../products/availability.js';
import * as queries from './queries.js';

function publishTemplateChange(executor, userId) {
  publishChange(executor, { userIds: [userId], resource: 'campTemplates' });
}

export function listTemplates({ database }, options) {
  return queries.selectTemplates(database, options);
}

export async function getTemplateFields({ database }, { userId, templateId }) {
  await assertOwnsCampTemplate(database, { userId, templateId });
  return queries.selectTemplateFields(database, templateId);
}

/** Copies everything of a Camp but its date and its people. */
export async function createTemplate({ database, clock }, { userId, productId, name }) {
  await assertCanManageProduct(database, { userId, productId });
  const product = await getProduct(database, { productId, currentTime: clock.getCurrentTime() });
  assertProductType(product, ['camp']);
  const template = await queries.insertTemplate(database, { productId, name: name.trim() });
  publishTemplateChange(database, userId);
  return template;
}

export async function renameTemplate({ database }, { userId, templateId, name }) {
  await assertOwnsCampTemplate(database, { userId, templateId });
  await queries.updateTemplateName(database, { templateId, name: name.trim() });
  publishTemplateChange(database, userId);
}

export async function deleteTemplate({ database }, { userId, templateId }) {
  await assertOwnsCampTemplate(database, { userId, templateId });
  await queries.deleteTemplate(database, templateId);
  publishTemplateChange(database, userId);
}
