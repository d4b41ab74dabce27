import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import supertest from 'supertest';
import { synthesizeAudio } from '../synthesizeAudio.js';
import { uploadFile } from '../uploads.js';

const STEM_INSTRUMENTS = {
  'Lead line': 'melody',
  Piano: 'piano',
  'Bass DI': 'bass',
  Drums: 'drums',
};
const COVER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 12 12">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#14306E"/><stop offset="1" stop-color="#F8629A"/>
  </linearGradient>
  <path d="M0 0h12v12H0z" fill="url(#sky)"/>
  <circle cx="8.4" cy="4" r="1.5" fill="#FFD45E"/>
  <path d="M0 9h2.6L2 8h1v-.7h1v-.8h.6v.8H6V8h1.2l-.8 1H12v3H0z" fill="#251A78"/>
</svg>`;

// Six seconds of a slow zoom into the picture on standard input.
const ZOOM_ARGUMENTS = [
  '-v error -f image2pipe -i pipe:0',
  '-vf crop=1200:675:0:240,zoompan=z=1+on/600:y=ih-ih/zoom:d=90:s=480x270:fps=15',
  '-preset ultrafast -pix_fmt yuv420p -movflags frag_keyframe -f mp4 pipe:1',
].flatMap((line) => line.split(' '));

function uploadAudio(user, { audio, ...fields }) {
  const content = synthesizeAudio({ durationSeconds: 21, sampleRate: 24_000, ...audio });
  return uploadFile(user, { content, ...fields });
}

async function createFolder(user, fields) {
  return (await user.post('/folders', fields).expect(201)).body.id;
}

function shareResource(owner, recipient, share) {
  return owner.post('/shares', { ...share, userId: recipient.id }).expect(201);
}

async function seedTakes({ mira, aiko }, { context }) {
  const session = await context.database.queryRow(sql`
    SELECT id FROM sessions WHERE owner_id = ${mira.id} AND status = 'live'
  `);
  await uploadAudio(mira, {
    name: 'Chorus idea.wav',
    kind: 'take',
    audio: { instruments: ['piano'], durationSeconds: 14, variation: 7 },
  });
  await uploadAudio(aiko, {
    name: 'Guide piano.wav',
    kind: 'take',
    sessionId: session.id,
    audio: { instruments: ['piano'] },
  });
  for (const takeNumber of [1, 2, 3]) {
    await uploadAudio(mira, {
      name: `Take ${takeNumber}.wav`,
      kind: 'take',
      markersMs: '10400',
      sessionId: session.id,
      audio: {
        instruments: ['melody'],
        durationSeconds: 16 + takeNumber * 3,
        variation: takeNumber,
      },
    });
  }
}

async function seedReviewedMix({ mira, jonas, aiko }, server, folderId) {
  let mix;
  for (const [variation, gain] of [0.5, 0.6, 0.7].entries()) {
    mix = await uploadAudio(mira, {
      name: 'Last Ferry mix.wav',
      folderId,
      ...(mix && { fileId: mix.id }),
      audio: { durationSeconds: 42, gain, variation },
    });
  }
  const { versionId } = mix;
  for (const [author, timeMs, text] of [
    [jonas, 9000, 'Pulled the hats down 2 dB from here.'],
    [aiko, 27_000, 'The piano finally has room. Lovely.'],
  ]) {
    await author
      .put(`/files/${mix.id}/comments/${randomUUID()}`, { text, timeMs, versionId })
      .expect(204);
  }
  const { body: link } = await mira
    .post(`/files/${mix.id}/review-links`, { expiresInDays: 30 })
    .expect(201);
  for (const fields of [
    { time: '0:35', text: 'Could the ending ring out longer?' },
    { intent: 'approve' },
  ]) {
    await supertest(server.url)
      .post(new URL(link.url).pathname)
      .type('form')
      .send({ ...fields, versionId, name: 'Sam' })
      .expect(303);
  }
}

async function seedClientFolder(jonas) {
  const folderId = await createFolder(jonas, { name: 'Harbour Club' });
  await uploadAudio(jonas, {
    name: 'Day one, rough mix.wav',
    folderId,
    audio: { durationSeconds: 12, variation: 4 },
  });
}

export default async function seedDrive(users, server) {
  const { mira, jonas, aiko, lea } = users;
  const folderId = await createFolder(mira, { name: 'Last Ferry EP' });
  const folder = { resourceType: 'folder', resourceId: folderId };
  await shareResource(mira, jonas, { ...folder, permission: 'edit' });
  await shareResource(mira, aiko, { ...folder, permission: 'comment' });
  await seedReviewedMix(users, server, folderId);
  await seedTakes(users, server);
  await seedClientFolder(jonas);

  const stemFolderId = await createFolder(mira, { name: 'Stems', parentId: folderId });
  for (const [name, instrument] of Object.entries(STEM_INSTRUMENTS)) {
    await uploadAudio(mira, {
      name: `${name}.wav`,
      kind: 'stem',
      folderId: stemFolderId,
      audio: { instruments: [instrument] },
    });
  }
  const cover = await sharp(Buffer.from(COVER_SVG)).jpeg().toBuffer();
  await uploadFile(mira, { name: 'Cover art.jpg', folderId, content: cover });
  if (await server.context.mediaProcessor.isAvailable()) {
    const content = execFileSync('ffmpeg', ZOOM_ARGUMENTS, { input: cover });
    await uploadFile(mira, { name: 'Teaser.mp4', kind: 'roll', folderId, content });
  }

  const cue = await uploadAudio(lea, {
    name: 'Salt Roads, opening cue.wav',
    audio: { instruments: ['piano'], durationSeconds: 12 },
  });
  await shareResource(lea, mira, {
    resourceType: 'file',
    resourceId: cue.id,
    permission: 'comment',
  });
}
