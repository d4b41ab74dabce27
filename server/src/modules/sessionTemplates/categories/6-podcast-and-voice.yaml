category: Podcast and voice
templates:
  - id: dac3d94b-1716-4931-a970-7936c52b0833
    name: Interview episode
    description: A host and one guest, across a table.
    durationMinutes: 90
    suggestedRoles: [Host, Guest, Producer]
    plan: |
      ## Research
      - [ ] Hear two of their past interviews and skip those questions
      - [ ] Confirm how to say their name, and what is off limits
      - [ ] Write down what a listener should know by the end
      ## Arc
      1. Set levels over small talk, already recording
      2. Open with one specific moment
      3. Three themes, each with a request for an example
      4. Something that they changed their mind about
      5. Where to find their work
      ## While it is fresh
      - [ ] Photo and guest release
      - [ ] Intro recorded, now that you know the story
      - [ ] Time of the best quote noted for the cold open
  - id: 8f13ce74-9aa1-4849-9437-79d72bd2601d
    name: Remote guest
    description: Studio-quality sound from someone else’s kitchen.
    durationMinutes: 75
    suggestedRoles: [Host, Guest, Engineer]
    plan: |
      ## Send to the guest
      - Wear wired headphones
      - Choose a small room with curtains or a sofa
      - Plug the laptop in and silence notifications
      ## First ten minutes
      - [ ] They tap the mic, to prove that it is the one selected
      - [ ] Automatic gain and noise suppression are off
      - [ ] Both ends record locally, and the call is the backup
      - [ ] Count down and clap together
      ## During
      Leave a beat after each answer for the delay. If the line drops, keep recording and ask the question again.
      ## Do not hang up until
      - [ ] Their file has arrived and plays to the end
      - [ ] They know the release date
  - id: 682c0592-cdde-42cf-8b16-927a600c9339
    name: Panel episode
    description: Three to five voices, with a rundown that keeps them moving.
    durationMinutes: 120
    suggestedRoles: [Host, Guest, Engineer, Producer]
    plan: |
      ## Table
      - [ ] One dynamic mic and one track per person
      - [ ] Headphones for all, which cuts the crosstalk
      - [ ] Topics shared, and a real disagreement found
      ## Rundown
      | Segment | Minutes | Who starts |
      | --- | --- | --- |
      | Each voice says its name | 3 | |
      | This week’s news | 12 | |
      | Main debate | 30 | |
      | Listener question | 10 | |
      | Recommendations | 5 | |

      Call on people by name, and bring in whoever has been quiet longest.
      ## After
      - [ ] Trampled lines said again cleanly
      - [ ] Links collected for the show notes
  - id: 356cebfe-119d-45b4-bf7c-f0240a42743e
    name: Podcast edit and mix
    description: From raw conversation to a scheduled episode.
    durationMinutes: 210
    suggestedRoles: [Editor, Producer, Host]
    plan: |
      ## Gather
      - [ ] Tracks in sync at both the start and the end
      - [ ] Transcript, theme music and sponsor reads
      - [ ] Anything that the guest asked to have removed
      ## Three passes
      1. Story: cut on the transcript, whole tangents at a time
      2. Flow: remove false starts and keep the breaths
      3. Sound: reduce noise, level the voices and duck the music
      ## Publish
      - [ ] Near −16 LUFS in stereo, with peaks under −1 dBTP
      - [ ] Heard once on earbuds, outdoors
      - [ ] Chapters and ad markers set
      - [ ] Title, notes and corrected transcript uploaded
  - id: 92369495-19a1-4361-a336-fc6df5f7950b
    name: Commercial voice-over
    description: A directed read that fits the slot to the second.
    durationMinutes: 60
    suggestedRoles: [Voice artist, Engineer, Director, Client]
    plan: |
      ## Lock the copy
      - [ ] Script approved and read against a stopwatch
      - [ ] A recording of how the brand says its name
      - [ ] Usage agreed: media, territory, term and no voice cloning
      ## Reads
      1. The artist’s own instinct, over the music
      2. Directed takes, with one person on talkback
      3. The tagline three ways in a row
      4. Legal copy, and every price and date variant

      | Spot | Must fit | Client’s pick |
      | --- | --- | --- |
      | Main | 29.5 s | |
      | Cut-down | 14.5 s | |
      ## Same day
      - [ ] Picks cleaned, and the full session sent unprocessed
  - id: 5c185ed0-f888-40ae-b86e-4ca5646fef24
    name: Audiobook narration
    description: About two finished hours that match yesterday’s.
    durationMinutes: 240
    suggestedRoles: [Voice artist, Engineer, Director]
    plan: |
      ## Match the last session
      - [ ] Same chair, mic distance and gain
      - [ ] Play the last page recorded
      - [ ] Today’s names and foreign words looked up

      | Character | Voice | Sample at |
      | --- | --- | --- |
      | | | |
      | | | |
      ## Read
      Punch in from the start of the sentence after a slip. Rest ten minutes in every hour, and stop for the day at a chapter break.
      ## Per chapter
      - [ ] Its own file, with room tone at head and tail
      - [ ] Proofed against the text, with pickups listed
      - [ ] Level and noise floor within the publisher’s limits
  - id: e1ff8a17-23a4-4981-8764-791a708cf73c
    name: Game and animation voices
    description: Hundreds of lines in character, without hurting the voice.
    durationMinutes: 120
    suggestedRoles: [Voice artist, Director, Engineer, Writer]
    plan: |
      ## Script
      - [ ] Every line has a file name, a context and a distance
      - [ ] Character art and the audition clip are ready
      - [ ] The actor was warned about shouting
      - [ ] A second mic runs 12 dB lower
      ## From soft to loud
      1. Find the voice again with a key phrase
      2. Story scenes, with someone reading in
      3. Short calls, three variations each
      4. Jumps, hits and falls: small, medium and large
      5. Screams, for ten minutes at most
      ## To the build
      - [ ] Line count equals file count
      - [ ] Changed wording sent back for the subtitles
  - id: ef980568-5965-4325-be05-35f01d422e44
    name: Audio drama
    description: An ensemble acts scenes around a stereo mic.
    durationMinutes: 360
    suggestedRoles: [Director, Actor, Engineer, Writer]
    plan: |
      ## Build the spaces
      - [ ] A dead corner for outdoors and a live one for halls
      - [ ] Floor marks for close, near and far
      - [ ] Scenes ordered by cast, so that nobody waits all day
      - [ ] Scripts printed so that no speech crosses a page
      ## Every scene
      1. Read it seated, once
      2. Block entrances and exits on the mic
      3. Take it with cups, coats and doors
      4. Take it again with voices only
      5. The director listens without looking
      ## Before the cast goes
      - [ ] Crowd murmur for each location
      - [ ] Laughs, sighs and listening sounds from everyone
      - [ ] Credits read, and the marked script sent to the editor
