// These only hide controls. The server decides.

export function canEdit({ permission }) {
  return permission === 'edit' || permission === 'owner';
}

export function canComment(resource) {
  return resource.permission === 'comment' || canEdit(resource);
}
