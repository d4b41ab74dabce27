function createListBlock(type, title, rows) {
  return { id: type, type, title, items: rows.map(([label, detail]) => ({ label, detail })) };
}

/** `dayOffset` and `hour` become the date. */
export const LAUNCHES = {
  show: {
    type: 'ticket',
    title: 'Release show',
    priceMinor: 1000,
    dayOffset: 21,
    hour: 20,
    seats: 40,
    venue: 'Kesselhalle, Berlin',
    description: 'Five new songs, a full band and a room small enough to hear every breath.',
    blocks: [
      createListBlock('schedule', 'Schedule', [
        ['20:00', 'Doors'],
        ['20:30', 'Aiko Tanaka, solo piano'],
        ['21:15', 'Mira Solen and band'],
      ]),
      createListBlock('lineup', 'Line-up', [
        ['Mira Solen', 'Voice and guitar'],
        ['Tomas Novak', 'Drums'],
      ]),
      createListBlock('questions', 'Good to know', [
        ['Is the venue step-free?', 'Yes, from the street to the stage.'],
      ]),
    ],
  },
  camp: {
    type: 'camp',
    title: 'Topline Camp',
    priceMinor: 4500,
    dayOffset: 40,
    hour: 10,
    seats: 8,
    venue: 'Kanal Studio',
    description: 'One day, eight writers, a new partner every round. You leave with two demos.',
    blocks: [
      createListBlock('schedule', 'The day', [
        ['10:00', 'Coffee and briefs'],
        ['11:00', 'Writing in pairs'],
        ['18:00', 'Playback'],
      ]),
    ],
  },
  record: {
    type: 'preorder',
    title: 'Last Ferry EP',
    priceMinor: 800,
    dayOffset: 14,
    hour: 9,
    description: 'Five songs written between two harbours. Lossless files on release day.',
  },
  mixing: {
    type: 'service',
    title: 'Mix of one song',
    priceMinor: 18_000,
    dayOffset: 60,
    hour: 18,
    seats: 6,
    description: 'Up to 40 tracks and two rounds of changes, back within a week.',
  },
  screening: {
    type: 'ticket',
    title: 'Salt Roads, first screening',
    priceMinor: 700,
    dayOffset: 9,
    hour: 19,
    seats: 60,
    venue: 'Kino am Ufer',
  },
  sketches: { type: 'preorder', title: 'Piano Sketches', priceMinor: 600, dayOffset: -2, hour: 9 },
};

export const FAN_NAMES = [
  'Elif Kaya',
  'Sam Whitaker',
  'Chiara Russo',
  'Mateo Silva',
  'Freya Lind',
  'Kofi Mensah',
  'Hanna Vogt',
  'Luca Ferri',
  'Amara Diallo',
  'Piet Janssen',
  'Sofia Lindgren',
  'Yusuf Demir',
  'Marta Nowak',
];

export const APPLICATION_MESSAGES = [
  'I sing in a folk trio and have never written with strangers. I’d like that to change.',
  'Producer with a hard drive full of beats and no melodies. Happy to bring my own rig.',
  'I write in Italian and English, mostly at the piano. Choruses are where I get stuck.',
  'Bassist turned songwriter. My first single came out last spring.',
  'Poet, new to music. I work fast and take notes well.',
  'I’ve toplined for two dance labels and want to try something slower.',
];
