import { usePageRecord } from '../contexts/PagesContext';
import { canComment, canEdit } from '../utils/permissions';

export function usePageAccess(pageId) {
  const permission = usePageRecord(pageId, (record) => record.summary.permission);
  return {
    isOwner: permission === 'owner',
    canEdit: canEdit({ permission }),
    canComment: canComment({ permission }),
  };
}
