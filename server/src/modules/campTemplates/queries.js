import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

const TEMPLATE_COLUMNS = sql`id, name, fields::jsonb - 'blocks' AS fields, created_at`;

export function selectTemplates(executor, { userId, cursor, limit }) {
  const statement = sql`SELECT ${TEMPLATE_COLUMNS} FROM camp_templates WHERE owner_id = ${userId}`;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export async function selectTemplateFields(executor, templateId) {
  const { fields, coverFileId } = await executor.queryRow(sql`
    SELECT fields, cover_file_id FROM camp_templates WHERE id = ${templateId}
  `);
  return { ...fields, coverFileId };
}

export function insertTemplate(executor, { productId, name }) {
  return executor.queryRow(sql`
    INSERT INTO camp_templates (owner_id, name, cover_file_id, fields)
    SELECT owner_id, ${name}, cover_file_id, json_build_object(
      'title', title, 'priceMinor', price_minor, 'seats', seats, 'venue', venue,
      'description', description, 'paymentWindowDays', payment_window_days, 'blocks', blocks
    )
    FROM products WHERE id = ${productId}
    RETURNING ${TEMPLATE_COLUMNS}
  `);
}

export async function updateTemplateName(executor, { templateId, name }) {
  await executor.execute(sql`UPDATE camp_templates SET name = ${name} WHERE id = ${templateId}`);
}

export async function deleteTemplate(executor, templateId) {
  await executor.execute(sql`DELETE FROM camp_templates WHERE id = ${templateId}`);
}
