category: Mixing and mastering
templates:
  - id: 914f6cdb-58af-4041-ad90-7b5ceb4e4647
    name: Mix prep
    description: Tidy a multitrack so that the mixer starts on the music.
    durationMinutes: 90
    suggestedRoles: [Assistant, Engineer, Producer]
    plan: |
      ## Did everything arrive?
      - [ ] All files share one start point and sample rate
      - [ ] The rough mix that the artist has been living with
      - [ ] Tempo map, and wet and dry versions of effected parts
      ## Housekeeping
      1. Play the tracks against the rough and list what is missing
      2. Turn false stereo files into mono
      3. Name, colour, order and route to buses
      4. Fade edits and clear the noise between phrases
      5. Trim clip gain to leave headroom, then add section markers
      ## Ready to mix
      - [ ] With faders at zero it resembles the rough
      - [ ] Questions sent to the producer in one message
  - id: e6a180a3-2746-423e-bf63-5252dc670f81
    name: Song mix
    description: One song, from static balance to the first print.
    durationMinutes: 360
    suggestedRoles: [Engineer, Producer, Artist]
    plan: |
      ## Direction
      - [ ] Two references and the rough, level-matched
      - [ ] What the artist would hate to lose
      ## Mix
      1. Faders and pans only, starting at the biggest chorus
      2. Decide whether kick or bass owns the lowest octave
      3. Seat the vocal, then carve the rest around it
      4. Add depth with delays and reverbs
      5. Take 20 minutes of silence
      6. Automate until each section lifts into the next
      ## Translation
      - [ ] Mono, very quietly
      - [ ] Earbuds and a phone speaker
      - [ ] Loud, once
      ## Send
      - [ ] Mix 1 with a review link, and a print without the limiter
  - id: 02e25209-c82d-4458-814b-14de63e9f447
    name: Mix revisions
    description: Work through the notes and get a sign-off.
    durationMinutes: 90
    suggestedRoles: [Engineer, Artist, Client]
    plan: |
      ## Recall
      - [ ] One list of notes from one person, with times
      - [ ] Outboard reset, and the recall compared with the last print
      - [ ] Project saved under the next number
      ## Notes
      | Time | What they hear | What changed |
      | --- | --- | --- |
      | | | |
      | | | |
      | | | |

      Settle notes that contradict each other before touching a fader. Compare old and new at the same loudness.
      ## Close the round
      - [ ] New version uploaded with an answer to each note
      - [ ] Approval in writing, or the cost of another round agreed
  - id: e65c563c-824d-4103-aaf6-582477aedc79
    name: Stems and alternate mixes
    description: Print every version that a label or a live show will ask for.
    durationMinutes: 120
    suggestedRoles: [Engineer, Assistant]
    plan: |
      ## Before printing
      - [ ] This is the approved mix
      - [ ] One range for every pass, long enough for the last reverb tail
      - [ ] Sidechains still fire when their source is muted
      ## Alternates
      - [ ] Instrumental
      - [ ] A cappella
      - [ ] TV mix, with everything but the lead vocal
      - [ ] Vocal up 1 dB
      - [ ] Clean lyric
      ## Stems, each with its own effects
      - [ ] Drums, bass, guitars, keys, lead vocal, backing vocals
      ## Prove it
      Import the stems into an empty project and compare their sum with the mix. Say in the delivery note whether bus processing is on.
  - id: b0951e8b-6b3d-4435-ac8d-6917f03183d2
    name: Immersive mix
    description: A spatial version that stays true to the stereo master.
    durationMinutes: 300
    suggestedRoles: [Engineer, Producer, Artist]
    plan: |
      ## Room and sources
      - [ ] Speakers calibrated for level and delay
      - [ ] Stems at 48 kHz, aligned with the stereo master
      - [ ] The distributor’s current delivery rules to hand
      ## Place
      1. Rebuild the stereo balance across the front
      2. Anchor drums, bass and lead vocal
      3. Open pads, harmonies and reverbs to the sides and above
      4. Save movement for one or two moments
      5. Set binaural distances on headphones
      ## Quality control
      - [ ] No louder than −18 LUFS and −1 dBTP
      - [ ] Nothing essential lives only in the LFE
      - [ ] ADM file the same length as the stereo master
  - id: 05c1c255-abd6-4104-ba8b-c2f4705f89ae
    name: Single mastering
    description: The last listen and the release files for one track.
    durationMinutes: 60
    suggestedRoles: [Engineer, Artist]
    plan: |
      ## From the client
      - [ ] Unclipped 24-bit mix at its native sample rate
      - [ ] The loud reference that they approved
      - [ ] Exact artist name, title and ISRC
      ## Master
      1. Listen through once with your hands off
      2. Repair clicks, and send back what only the mix can fix
      3. Tone, then dynamics, then level
      4. Bypass at equal loudness: is it better?
      5. Audition through a lossy encoder and watch true peaks
      ## Release files
      - [ ] High-resolution WAV
      - [ ] 16-bit, 44.1 kHz WAV, dithered once
      - [ ] Instrumental through the same settings
  - id: 2de51708-a551-4a8c-8ad0-5ca2460a08d8
    name: Album mastering
    description: Make a set of mixes play as one record.
    durationMinutes: 420
    suggestedRoles: [Engineer, Artist, Producer]
    plan: |
      ## Sequence
      - [ ] Running order and spellings confirmed against the artwork
      - [ ] Barcode and catalogue number

      | Title | ISRC | Gap after |
      | --- | --- | --- |
      | | | |
      | | | |
      | | | |
      ## Work
      1. Skim every mix and master the strongest first
      2. Match the others to it by the level of the voice
      3. Let the quiet songs stay quiet
      4. Set gaps and crossfades with eyes closed
      5. Hear the whole record on headphones, uninterrupted
      ## Parts
      - [ ] Numbered WAVs, with gapless joins tested
      - [ ] DDP with CD-Text and a checksum
      - [ ] Reference copy approved before anything goes to the plant
  - id: 10ca0222-adf3-444d-844e-e93d37819f4f
    name: Vinyl pre-master
    description: Prepare two sides that the cutting engineer can use.
    durationMinutes: 150
    suggestedRoles: [Engineer, Artist, Manager]
    plan: |
      ## Ask the plant
      - [ ] Longest side that they advise at this size and speed
      - [ ] Lacquer or direct metal, and the lead time
      ## Adapt the masters
      1. Return to the versions without the final limiter
      2. Balance the sides, near 20 minutes or less for a 12-inch at 33
      3. Put bright, loud songs at the outer edge
      4. Tame sibilance and hi-hats
      5. Look for out-of-phase bass
      ## For the cut
      - [ ] One continuous 24-bit file per side
      - [ ] Cue sheet with start times and the catalogue number
      - [ ] A date to hear the test pressing on two turntables
  - id: b3843e83-f3e0-4012-b213-558a030318b6
    name: Tape transfer and restoration
    description: Get an old reel safely into files, then clean a copy.
    durationMinutes: 240
    suggestedRoles: [Engineer, Client]
    plan: |
      ## Inspect before you play
      - [ ] Box, labels and track sheets photographed
      - [ ] Stock identified; checked for mould, shedding and dry splices
      - [ ] Tape path cleaned and demagnetised

      > Never bake acetate tape.
      ## Transfer
      1. Establish speed, track format, EQ curve and noise reduction
      2. Align to the tones on the reel and set the azimuth
      3. Capture flat at 96 kHz, 24-bit. The first pass may be the only one
      4. On a copy, treat clicks, then hum, then hiss
      ## Return
      - [ ] Untouched archive file with a checksum
      - [ ] Restored listening copy and a log of what was done
      - [ ] The reel, wound tails out
