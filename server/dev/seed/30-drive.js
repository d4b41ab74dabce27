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
  <path d="M0 12V8h1.5V6.5H3V9h1V7h2v2.5h1.5V8H9v1h1V7.5h2V12z" fill="#251A78"/>
</svg>`;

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

async function seedTakes({ mira }, { context }) {
  const session = await context.database.queryRow(sql`
    SELECT id FROM sessions WHERE owner_id = ${mira.id}
    ORDER BY abs(extract(epoch FROM start_at - now())) LIMIT 1
  `);
  await uploadAudio(mira, {
    name: 'Chorus idea.wav',
    kind: 'take',
    audio: { instruments: ['piano'], durationSeconds: 14, variation: 7 },
  });
  for (const takeNumber of [1, 2, 3]) {
    await uploadAudio(mira, {
      name: `Take ${takeNumber}.wav`,
      kind: 'take',
      markersMs: '10400',
      ...(session && { sessionId: session.id }),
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
      name: 'Night Bus mix.wav',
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

export default async function seedDrive(users, server) {
  const { mira, jonas, aiko, lea } = users;
  const folderId = await createFolder(mira, { name: 'Night Bus EP' });
  const folder = { resourceType: 'folder', resourceId: folderId };
  await shareResource(mira, jonas, { ...folder, permission: 'edit' });
  await shareResource(mira, aiko, { ...folder, permission: 'comment' });
  await seedReviewedMix(users, server, folderId);
  await seedTakes(users, server);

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

  const cue = await uploadAudio(lea, {
    name: 'Rooftop scene cue.wav',
    audio: { instruments: ['piano'], durationSeconds: 12 },
  });
  await shareResource(lea, mira, {
    resourceType: 'file',
    resourceId: cue.id,
    permission: 'comment',
  });
}
