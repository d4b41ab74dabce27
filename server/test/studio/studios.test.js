import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createFileStream } from '../../dev/streamingCopies.js';
import { synthesizeAudio } from '../../dev/synthesizeAudio.js';
import { uploadFile } from '../../dev/uploads.js';
import { createGeotaggedPhoto } from '../support/avatars.js';
import { createDesigner, uploadTrack } from '../support/circle.js';
import { createEmailAddress } from '../support/emailCodes.js';
import { listItems } from '../support/requests.js';
import { launchProduct } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUsers } from '../support/users.js';
import { createWebVisitor } from '../support/webVisitors.js';

const server = setUpTestServer();
const BANNER = { id: 's1', type: 'banner', title: 'Winter tour' };

async function getDraft(editor, owner = editor) {
  return (await editor.get(`/studios/${owner.id}/draft`).expect(200)).body;
}

function saveBlocks(editor, owner, blocks, baseVersion = 0) {
  return editor.put(`/studios/${owner.id}/draft`, { blocks, baseVersion });
}

function publishVersion(owner, version) {
  return owner.post(`/studios/${owner.id}/publish`, { version });
}

async function getPublicHtml(owner) {
  return (await server.anonymous.get(`/@${owner.handle}`).expect(200)).text;
}

async function createTeam() {
  const owner = await server.createUser();
  return { owner, designer: await createDesigner(server, owner) };
}

/** Saves draft version 1 with a new track of the editor's. */
async function placeTrack(editor, owner = editor) {
  const file = await uploadTrack(editor);
  const block = { id: 's2', type: 'soundtrack', fileId: file.id };
  await saveBlocks(editor, owner, [block]).expect(200);
  return { file, block, mediaPath: `/studios/${owner.id}/media/${file.versionId}` };
}

describe('drafts', () => {
  test('accepts one of two saves from the same version', async () => {
    const { owner, designer } = await createTeam();

    const responses = await Promise.all(
      [owner, designer].map((editor) => saveBlocks(editor, owner, [BANNER]))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('refuses to publish a draft that changed after the owner saw it', async () => {
    const { owner, designer } = await createTeam();
    await saveBlocks(owner, owner, []);
    await saveBlocks(designer, owner, [BANNER], 1);

    const response = await publishVersion(owner, 1);

    expect(response.body.code).toBe('studio_draft_changed');
  });

  test('counts the unpublished changes of each editor', async () => {
    const { owner, designer } = await createTeam();
    await saveBlocks(designer, owner, []);
    await saveBlocks(designer, owner, [BANNER], 1);

    expect((await getDraft(owner)).unpublishedEdits).toMatchObject([
      { editor: { id: designer.id }, changeCount: 2 },
    ]);
  });

  test('returns to the live page when the draft is discarded', async () => {
    const { owner, designer } = await createTeam();
    await saveBlocks(owner, owner, [BANNER]);
    await publishVersion(owner, 1);
    await saveBlocks(designer, owner, [], 1);

    await owner.post(`/studios/${owner.id}/discard`, { version: 2 }).expect(200);

    expect(await getDraft(owner)).toMatchObject({
      blocks: [BANNER],
      unpublishedEdits: [],
      creditedDesigners: [],
    });
  });

  test('stops a removed designer from saving', async () => {
    const { owner, designer } = await createTeam();
    await owner.delete(`/studios/${owner.id}/designers/${designer.id}`);

    expect((await saveBlocks(designer, owner, [BANNER])).status).toBe(403);
  });

  test('lists the studio for a designer who was invited before signing up', async () => {
    const owner = await server.createUser();
    const email = createEmailAddress();
    await owner.post(`/studios/${owner.id}/designers`, { email }).expect(204);

    const designer = await server.createUser({ email });

    expect(await listItems(designer, '/designed-studios')).toMatchObject([{ id: owner.id }]);
  });

  test('gives no credit to someone who is not a designer', async () => {
    const [owner, stranger] = await createUsers(server, 2);

    await owner
      .put(`/studios/${owner.id}/draft`, {
        blocks: [],
        baseVersion: 0,
        creditedDesignerIds: [stranger.id],
      })
      .expect(200);

    expect((await getDraft(owner)).creditedDesigners).toEqual([]);
  });
});

describe('files', () => {
  test("refuses a designer's block that names the owner's private file", async () => {
    const { owner, designer } = await createTeam();
    const { id: fileId } = await uploadTrack(owner);

    const response = await saveBlocks(designer, owner, [{ id: 's2', type: 'soundtrack', fileId }]);

    expect(response.status).toBe(403);
  });

  test("refuses a version of the owner's file under the id of the designer's own", async () => {
    const { owner, designer } = await createTeam();
    const [{ versionId }, { id: fileId }] = await Promise.all([
      uploadTrack(owner),
      uploadTrack(designer),
    ]);

    const response = await saveBlocks(designer, owner, [
      { id: 's2', type: 'soundtrack', fileId, versionId },
    ]);

    expect(response.status).toBe(404);
  });

  test('ignores a versionId that comes without a fileId', async () => {
    const { owner, designer } = await createTeam();
    const { versionId } = await uploadTrack(owner);

    await saveBlocks(designer, owner, [{ id: 's2', type: 'soundtrack', versionId }]).expect(200);

    expect((await designer.get(`/studios/${owner.id}/media/${versionId}`)).status).toBe(404);
  });

  test('lets a designer keep a file that the owner placed', async () => {
    const { owner, designer } = await createTeam();
    const { block } = await placeTrack(owner);

    expect((await saveBlocks(designer, owner, [BANNER, block], 1)).status).toBe(200);
  });

  test('does not serve the original while there is no streaming copy', async () => {
    const owner = await server.createUser();
    const { mediaPath } = await placeTrack(owner);

    await publishVersion(owner, 1);

    expect((await server.anonymous.get(mediaPath)).status).toBe(404);
  });

  test('serves a file to visitors only while it is on the live page', async () => {
    const owner = await server.createUser();
    const { file, mediaPath } = await placeTrack(owner);
    await createFileStream(server, file);
    const getStatus = async () => (await server.anonymous.get(mediaPath)).status;

    const draftStatus = await getStatus();
    await publishVersion(owner, 1);
    const liveStatus = await getStatus();
    await saveBlocks(owner, owner, [], 1);
    await publishVersion(owner, 2);

    expect([draftStatus, liveStatus, await getStatus()]).toEqual([403, 200, 403]);
  });

  test('keeps the live page as it is when a designer uploads a new version of their file', async () => {
    const { owner, designer } = await createTeam();
    const { file, mediaPath } = await placeTrack(designer, owner);
    await createFileStream(server, file);
    await publishVersion(owner, 1);
    const { headers } = await server.anonymous.get(mediaPath).expect(200);

    await uploadTrack(designer, { fileId: file.id, content: synthesizeAudio() });

    const [, livePath] = (await getPublicHtml(owner)).match(/<audio [^>]*src="([^"]+)"/);
    expect((await server.anonymous.get(livePath)).headers.etag).toBe(headers.etag);
  });

  test('saves a draft whose file has been deleted', async () => {
    const owner = await server.createUser();
    const { file, block } = await placeTrack(owner);
    await owner.delete(`/files/${file.id}`).expect(204);

    expect((await saveBlocks(owner, owner, [BANNER, block], 1)).status).toBe(200);
  });

  test('serves a banner picture without its location', async () => {
    const owner = await server.createUser();
    const photo = await uploadFile(owner, {
      name: 'Stage.jpg',
      content: await createGeotaggedPhoto(),
    });
    await saveBlocks(owner, owner, [{ ...BANNER, fileId: photo.id }]);
    await publishVersion(owner, 1);

    const { body } = await server.anonymous
      .get(`/studios/${owner.id}/media/${photo.versionId}`)
      .expect(200);

    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });
});

describe('the public page', () => {
  test('shows the bio and live products of a studio that was never published', async () => {
    const owner = await server.createUser({ bio: 'Cellist in Porto' });
    await launchProduct(owner, { title: 'Cello night' });

    expect(await getPublicHtml(owner)).toMatch(/Cellist in Porto.*Cello night/s);
  });

  test('leaves out hidden and unpublished products', async () => {
    const owner = await server.createUser();
    const hiddenProduct = await launchProduct(owner, { title: 'Secret show' });
    await launchProduct(owner, { title: 'Secret draft', status: 'draft' });
    await saveBlocks(owner, owner, [
      { id: 's3', type: 'products', hiddenProductIds: [hiddenProduct.id] },
    ]);
    await publishVersion(owner, 1).expect(200);

    expect(await getPublicHtml(owner)).not.toContain('Secret');
  });

  test("links a Designed By card to the designer's studio", async () => {
    const { owner, designer } = await createTeam();
    await saveBlocks(designer, owner, [BANNER]);
    await publishVersion(owner, 1);

    expect(await getPublicHtml(owner)).toMatch(
      new RegExp(`href="/@${designer.handle}".*Designed By`, 's')
    );
  });

  test('describes itself in link preview tags', async () => {
    const owner = await server.createUser();
    await saveBlocks(owner, owner, [{ ...BANNER, text: 'Twelve cities' }]);
    await publishVersion(owner, 1);

    expect(await getPublicHtml(owner)).toContain(
      'property="og:description" content="Twelve cities"'
    );
  });

  test('escapes markup in every field', async () => {
    const markup = '"><script>alert(1)</script>';
    const owner = await server.createUser({ displayName: markup, bio: markup });
    await launchProduct(owner, { title: markup });
    const blocks = [
      { type: 'banner' },
      { type: 'soundtrack', fileId: (await uploadTrack(owner)).id },
      { type: 'products' },
      { type: 'circle' },
      { type: 'socials', links: [{ label: markup, url: `mailto:a@example.com${markup}` }] },
    ].map((block) => ({ ...block, id: block.type + markup, title: markup, text: markup }));
    await saveBlocks(owner, owner, blocks).expect(200);
    await publishVersion(owner, 1);

    expect(await getPublicHtml(owner)).not.toContain('<script>alert');
  });

  test('refuses a javascript: link', async () => {
    const owner = await server.createUser();
    const links = [{ url: 'javascript:alert(1)' }];

    const response = await saveBlocks(owner, owner, [{ id: 's4', type: 'socials', links }]);

    expect(response.body.code).toBe('invalid_link');
  });

  test('follows nobody when the follow page is only opened', async () => {
    const [owner, visitor] = await createUsers(server, 2);

    await createWebVisitor(server, visitor).get(`/web/follow/${owner.handle}`).expect(200);

    expect((await owner.get('/circle')).body.followerCount).toBe(0);
  });
});
