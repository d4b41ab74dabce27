export function listActiveMembers(session) {
  return session.members.filter((member) => member.status !== 'declined');
}

/** Returns the summaries of everyone in the session but `userId`. */
export function listOtherParticipants(session, userId) {
  return [session.owner, ...listActiveMembers(session).map((member) => member.user)].filter(
    (user) => user.id !== userId
  );
}

export function describeMemberAccess({ canSeeFiles, canEditPlan }) {
  return `${canEditPlan ? 'Edits the plan' : 'Reads the plan'}, ${canSeeFiles ? 'sees files' : 'no files'}`;
}

/** Returns the request fields that invite `member` with the same role and access. */
export function convertToInvitee({ userId, role, canSeeFiles, canEditPlan }) {
  return { userId, role, canSeeFiles, canEditPlan };
}
