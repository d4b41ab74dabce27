category: Recording
templates:
  - id: ab4a1d22-51bd-471c-a755-9f68e694a950
    name: Lead vocals
    description: Full takes first, then fixes, while the voice is fresh.
    durationMinutes: 180
    suggestedRoles: [Vocalist, Engineer, Producer]
    plan: |
      ## Before the singer arrives
      - [ ] Two mics up to compare, pop filter on
      - [ ] Headphone mix with a little reverb
      - [ ] Lyric sheets with numbered lines
      - [ ] Water at room temperature
      ## Running order
      1. Warm up, and set gain on the loudest chorus
      2. Three full takes without comment
      3. Verses, then choruses, then the big notes
      4. Rest the voice while you make a rough comp
      5. Sing only what the comp still lacks
      ## Leave with
      - [ ] A comp that the singer has heard
      - [ ] Chorus doubles and one pass of ad-libs
      - [ ] Mic, distance and gain noted for pickups
  - id: d56804c1-7782-4340-b7c1-9755ac08ebf6
    name: Backing vocals
    description: Harmonies, stacks and gang parts against a finished lead.
    durationMinutes: 150
    suggestedRoles: [Vocalist, Arranger, Engineer]
    plan: |
      ## Prepare
      - [ ] The lead comp is final, so its phrasing will not move
      - [ ] A guide for each harmony, played on piano
      ## The stack
      | Part | Section | Layers |
      | --- | --- | --- |
      | High harmony | Choruses | 2 |
      | Low harmony | Choruses | 2 |
      | Oohs | Bridge | 4 |
      | Gang | Last chorus | 3 |

      Double each part straight away. Agree on breaths and cut-offs, soften every S and T, and step back from the mic for each new layer.
      ## Check
      - [ ] The stack is in tune with the lead muted
      - [ ] Tracks named by part and side
      - [ ] Singers’ names taken for the credits
  - id: 7bb06a73-d964-4326-9d54-cc98d29c396d
    name: Drum tracking
    description: Tune, mic, check phase and get the keeper takes.
    durationMinutes: 360
    suggestedRoles: [Musician, Engineer, Producer, Assistant]
    plan: |
      ## The day before
      - [ ] Fresh heads seated; spare snare and sticks packed
      - [ ] Tempo maps and guide tracks with two bars of count-in
      ## Inputs
      | Source | Mic | Polarity checked |
      | --- | --- | --- |
      | Kick in and out | | |
      | Snare top and bottom | | |
      | Toms | | |
      | Overheads | | |
      | Room pair | | |
      ## Tracking
      1. Measure both overheads to the centre of the snare
      2. Record a minute and listen in mono with the drummer
      3. Easiest song first, hardest song second
      4. Retune the snare between songs
      ## Before teardown
      - [ ] Single hits of every drum at three strengths
      - [ ] Alternative fills, with the cymbals left to ring out
  - id: 9c57e52c-50aa-49be-a0d8-f4826878e870
    name: Bass tracking
    description: DI and amp, locked to the kick drum.
    durationMinutes: 120
    suggestedRoles: [Musician, Engineer, Producer]
    plan: |
      ## Set up
      - [ ] Drum edits finished
      - [ ] Intonation checked at the twelfth fret; new battery if active
      - [ ] DI ahead of the pedals, amp on its own track
      ## Per song
      1. Compare fingers and pick inside the mix
      2. Agree where the line follows the kick and where it walks
      3. Play one plain take and one adventurous take
      4. Listen with drums alone for note lengths and fret noise
      5. Tune, then punch in whole phrases
      ## Hand over
      - [ ] DI and amp aligned in time
      - [ ] Every root checked against the chord chart
  - id: e74e861e-2cbb-4d2c-ba38-1ee202441b38
    name: Electric guitar overdubs
    description: Rhythm doubles, textures and solos, with a DI for safety.
    durationMinutes: 240
    suggestedRoles: [Musician, Producer, Engineer]
    plan: |
      ## Rig
      - [ ] Strings changed and stretched
      - [ ] Valves warm, best speaker in the cabinet found
      - [ ] Floor taped where the pickups hum least
      ## Layers, in order
      1. Main rhythm, left
      2. The double, right, on a different guitar or amp
      3. Clean parts and swells that stay clear of the vocal
      4. Solos, then feedback passes in front of the amp
      ## Tone log
      | Part | Guitar and pickup | Amp and pedals |
      | --- | --- | --- |
      | Rhythm | | |
      | Lead | | |

      - [ ] A DI saved with every keeper, for re-amping
      - [ ] Knob positions photographed
  - id: ba09a462-71eb-4055-8e1e-ea20f22f2270
    name: Voice and acoustic guitar
    description: One performer, played and sung at once.
    durationMinutes: 150
    suggestedRoles: [Artist, Engineer]
    plan: |
      ## Quiet the room
      - [ ] A chair that does not creak; no zips, buttons or bracelets
      - [ ] Guitar out of its case an hour early
      - [ ] A rug under the tapping foot
      ## Capture
      1. Use two figure-of-eight mics, each with its null aimed at the other source
      2. Sum to mono and move them until the voice stays full
      3. Retune after every capo change
      4. Record whole performances with no click, three at most before listening

      > The spill rules out tuning later. Choose the take for the singing.
      ## Take home
      - [ ] A master take and a spare of each song
      - [ ] Half a minute of the silent room
  - id: 36ac2573-f931-46f7-845a-9760888786c2
    name: Piano recording
    description: A grand or upright, freshly tuned, in stereo.
    durationMinutes: 210
    suggestedRoles: [Musician, Engineer, Producer]
    plan: |
      ## The instrument
      - [ ] Tuner booked for that morning, at the pitch of the other tracks
      - [ ] Pedals and stool checked for noise
      - [ ] A second score with bar numbers for the control room
      ## Session
      1. Let the pianist warm up while you walk the room and listen
      2. Compare a pair over the hammers with a pair outside the curve
      3. Play a slow scale to find holes in the stereo picture
      4. Two complete performances, then patches with a run-up
      5. Hands and feet still until the last note has died
      ## For the edit
      - [ ] Score marked with the best take for each passage
      - [ ] Unisons checked again before the final patches
  - id: 882188f0-c5bc-4dae-8953-0f3d35928098
    name: Band live in the room
    description: Everyone plays together and the spill is part of the sound.
    durationMinutes: 480
    suggestedRoles: [Musician, Vocalist, Engineer, Producer]
    plan: |
      ## Ask the band
      - [ ] Song list with tempos, most important first
      - [ ] Which amps and drums are coming
      - [ ] Click or no click
      ## Schedule
      | Hour | What happens |
      | --- | --- |
      | 1 | Load in; place players so that they see each other |
      | 2 | Screens, sounds and headphone mixes |
      | 3 and 4 | First songs, three takes and then a listen |
      | 5 | Food, away from the speakers |
      | 6 and 7 | Remaining songs |
      | 8 | Repairs while the mics are still in place |
      ## End of day
      - [ ] The master take of each song agreed by everyone
      - [ ] Rough mixes shared and overdubs listed
      - [ ] Two copies of the multitrack
  - id: d5ca5b05-0226-4d7a-b0f2-c69452ba74a5
    name: String section
    description: A three-hour call for a quartet or small ensemble.
    durationMinutes: 180
    suggestedRoles: [Arranger, Musician, Engineer, Producer]
    plan: |
      ## Ready before the downbeat
      - [ ] Parts taped and on the stands, with pencils
      - [ ] Bar numbers in the project match the score
      - [ ] Armless chairs and single-sided headphones
      - [ ] Main pair and spot mics tested
      ## The call
      1. Tune to the track and read down the busiest chart
      2. Let the leader settle the bowings
      3. Record, giving notes by bar number through one person
      4. Break for 15 minutes at the halfway point
      5. Swap seats or add mutes for the doubling pass
      ## Before releasing the players
      - [ ] Quiet endings checked for click spill
      - [ ] Consent forms signed, with overdub passes counted
  - id: cae2c70a-018d-4948-88a3-21b31e57f578
    name: Horn section
    description: Tight stabs, pads and solos, paced to save the lips.
    durationMinutes: 150
    suggestedRoles: [Musician, Arranger, Engineer]
    plan: |
      ## Charts and mics
      - [ ] B-flat and E-flat parts transposed and proofread
      - [ ] Ribbons slightly off the brass bells, one mic for the whole section
      ## Blow
      1. Tune once the instruments are warm
      2. Sing through falls, scoops and cut-offs with the lead trumpet
      3. Record the highest passages in the first hour
      4. Double the section with the inner voices swapped
      5. Pads next, solos last, so that the others can go
      ## Wrap
      - [ ] Spare stabs and swells in the key of the song
      - [ ] A section balance bounced for the mixer
      - [ ] Fees noted for anyone who played a second instrument
  - id: 0f0b7a71-2fe6-44fa-a74c-f211ccba9189
    name: Choir
    description: Many voices in a hall, recorded in complete passages.
    durationMinutes: 210
    suggestedRoles: [Musical director, Vocalist, Engineer, Assistant]
    plan: |
      ## The hall
      - [ ] Heating, bells and traffic times checked
      - [ ] Risers placed, and talkback to the conductor
      - [ ] Guardians’ consent for singers under 18
      ## With the choir
      1. Balance by moving singers before moving mics
      2. Begin with a piece that they know by heart
      3. Give the pitch before every unaccompanied take and check it after
      4. Agree on silent page turns
      5. Sit everyone down for ten minutes each hour
      ## Coverage
      | Piece | Complete take | Bars to patch |
      | --- | --- | --- |
      | | | |
      | | | |

      - [ ] A minute of silence with the choir still in place
  - id: 4db40c19-315a-4301-9836-34c590362661
    name: Field recording
    description: Gather ambiences and effects on location.
    durationMinutes: 240
    suggestedRoles: [Engineer, Assistant]
    plan: |
      ## Pack
      - [ ] Windshield, closed headphones and a rain cover
      - [ ] Twice the batteries and cards that you expect to use
      - [ ] Permission for private land; someone knows where you are
      ## At each spot
      1. Listen for two minutes before unpacking
      2. Speak the place, time, weather and mic onto the take
      3. Roll at least five minutes and walk away from the stand
      4. Record details close, then from ten paces
      ## Back home
      - [ ] Cards copied twice before they are wiped
      - [ ] Recognisable conversations cut out
      - [ ] Files named by source, action and distance
