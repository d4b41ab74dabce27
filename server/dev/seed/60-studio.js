import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { createUserClient } from '../apiClients.js';
import { createPostStream } from '../streamingCopies.js';
import { synthesizeAudio } from '../synthesizeAudio.js';
import { uploadFile } from '../uploads.js';

function uploadTrack(user, { title, ...audio }) {
  const content = synthesizeAudio({ durationSeconds: 24, sampleRate: 24_000, ...audio });
  return uploadFile(user, { name: `${title}.wav`, content });
}

async function createSoundtrackBlock(user, track) {
  const file = await uploadTrack(user, track);
  return { type: 'soundtrack', title: track.title, fileId: file.id };
}

function saveDraft(editor, owner, { blocks, baseVersion = 0, ...style }) {
  const draft = {
    ...style,
    baseVersion,
    blocks: blocks.map((block) => ({ ...block, id: block.type })),
  };
  return editor.put(`/studios/${owner.id}/draft`, draft).expect(200);
}

async function publishStudio(owner, draft, editor = owner) {
  const { body } = await saveDraft(editor, owner, draft);
  await owner.post(`/studios/${owner.id}/publish`, body).expect(200);
}

async function seedDesignedStudio({ mira, lea }) {
  const banner = { type: 'banner', text: 'Songs for the ride home' };
  const blocks = [
    await createSoundtrackBlock(mira, { title: 'Kitchen Radio', variation: 3 }),
    { type: 'products', title: 'Out now and next' },
    { type: 'circle', text: 'Demos go to my Circle before anyone else hears them.' },
    {
      type: 'socials',
      links: [
        { label: 'Tour diary', url: 'example.com/mira' },
        { label: 'Bookings', url: 'mira@example.com' },
      ],
    },
  ];
  await mira.put(`/studios/${mira.id}/designers/${lea.id}`).expect(204);
  await saveDraft(mira, mira, { blocks });
  await publishStudio(mira, { blocks: [banner, ...blocks], baseVersion: 1 }, lea);
  const newBanner = { ...banner, text: 'The Last Ferry EP is on its way' };
  await saveDraft(lea, mira, { blocks: [newBanner, ...blocks], baseVersion: 2 });
}

async function seedOtherStudios({ mira, jonas, lea, aiko }) {
  const commonBlocks = [{ type: 'products' }, { type: 'circle' }];
  await publishStudio(jonas, {
    accent: 'teal',
    font: 'courierPrime',
    blocks: [
      { type: 'banner', title: 'Kanal Studio', text: 'Two rooms and a tape machine' },
      ...commonBlocks,
    ],
  });
  await publishStudio(lea, {
    accent: 'pink',
    font: 'caveat',
    blocks: [{ type: 'banner' }, ...commonBlocks],
  });
  const sketch = await createSoundtrackBlock(aiko, {
    title: 'Sketch no. 4',
    instruments: ['piano'],
  });
  await publishStudio(aiko, {
    accent: 'gold',
    font: 'lora',
    blocks: [{ type: 'banner' }, sketch, ...commonBlocks],
  });
  await aiko.put(`/studios/${aiko.id}/designers/${mira.id}`).expect(204);
}

async function seedFollows({ mira, jonas, lea, aiko, noor, tomas }) {
  for (const user of [jonas, lea, aiko, tomas, noor]) {
    await user.post('/follows', { followeeId: mira.id }).expect(201);
    await mira.post('/follows', { followeeId: user.id }).expect(201);
  }
  for (const member of [jonas, aiko, noor]) {
    await mira.put(`/inner-circle/${member.id}`).expect(204);
  }
  for (const [follower, followee] of [
    [aiko, jonas],
    [tomas, jonas],
    [lea, jonas],
    [noor, lea],
  ]) {
    await follower.post('/follows', { followeeId: followee.id }).expect(201);
  }
  await aiko.put(`/inner-circle/${mira.id}`).expect(204);
}

async function createPost(author, { track, ...fields }) {
  const { id: fileId } = await uploadTrack(author, track);
  return (await author.post('/posts', { ...fields, fileId, title: track.title }).expect(201)).body;
}

async function seedPosts({ mira, aiko, noor }, server) {
  await createPost(aiko, {
    track: { title: 'Thaw, first pass', instruments: ['piano', 'bass'], variation: 2 },
    note: 'One microphone, lid open, before breakfast.',
  });
  const post = await createPost(mira, {
    track: { title: 'Slack Water, demo', variation: 5 },
    note: 'Finished this last night. Is the second chorus too much?',
    opensAt: addDays(new Date(), 6),
  });
  await createPostStream(server, post);
  for (const [listener, text] of [
    [noor, 'Not too much. I played it three times on the way to work.'],
    [aiko, 'Keep it, and drop the drums for the first two bars.'],
  ]) {
    await listener.get(`/posts/${post.id}/media/stream`).expect(200);
    await listener.put(`/posts/${post.id}/comments/${randomUUID()}`, { text }).expect(204);
  }
}

async function seedMessages({ mira, jonas, lea, noor, tomas }, server) {
  const promoter = await createUserClient(server, { handle: 'ravi', displayName: 'Ravi Menon' });
  const sendMessage = (sender, recipient, body) =>
    sender.post('/messages', { toId: recipient.id, body }).expect(201);

  await sendMessage(lea, mira, 'The harbour office says we can film on the pier.');
  await sendMessage(mira, lea, 'Wonderful. I’ll bring the yellow coat.');
  await mira.post(`/conversations/${lea.id}/read`).expect(204);
  await sendMessage(jonas, mira, 'The new mix is in the EP folder.');
  await sendMessage(mira, jonas, 'Listening now. The vocal sits so much better.');
  await sendMessage(mira, jonas, 'Could we try a longer tail on the last chord?');
  await sendMessage(jonas, mira, 'Sure. I’ll print one tonight.');
  await mira.post(`/conversations/${jonas.id}/read`).expect(204);
  await sendMessage(noor, mira, 'Will there be vinyl at the release show?');
  await sendMessage(
    promoter,
    mira,
    'Hi Mira, I book a small festival in Ghent. Are you free in June?'
  );
  await publishStudio(promoter, {
    accent: 'blue',
    blocks: [
      { type: 'banner', title: 'Quay Days', text: 'A small festival in Ghent' },
      { type: 'circle' },
    ],
  });
  await tomas.put(`/blocked-users/${promoter.id}`).expect(204);
  await promoter.post('/auth/sign-out').expect(204);
}

export default async function seedStudios(users, server) {
  await seedOtherStudios(users);
  await seedDesignedStudio(users);
  await seedFollows(users);
  await seedPosts(users, server);
  await seedMessages(users, server);
}
