category: Writing
templates:
  - id: a16222f1-66c6-4920-bdc4-60a1e8bb54b2
    name: Co-write
    description: Two or three writers, one finished song and agreed splits.
    durationMinutes: 240
    suggestedRoles: [Writer, Artist, Producer]
    plan: |
      ## Bring along
      - [ ] Three titles or opening lines each
      - [ ] One song you wish you had written
      - [ ] Who the song is for, and their vocal range
      ## In the room
      1. Talk for half an hour. The song is usually in there
      2. Choose a title and say in one sentence what it means
      3. Chorus first, then the verse that earns it
      4. Walk, eat, then write verse two and the bridge
      5. Sing it top to bottom and fix what makes you wince
      ## Before anyone leaves
      - [ ] Work tape recorded, with key and tempo spoken at the top
      - [ ] Lyric typed up and splits agreed below

      | Writer | Share | Society and IPI |
      | --- | --- | --- |
      | | | |
      | | | |
  - id: 479a55ea-05ad-443d-8f2b-5c90e30fdb03
    name: Topline
    description: Melody and lyric over a track that already exists.
    durationMinutes: 180
    suggestedRoles: [Writer, Vocalist, Producer]
    plan: |
      ## The track
      - [ ] Instrumental loaded, with key, tempo and section markers
      - [ ] Ask whether anyone else is writing to it
      - [ ] Mic live before the first listen
      ## Passes
      1. Three passes of wordless melody, without stopping
      2. Mark every moment that someone hums back
      3. Cut those into one melody map
      4. Fit words to the vowels you already sang
      5. Check that the chorus sits higher or longer than the verse
      ## Send back
      - [ ] Demo bounce with lead and hook doubles
      - [ ] Dry a cappella from bar one
      - [ ] A note that the topline returns to you if it goes unused
  - id: dbd67c85-1c02-439c-9f32-b7a164bde939
    name: Lyric rewrite
    description: Take a nearly finished lyric apart, line by line.
    durationMinutes: 90
    suggestedRoles: [Writer, Artist]
    plan: |
      ## First
      - [ ] Attach the current lyric and read it aloud without the tune
      - [ ] Underline the two lines that must stay
      ## Ask of every section
      - Who is speaking, to whom, and why now?
      - Does verse two tell us something that verse one did not?
      - Can an object or an action replace this feeling word?
      - Do the stressed syllables land on the strong beats?
      - Is this line only here for the rhyme?

      | Old line | Problem | New line |
      | --- | --- | --- |
      | | | |
      | | | |
      ## Finished when
      - [ ] Every new line has been sung at tempo
      - [ ] The co-writers have the final sheet
  - id: 0dd482fd-a218-4c52-97c1-921ded1fc3a3
    name: Writing camp day
    description: Several rooms write to briefs, then play back together.
    durationMinutes: 540
    suggestedRoles: [Writer, Producer, Vocalist, Manager]
    plan: |
      ## Organiser
      - [ ] Briefs and references sent the night before
      - [ ] Every team has a producer, a lyricist and a voice
      - [ ] Split rule announced before anyone writes

      | Team | Room | Brief |
      | --- | --- | --- |
      | One | | |
      | Two | | |
      | Three | | |
      ## The day
      1. Breakfast and briefing, 30 min
      2. Write until a chorus exists, 3 h
      3. Lunch together, no laptops
      4. Finish and cut the demo vocal, 4 h
      5. Playback for the whole camp
      ## Collect from each team
      - [ ] Bounce, instrumental and lyric
      - [ ] Signed split sheet with publishers
  - id: 103ebe6c-e474-4ae4-b66a-55796c6eda2c
    name: Sync brief
    description: Write to an advert, trailer or series brief on a deadline.
    durationMinutes: 300
    suggestedRoles: [Composer, Writer, Vocalist]
    plan: |
      ## Read the brief twice
      | Question | Answer |
      | --- | --- |
      | Deadline and time zone | |
      | Media, term and territory | |
      | What they love in the reference | |
      | Words and themes to avoid | |
      ## Write
      1. Match the energy of the reference, never its melody
      2. State the hook within five seconds
      3. Build in three steps, with a clean edit point before each
      4. Keep names and places out of the lyric
      5. Finish on a button ending
      ## Pitch
      - [ ] Full, instrumental, 30 and 15 second versions
      - [ ] No uncleared samples; every owner reachable today
      - [ ] Contact details in the file tags
  - id: f03792f1-e4e9-4664-a6d3-272ac8d8e4e2
    name: Arrangement and charts
    description: Turn a song into parts that players can read at sight.
    durationMinutes: 240
    suggestedRoles: [Arranger, Artist, Musical director]
    plan: |
      ## Settle first
      - [ ] Key tried with the singer, on the highest note
      - [ ] Line-up, and who reads notation or only chords
      ## Map the song
      | Section | Bars | Who enters or drops out |
      | --- | --- | --- |
      | Intro | | |
      | Verse | | |
      | Chorus | | |
      | Ending | | |

      Write the bass line and the top line first. Put fills in the gaps of the vocal, and leave wind players room to breathe.
      ## Proofread the parts
      - [ ] Transpositions and ranges
      - [ ] Bar numbers and rehearsal letters match the score
      - [ ] Page turns fall on rests
      - [ ] One PDF per player, plus a mock-up to practise to
  - id: 10397208-58e1-4549-a150-eeba21270739
    name: Writers’ room
    description: Break the story of an episode and hand out the pages.
    durationMinutes: 360
    suggestedRoles: [Writer, Director, Assistant]
    plan: |
      ## Everyone has read
      - [ ] The series outline and the previous episode
      - [ ] Yesterday’s room notes
      ## Break it
      1. Where did we leave each character?
      2. Open pitching, with no objections for 45 minutes
      3. Pick the A and B stories and find their last scenes
      4. Work back to the act breaks
      5. One person tells the whole episode aloud

      | Story | Who wants what | What it costs them |
      | --- | --- | --- |
      | A | | |
      | B | | |
      | Runner | | |
      ## Out of the room
      - [ ] Beat sheet typed up tonight
      - [ ] Outline assigned, with a date
      - [ ] New facts added to the series bible
  - id: 3b5968af-dbb9-4670-9a52-14420343dc12
    name: Solo writing sprint
    description: One hour, a timer and no editing until the end.
    durationMinutes: 60
    suggestedRoles: [Writer]
    plan: |
      ## Clear the desk
      - [ ] Notifications off, instrument in tune
      - [ ] Pick one object that you can see from your chair
      ## On the clock
      1. 10 min: write about it with all five senses
      2. 5 min: circle the phrases that surprise you
      3. 25 min: build a verse and a refrain from the best one
      4. 10 min: try it at a very different tempo
      5. 10 min: record it as it stands
      ## Keep
      - [ ] One named take, however rough
      - [ ] A line that tells tomorrow’s you where to start
