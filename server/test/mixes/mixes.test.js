import { describe, expect, test } from 'vitest';
import { buildClip, buildMixCreation, buildTrack } from '../../dev/mixes.js';
import { uploadFile } from '../../dev/uploads.js';
import { eraseUserMixes } from '../../src/modules/mixes/service.js';
import { buildMixEdit, createMix, createSessionMix } from '../support/mixes.js';
import { listItems } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createSharedMix(fields) {
  const owner = await server.createUser();
  return { owner, ...(await createSessionMix(server, owner, fields)) };
}

async function saveEdit(user, mix, changeContent) {
  return (await user.put(mix.path, buildMixEdit(mix, changeContent))).body;
}

const changeTrack = (changes) => (content) => Object.assign(content.tracks[0], changes);
const changeClip = (changes) => (content) => Object.assign(content.tracks[0].clips[0], changes);
const addTrack = (name) => (content) => content.tracks.push(buildTrack({ name }));
const listMixes = (user) => listItems(user, '/mixes');

async function fetchConflictCopy(user) {
  const { id } = (await listMixes(user)).find(({ name }) => name === 'Demo (other edit)');
  return (await user.get(`/mixes/${id}`)).body;
}

function revokeFileAccess({ owner, session, member }) {
  return owner.patch(`${session.path}/members/${member.id}`, { canSeeFiles: false }).expect(200);
}

describe('saving', () => {
  test('lists a mix with its track count and length', async () => {
    const user = await server.createUser();
    const clips = [buildClip({ startFrame: 100, frameCount: 900 })];

    await createMix(user, { tracks: [buildTrack({ clips })] });

    expect(await listMixes(user)).toMatchObject([
      { name: 'Demo', trackCount: 1, frameCount: 1000 },
    ]);
  });

  test('creates one mix when its first save arrives twice at once', async () => {
    const user = await server.createUser();
    const { path, body } = buildMixCreation();

    await Promise.all([user.put(path, body).expect(200), user.put(path, body).expect(200)]);

    expect(await listMixes(user)).toMatchObject([{ version: 1 }]);
  });

  test('does not undo a later edit when a save is replayed', async () => {
    const { owner, member, mix } = await createSharedMix();
    const edit = buildMixEdit(mix, changeTrack({ volumeDb: -3 }));
    const { body: savedMix } = await owner.put(mix.path, edit);
    await saveEdit(member, { ...mix, ...savedMix }, changeTrack({ volumeDb: -9 }));

    const { body } = await owner.put(mix.path, edit);

    expect(body).toMatchObject({ hasConflict: false, content: { tracks: [{ volumeDb: -9 }] } });
  });

  test('does not restore a deleted mix for a late edit', async () => {
    const { owner, member, mix } = await createSharedMix();
    await owner.delete(mix.path).expect(204);

    expect(await saveEdit(member, mix)).toMatchObject({ status: 404 });
  });

  test.each([
    ['mix_too_long', changeClip({ startFrame: 28_800_000 })],
    ['invalid_mix', (content) => content.tracks.push(content.tracks[0])],
  ])('rejects content with code=%s', async (code, changeContent) => {
    const user = await server.createUser();

    expect(await saveEdit(user, await createMix(user), changeContent)).toMatchObject({ code });
  });
});

describe('concurrent edits', () => {
  test('keeps the tracks that two people added', async () => {
    const { owner, member, mix } = await createSharedMix();
    await saveEdit(owner, mix, addTrack('Bass'));

    const { content } = await saveEdit(member, mix, addTrack('Keys'));

    expect(content.tracks.map(({ name }) => name)).toEqual(['Vocal', 'Keys', 'Bass']);
  });

  test('merges different controls of one plugin without a conflict', async () => {
    const { owner, member, mix } = await createSharedMix();
    const changeEq = (changes) => (content) => Object.assign(content.master.plugins.eq, changes);
    await saveEdit(owner, mix, changeEq({ lowDb: 3 }));

    expect(await saveEdit(member, mix, changeEq({ highDb: -2 }))).toMatchObject({
      hasConflict: false,
      content: { master: { plugins: { eq: { lowDb: 3, highDb: -2 } } } },
    });
  });

  test.each([
    ['the same fader', changeTrack({ volumeDb: -3 }), changeTrack({ volumeDb: -9 })],
    ['the same clip', changeClip({ startFrame: 500 }), changeClip({ frameCount: 900 })],
    ['an edit and a deletion', changeTrack({ pan: 1 }), (content) => content.tracks.pop()],
  ])(
    'applies the later save and keeps the other as a copy for %s',
    async (_name, first, second) => {
      const { owner, member, mix } = await createSharedMix();
      const firstResult = await saveEdit(owner, mix, first);

      const secondResult = await saveEdit(member, mix, second);

      expect(secondResult.hasConflict).toBe(true);
      expect(secondResult.content).toEqual(buildMixEdit(mix, second).content);
      expect((await fetchConflictCopy(owner)).content.tracks).toEqual(firstResult.content.tracks);
    }
  );

  test('keeps a copy when the merge would have more than 32 tracks', async () => {
    const tracks = Array.from({ length: 31 }, () => buildTrack());
    const { owner, member, mix } = await createSharedMix({ tracks });
    await saveEdit(owner, mix, addTrack('Bass'));

    const { trackCount } = await saveEdit(member, mix, addTrack('Keys'));

    expect(trackCount).toBe(32);
    expect((await fetchConflictCopy(owner)).content.tracks.at(-1).name).toBe('Bass');
  });
});

describe('access', () => {
  test('keeps a mix without a session private', async () => {
    const mix = await createMix(await server.createUser());
    const stranger = await server.createUser();

    expect((await stranger.get(mix.path)).status).toBe(403);
    expect(await listMixes(stranger)).toEqual([]);
  });

  test('grants no access to a file that a mix uses', async () => {
    const { owner, member, mix } = await createSharedMix();
    const file = await uploadFile(owner, { name: 'Private.wav', content: Buffer.from('audio') });

    await saveEdit(owner, mix, changeClip({ fileId: file.id }));

    expect((await member.get(`/files/${file.id}`)).status).toBe(403);
  });

  test('hides a session mix from its creator once canSeeFiles is off', async () => {
    const shared = await createSharedMix();
    const mix = await createMix(shared.member, { sessionId: shared.session.id });

    await revokeFileAccess(shared);

    expect((await shared.member.get(mix.path)).status).toBe(403);
    expect(await listMixes(shared.member)).toEqual([]);
  });

  test('refuses a new session mix without canSeeFiles', async () => {
    const shared = await createSharedMix();
    await revokeFileAccess(shared);
    const { path, body } = buildMixCreation({ sessionId: shared.session.id });

    expect((await shared.member.put(path, body)).status).toBe(403);
  });

  test('leaves a mix with its creator alone when its session is deleted', async () => {
    const { owner, member, session, mix } = await createSharedMix();

    await owner.delete(session.path).expect(204);

    expect(await listMixes(owner)).toMatchObject([{ id: mix.id, sessionId: null }]);
    expect(await listMixes(member)).toEqual([]);
  });

  test('eraseUserMixes erases the mixes of that user only', async () => {
    const { owner, member, session, mix } = await createSharedMix();
    await createMix(member, { sessionId: session.id });

    await server.context.database.runTransaction((transaction) =>
      eraseUserMixes(transaction, member.id)
    );

    expect(await listMixes(owner)).toMatchObject([{ id: mix.id }]);
  });
});
