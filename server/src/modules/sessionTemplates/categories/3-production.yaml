category: Production
templates:
  - id: 22ca7e8e-9b6e-487e-bc12-0e18aee79c02
    name: Pre-production
    description: Fix keys, tempos and structures before studio time costs money.
    durationMinutes: 240
    suggestedRoles: [Producer, Artist, Musician]
    plan: |
      ## Homework
      - [ ] A phone demo of every candidate song
      - [ ] Everyone ranks the songs in private
      ## For each song that makes the cut
      1. Play it with one instrument and the voice
      2. Try it a tone up, a tone down, and 4 BPM either way
      3. Time the wait for the first chorus
      4. Hear drums and bass alone

      | Song | Key | BPM | What changes |
      | --- | --- | --- | --- |
      | | | | |
      | | | | |
      | | | | |
      ## Outcome
      - [ ] Guide tracks in the final structure
      - [ ] Studio days and guest players costed
  - id: 71a42527-a88b-4d46-8c51-cf148b6aaaf6
    name: Beat making
    description: Start several ideas fast and finish the best one.
    durationMinutes: 180
    suggestedRoles: [Producer, Artist]
    plan: |
      ## Limit the palette
      - [ ] One kit, one bass and three instruments
      - [ ] An artist in mind, and the tempos they favour
      ## Cook
      1. Four eight-bar loops, 15 minutes each
      2. Leave the room, come back and keep one
      3. Tune the 808 and make space for the kick
      4. Lay out intro, hook and a 16-bar verse by muting parts
      5. Mumble a vocal over it and delete whatever competes
      ## Export
      - [ ] Tagged MP3, with key and BPM in the name
      - [ ] Untagged WAV and track-outs
      - [ ] Loop makers listed for their share
  - id: 9dd5c624-41d5-4fd1-962d-9865164c74d0
    name: Demo production
    description: Make a work tape good enough to pitch, in an afternoon.
    durationMinutes: 300
    suggestedRoles: [Producer, Writer, Vocalist]
    plan: |
      ## Who will hear it?
      - [ ] Name the artist, label or publisher
      - [ ] Book a singer whose voice suits them
      ## Time budget
      | Minutes | Job |
      | --- | --- |
      | 30 | Chords and guide vocal to a click |
      | 75 | Groove, bass and one signature sound |
      | 105 | Lead vocal and chorus harmony |
      | 60 | Quick mix with every word audible |
      | 30 | Listen on a phone and trim the intro |
      ## Pitch pack
      - [ ] Demo, instrumental and lyric sheet
      - [ ] The singer’s release, covering pitching only
  - id: 2b006f75-1e77-4edf-b118-dceb7f303dfb
    name: Synth sound design
    description: Build a set of patches that belong to one record.
    durationMinutes: 150
    suggestedRoles: [Producer, Composer]
    plan: |
      ## Power up
      - [ ] Analogue gear warmed for 20 minutes, then tuned
      - [ ] Existing presets backed up
      - [ ] A limiter on the monitors and the recorder always running
      ## Patches, each from a blank preset
      - Bass that still reads on a phone speaker
      - Pad that changes over eight bars
      - Lead that answers to velocity and aftertouch
      - Pluck for arpeggios
      - Riser and impact made from noise
      ## Save
      - [ ] Each patch tried across three octaves inside a song
      - [ ] Modular patches sampled before the cables come out
      - [ ] Accidents cut from the long recording
  - id: 7fde9ae4-6761-4416-b8ee-f93801657b1b
    name: Sampling and chopping
    description: Dig, chop and keep a record of what needs clearing.
    durationMinutes: 120
    suggestedRoles: [Producer, Musician]
    plan: |
      ## Dig
      - [ ] Records and stylus cleaned
      - [ ] Stop listening after 40 minutes, whatever you have
      ## Flip
      1. Capture a few bars either side of the part
      2. Slice at the transients and fade each edge
      3. Repitch before you stretch
      4. Play the slices in an order that the original never had
      ## Clearance log
      A release needs permission for both the recording and the song, however short the sample.

      | Source and time | Label | Publisher | Clear or replay |
      | --- | --- | --- | --- |
      | | | | |
      | | | | |

      - [ ] Kit saved, and a sketch bounced with and without the sample
  - id: 8a6494d6-629e-4711-9738-6f50a3fa0530
    name: Remix
    description: Rebuild a song from its stems for a different floor.
    durationMinutes: 360
    suggestedRoles: [Producer, Artist, Manager]
    plan: |
      ## From the label
      - [ ] Stems with a dry vocal, and the original key and tempo
      - [ ] Fee, credit and delivery date in writing
      ## Rebuild
      1. Keep the vocal and one other recognisable part
      2. Find the new tempo and listen for stretching artefacts
      3. Write new chords under the hook
      4. Make the peak first and subtract towards the intro
      5. Mix it between two records that you would play out
      ## Versions
      - [ ] Extended, with 32 bars of drums at each end
      - [ ] Short edit for streaming
      - [ ] Dub
      - [ ] The original artist’s approval
  - id: 1edc0115-0187-4f44-9b8e-b45835e882bb
    name: Vocal comping and tuning
    description: From a pile of takes to one believable performance.
    durationMinutes: 150
    suggestedRoles: [Editor, Producer, Vocalist]
    plan: |
      ## Protect the originals
      - [ ] Raw takes duplicated and locked
      - [ ] Ask the artist: invisible tuning, or an effect?
      ## Comp sheet
      | Section | Best take | Words to borrow |
      | --- | --- | --- |
      | Verse 1 | | |
      | Chorus | | |
      | Verse 2 | | |
      | Bridge | | |
      ## Then, in this order
      1. Crossfade inside consonants and remove doubled breaths
      2. Nudge timing against the groove
      3. Move note centres and leave slides and vibrato alone
      4. Align the doubles to the lead
      ## Print
      - [ ] Tuned and untuned comps from the same start point
      - [ ] One last listen in solo for clicks
  - id: 431e54e9-54cf-46ab-abaa-3a273f0657b6
    name: Production review
    description: Hear the whole record and decide what is left to do.
    durationMinutes: 120
    suggestedRoles: [Producer, Artist, Manager]
    plan: |
      ## Set the table
      - [ ] Latest bounces at matched loudness
      - [ ] The first demos within reach
      - [ ] Remaining days and budget written down
      ## Listen
      Play everything once with the screen off and no talking. The artist speaks first. Where a song has lost something, play its demo.

      | Song | Finish, rework or drop | Who | By when |
      | --- | --- | --- | --- |
      | | | | |
      | | | | |
      | | | | |
      ## Decide today
      - [ ] The first single
      - [ ] The date after which nothing is added
      - [ ] Who mixes
