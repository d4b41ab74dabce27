import { createUser } from './serverApi';

export async function createFollower(followee, fields) {
  const follower = await createUser(fields);
  await follower.post('/follows', { followeeId: followee.id });
  return follower;
}

export async function createInnerCircleMember(owner, fields) {
  const member = await createFollower(owner, fields);
  await owner.put(`/inner-circle/${member.id}`);
  return member;
}

/** Returns an owner, their designer, and the app and API paths of their draft. */
export async function createStudioTeam() {
  const [owner, designer] = await Promise.all([
    createUser({ displayName: 'Ines Duarte' }),
    createUser({ displayName: 'Ben Okafor' }),
  ]);
  await owner.put(`/studios/${owner.id}/designers/${designer.id}`);
  return {
    owner,
    designer,
    builderPath: `/studio-drafts/${owner.id}`,
    draftPath: `/studios/${owner.id}/draft`,
  };
}
