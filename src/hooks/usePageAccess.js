import { usePageRecord } from '../contexts/PagesContext';

/** What the user may do with a page. This only hides controls; the server decides. */
export function usePageAccess(pageId) {
  const permission = usePageRecord(pageId, (record) => record.summary.permission);
  const isOwner = permission === 'owner';
  const canEdit = isOwner || permission === 'edit';
  return { isOwner, canEdit, canComment: canEdit || permission === 'comment' };
}
