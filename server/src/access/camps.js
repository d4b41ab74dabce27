import sql from 'sql-template-tag';
import { ForbiddenError } from '../http/errors.js';
import { assertPermission } from './permissions.js';

/** The applicant withdraws. The organiser accepts and rejects. */
export function assertCanSetApplicationStatus({ userId, application, product, status }) {
  const permittedUserId = status === 'withdrawn' ? application.userId : product.ownerId;
  if (userId !== permittedUserId) {
    const detail = `userId=${userId} cannot set status=${status} on applicationId=${application.id}`;
    throw new ForbiddenError(detail);
  }
}

export async function assertOwnsCampTemplate(executor, { userId, templateId }) {
  const template = await executor.queryRow(sql`
    SELECT CASE WHEN owner_id = ${userId} THEN 'owner' END AS permission
    FROM camp_templates WHERE id = ${templateId}
  `);
  assertPermission(template, 'owner', `templateId=${templateId}`);
}
