category: Film
templates:
  - id: 06157983-21ef-40f5-b153-c46745721b90
    name: Table read
    description: Hear the script aloud, from first page to last.
    durationMinutes: 180
    suggestedRoles: [Director, Writer, Actor, Producer]
    plan: |
      ## Two days ahead
      - [ ] The same dated draft sent to everyone
      - [ ] Small parts shared out
      - [ ] A reader for the action lines who is not the writer
      ## At the table
      1. Names and parts, once round
      2. Read without stopping or directing, and time each act
      3. The writer marks laughs, stumbles and fidgeting
      4. Break, then talk
      ## Ask the room
      - Where were you confused?
      - Where were you ahead of the story?
      - Which line would your character never say?
      ## Afterwards
      - [ ] Running time and the three biggest problems written down
      - [ ] A date for the next draft
  - id: b2c9cf42-e613-46f8-8e51-273cbbd54b43
    name: Casting
    description: Auditions in fair, well-kept slots.
    durationMinutes: 300
    suggestedRoles: [Director, Producer, Assistant]
    plan: |
      ## Call-out
      - [ ] Sides, pay and shoot dates sent with each slot
      - [ ] Access needs asked about
      - [ ] A reader, a plain wall and soft light
      ## Each 15-minute slot
      1. Slate name and agent, and get consent to tape
      2. Their reading, uninterrupted
      3. One adjustment, to see how they listen
      4. Confirm availability

      | Actor | Part | Took the note? | Recall |
      | --- | --- | --- | --- |
      | | | | |
      | | | | |
      | | | | |
      ## Within the week
      - [ ] Tapes watched before deciding
      - [ ] Pairs chosen for chemistry reads
      - [ ] Everyone has had an answer
  - id: 674be047-c764-4efb-9213-3e4789c29486
    name: Location recce
    description: Walk a location with the heads of department.
    durationMinutes: 120
    suggestedRoles: [Director, Cinematographer, Producer, Crew]
    plan: |
      ## Arrange
      - [ ] Visit at the hour and on the weekday of the shoot
      - [ ] The keyholder is there
      ## Walk-through
      The director talks through each scene on the spot. Then everyone is silent for a minute, for sound.

      | Department | Look for | Found |
      | --- | --- | --- |
      | Camera | Sun path, room to back up, mirrors | |
      | Lighting | Circuits, fuse box, rigging points | |
      | Sound | Fridges, roads, flight paths | |
      | Art | Logos, what may be moved | |
      | Production | Parking, toilets, holding area | |
      ## Paperwork
      - [ ] Existing damage photographed
      - [ ] Risk assessment with exits and the nearest hospital
      - [ ] Location agreement signed
  - id: b5278092-7207-4d37-807a-b0d9b183cac1
    name: Shot list and storyboard
    description: Decide how each scene is seen, and what can be dropped.
    durationMinutes: 210
    suggestedRoles: [Director, Cinematographer, Designer]
    plan: |
      ## On the table
      - [ ] Script with locked scene numbers
      - [ ] Floor plans, location stills and the aspect ratio
      ## Scene by scene
      1. Whose scene is it, and where does it turn?
      2. Block the actors on the floor plan and draw the line
      3. Choose the one shot that the scene cannot do without
      4. Draw frames only for action, effects and transitions

      | Shot | Size and lens | Movement | Must or nice |
      | --- | --- | --- | --- |
      | 1A | | | |
      | 1B | | | |
      | 1C | | | |
      ## Pass on
      - [ ] List regrouped by lighting direction for the schedule
      - [ ] Special grip and lenses sent for a quote
  - id: e173104d-4ce4-4e42-920a-07d9378f5643
    name: Scene shoot day
    description: A scripted day on set, from crew call to wrap.
    durationMinutes: 600
    suggestedRoles: [Director, Cinematographer, Actor, Crew]
    plan: |
      ## The night before
      - [ ] Call sheet confirmed by cast and crew
      - [ ] Weather checked and a cover set chosen
      - [ ] Props and costumes matched to the continuity stills
      ## On set
      1. Safety briefing; sync timecode
      2. Block with the actors, then show the crew
      3. Light while the cast is in make-up
      4. Rehearse, shoot the wide, then move in
      5. Meal within six hours of call
      6. Turn around, then pick up inserts

      | Scene | Pages | Circled takes |
      | --- | --- | --- |
      | | | |
      | | | |
      ## Wrap
      - [ ] Room tone and wild lines for every set
      - [ ] Cards copied to two drives and verified
      - [ ] Owed shots added to tomorrow
  - id: 624c62ba-bf4e-44b0-8d00-fe9075cfa845
    name: Music video shoot
    description: Performance to playback, plus the story shots.
    durationMinutes: 540
    suggestedRoles: [Director, Artist, Cinematographer, Crew]
    plan: |
      ## Playback
      - [ ] The final master with count-in beeps
      - [ ] A double-speed copy for slow-motion lip sync
      - [ ] A speaker louder than the drummer
      - [ ] Looks ordered from clean to messy
      ## Set-ups
      1. Main performance: the whole song wide, medium and close
      2. Second look, handheld
      3. Story scenes, with exteriors at golden hour
      4. Water, paint or confetti last

      Have the artist really sing. Miming shows in the throat.
      ## Do not leave without
      - [ ] Every line covered in close-up
      - [ ] A vertical take of the chorus
      - [ ] A thumbnail still and the extras’ releases
  - id: ed5da5e3-395b-4fe7-9262-3127bec47bf5
    name: Documentary interview
    description: A sit-down conversation and the pictures to cut it with.
    durationMinutes: 180
    suggestedRoles: [Director, Cinematographer, Guest, Crew]
    plan: |
      ## An hour before they sit down
      - [ ] Background with depth, and light that will not change
      - [ ] Boom and lavalier on separate channels
      - [ ] Eyeline side chosen against the other interviews
      ## Conversation
      1. Explain how the film will be used; have them spell their name
      2. Easy facts first
      3. “Take me back to that day. What did you see?”
      4. The hard question. Then wait
      5. “What should I have asked?”
      ## For the editor
      - [ ] Cutaways of everything that they mentioned
      - [ ] Thirty seconds of room tone
      - [ ] Signed release, and claims to fact-check
  - id: 92d62df4-ceb2-4332-a665-9e845511aa09
    name: Rough cut review
    description: Screen the edit and agree on the way to picture lock.
    durationMinutes: 150
    suggestedRoles: [Editor, Director, Producer]
    plan: |
      ## Screening copy
      - [ ] Dated export with burnt-in timecode
      - [ ] Title cards for missing shots
      - [ ] One viewer who has never read the script
      ## Review
      1. Watch straight through
      2. Let the newcomer retell the story
      3. Discuss structure before scenes, and scenes before frames
      4. Try the film without its weakest scene

      | Timecode | What is not working | To try |
      | --- | --- | --- |
      | | | |
      | | | |
      ## Agreed
      - [ ] Pickups and temp music to replace
      - [ ] A lock date, passed to sound and colour
  - id: 4c853af6-a76e-412b-89e0-5d4baa8aa166
    name: ADR
    description: Replace and add dialogue to locked picture.
    durationMinutes: 180
    suggestedRoles: [Actor, Director, Engineer, Editor]
    plan: |
      ## Cue it
      - [ ] Three beeps ahead of every line
      - [ ] The boom and lavalier models used on set
      - [ ] The actor knows to wear quiet clothes

      | Cue | Timecode | Line | Reason | Pick |
      | --- | --- | --- | --- | --- |
      | 1 | | | | |
      | 2 | | | | |
      ## Loop
      1. Show the whole scene first
      2. Match posture, pitch and projection to the original
      3. If sync is a struggle, switch to listen and repeat
      4. Play the pick in the scene before moving on
      5. Breaths and efforts next, screams last
      ## Turn over
      - [ ] Picks and one alternate each, placed at timecode
  - id: b62036c0-68d3-4bac-a551-0cd6ff218c93
    name: Foley
    description: Perform cloth, footsteps and props to picture.
    durationMinutes: 360
    suggestedRoles: [Artist, Engineer, Editor]
    plan: |
      ## Spot the reel
      | Character | Shoes | Surfaces | Costume |
      | --- | --- | --- | --- |
      | | | | |
      | | | | |

      - [ ] Agree with the effects editor who covers doors and impacts
      - [ ] Props gathered by how they sound
      ## Passes
      1. Cloth for the whole reel, which also teaches you the scenes
      2. Feet, one surface at a time, leads before background
      3. Hands and props
      4. Anything wet or breakable
      ## Deliver
      - [ ] Sync tightened against the production track
      - [ ] Action under dialogue covered too, for dubbed versions
      - [ ] Separate cloth, feet and props tracks
  - id: 93214f2c-73a6-4f3f-8401-001c7620c02c
    name: Colour grade
    description: Balance, match and give the locked cut its look.
    durationMinutes: 420
    suggestedRoles: [Editor, Cinematographer, Director]
    plan: |
      ## Conform
      - [ ] Camera originals relinked and checked against the offline
      - [ ] Colour management set for each camera
      - [ ] Monitor calibrated to the delivery standard
      ## Grade
      1. Set the look on one key shot per scene
      2. Balance exposure and white point through the whole film
      3. Match shots, with skin as the guide
      4. Windows and keys only where the eye goes astray
      5. Step into daylight, then watch it through with sound
      ## Render
      - [ ] Master and a textless copy
      - [ ] Web version checked for banding
      - [ ] Stills and LUTs archived with the project
