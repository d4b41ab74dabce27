import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { subHours } from 'date-fns/subHours';
import { reuseBlockIds } from '../../src/formats/reuseIds.js';
import { parseTextFile } from '../../src/formats/textFiles.js';
import { savePage } from '../../src/modules/pages/service.js';
import { synthesizeAudio } from '../synthesizeAudio.js';
import { uploadFile } from '../uploads.js';

const formatDueDate = (dayCount) => `@{${format(addDays(new Date(), dayCount), 'yyyy-MM-dd')}}`;

const buildSongText = (fileId) => `
## Verse 1

Salt on the railing, coins in my coat
The town gets smaller from the boat
I left the porch light on for you
A thing I swore I wouldn’t do

[Audio](roomtone://files/${fileId})

## Chorus

So hold the last ferry, hold the tide
I’ve still one foot on either side
Call it leaving, call it late
The water’s good at making me wait

## To finish

- [x] Settle on E flat
- [ ] Write the second verse
  - [ ] Keep the *porch light* image
- [ ] Send the demo to Jonas
`;

const SECOND_SONG = `
## Verse 1

Kettle on and the dial turned low
Somebody’s song from years ago
You hum the part that no one wrote
And I keep every borrowed note
`;

const TITLE_IDEAS = `
## Shortlist

- **Slack Water**
- Either Side
- Borrowed Notes

## Ideas

- Porch Light Economy
- ~~Songs for Boats~~

> Short enough for the spine of a cassette.
`;

const CHECKLIST = `
- [x] Warm up for twenty minutes
- [x] Restring the Telecaster
- [x] Listen to Aiko’s piano pass
- [ ] Comp the chorus vocal
- [ ] Reply to the venue
- [ ] Back up the session
`;

const SCREENPLAY = `
EXT. FERRY DECK - DUSK

Wind. MIRA (28) holds a paper cup with both hands. The harbour lights come on one by one.

DECKHAND
(not looking up)
Last one back is at ten.

MIRA
I only bought a single.

CUT TO:

INT. KITCHEN - NIGHT

An empty chair. The radio is still on.
`;

const RATE_CARD = `
| Room | Half day | Full day |
| --- | --- | --- |
| Room A | €180 | €320 |
| Room B | €110 | €200 |

An engineer is included. Tape is charged by the reel.
`;

const CLOSING_CHECKLIST = `
- [x] Back up today’s sessions
- [ ] Ribbon microphones back in the locker
- [ ] Zero the desk in Room A
`;

const SHORT_FILM = `
EXT. SALT FLATS - DAWN

A van, doors open. INES (60) rakes salt into a low white wall.

DRIVER
The road ends here?

INES
Only until the tide goes out.
`;

const buildReleasePlanText = ({ jonas, lea, aiko }) => `
<!-- roomtone:kanban -->
## Doing
- [ ] Sign off the master #Audio ${formatDueDate(1)} <!-- assignee:${jonas.id} -->
    Check the low end on the title track against the car mix.
- [ ] Sleeve and lyric sheet #Artwork ${formatDueDate(9)} <!-- assignee:${lea.id} -->
## Next
- [ ] Rehearse the release show #Live ${formatDueDate(14)} <!-- assignee:${aiko.id} -->
- [ ] Write to community radio #Press
## Done
- [x] Track the strings #Audio
<!-- roomtone:end -->

## Tracks

| Song | Key | Status |
| --- | --- | --- |
| Last Ferry | E♭ | Mixing |
| Kitchen Radio | G | Demo |

## Budget in euros

<!-- roomtone:graph bar -->

| Label | Value |
| --- | --- |
| Studio | 960 |
| Master | 320 |
| Vinyl | 1400 |
| Video | 600 |
`;

/** Pages are saved through the service, because the API cannot date a version in the past. */
export default async function seedPages(users, { context }) {
  const { mira, jonas, lea, aiko } = users;

  async function saveRevision(page, author, { text, ageHours }) {
    const fileName = `${page.title}.${page.kind === 'screenplay' ? 'fountain' : 'md'}`;
    const parsed = parseTextFile({ fileName, bytes: Buffer.from(text) });
    const blocks = reuseBlockIds(page.blocks, parsed.blocks);
    const { version } = await savePage(context.database, {
      userId: author.id,
      pageId: page.id,
      baseVersion: page.version,
      content: { ...parsed, kind: page.kind, blocks },
      savedAt: subHours(new Date(), ageHours),
    });
    return { ...page, version, blocks };
  }

  async function addPage(owner, { title, kind, editors = [], ...revision }) {
    const emptyPage = { id: randomUUID(), title, kind, version: 0, blocks: [] };
    const page = await saveRevision(emptyPage, owner, revision);
    for (const editor of editors) {
      const share = { resourceType: 'page', resourceId: page.id, permission: 'edit' };
      await owner.post('/shares', { ...share, userId: editor.id }).expect(201);
    }
    return page;
  }

  await addPage(mira, { title: 'Kitchen Radio', kind: 'lyrics', text: SECOND_SONG, ageHours: 120 });
  await addPage(mira, { title: 'EP titles', kind: 'titles', text: TITLE_IDEAS, ageHours: 75 });
  await addPage(mira, { title: 'Studio day', kind: 'checklist', text: CHECKLIST, ageHours: 3 });
  await addPage(mira, {
    title: 'EP release plan',
    kind: 'releasePlan',
    text: buildReleasePlanText(users),
    editors: [jonas, aiko, lea],
    ageHours: 2,
  });

  await addPage(jonas, { title: 'Room rates', kind: 'blank', text: RATE_CARD, ageHours: 200 });
  await addPage(jonas, {
    title: 'Closing up',
    kind: 'checklist',
    text: CLOSING_CHECKLIST,
    ageHours: 15,
  });
  await addPage(lea, { title: 'Salt Roads', kind: 'screenplay', text: SHORT_FILM, ageHours: 50 });

  const script = await addPage(mira, {
    title: 'Video, opening scene',
    kind: 'screenplay',
    text: SCREENPLAY,
    editors: [lea],
    ageHours: 30,
  });
  await mira.patch(`/pages/${script.id}`, { hidden: true }).expect(204);

  const content = synthesizeAudio({ durationSeconds: 12 });
  const take = await uploadFile(mira, { name: 'Verse idea.wav', kind: 'take', content });
  const text = buildSongText(take.id);
  const firstDraft = await addPage(mira, {
    title: 'Last Ferry',
    kind: 'lyrics',
    text: text.replace('gets smaller', 'looks tiny').replace('- [x] Settle on E flat\n', ''),
    editors: [jonas],
    ageHours: 26,
  });
  const song = await saveRevision(firstDraft, jonas, { text, ageHours: 0.2 });
  const [, verse, , chorusHeading] = song.blocks;
  const foldState = { [chorusHeading.id]: true };
  await mira.patch(`/pages/${song.id}/view`, { foldState }).expect(204);
  const comment = { blockId: verse.id, body: '“Gets smaller” sings better. Keep it?' };
  await jonas.post(`/pages/${song.id}/comments`, comment).expect(201);
}
