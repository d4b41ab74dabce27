import { synthesizeAudio } from '../../dev/synthesizeAudio.js';
import { uploadFile } from '../../dev/uploads.js';

export function followUser(follower, followee) {
  return follower.post('/follows', { followeeId: followee.id }).expect(201);
}

export async function createFollower(server, followee) {
  const follower = await server.createUser();
  await followUser(follower, followee);
  return follower;
}

export async function createInnerCircleMember(server, owner) {
  const member = await createFollower(server, owner);
  await owner.put(`/inner-circle/${member.id}`).expect(204);
  return member;
}

export async function createDesigner(server, owner) {
  const designer = await server.createUser();
  await owner.put(`/studios/${owner.id}/designers/${designer.id}`).expect(204);
  return designer;
}

export function uploadTrack(user, fields) {
  const content = synthesizeAudio({ durationSeconds: 0.1 });
  return uploadFile(user, { name: 'Demo.wav', content, ...fields });
}

export async function createPost(author, fields) {
  const { id: fileId } = await uploadTrack(author);
  return (await author.post('/posts', { fileId, title: 'Demo', ...fields }).expect(201)).body;
}

export async function sendMessage(sender, recipient, fields) {
  const body = { toId: recipient.id, body: 'Hello', ...fields };
  return (await sender.post('/messages', body).expect(201)).body;
}
