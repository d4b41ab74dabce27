category: Live
templates:
  - id: 5047acd7-d229-4448-bb62-9d6f9e7bb021
    name: Band rehearsal
    description: Fix the weak spots, then play the set without stopping.
    durationMinutes: 180
    suggestedRoles: [Musician, Vocalist, Musical director]
    plan: |
      ## At home
      - [ ] Learn your part from the agreed version
      - [ ] Name the one passage that worries you
      ## Tonight
      1. Set the volume so that the singer need not push
      2. One easy song to settle in
      3. Loop the worrying passages, slowly at first
      4. Harmonies with one instrument
      5. Only the beginnings and endings, in set order
      6. The whole set, recorded

      | Song | Key | Who counts in |
      | --- | --- | --- |
      | | | |
      | | | |
      ## Packing up
      - [ ] One thing each to practise
      - [ ] Next rehearsal booked
  - id: e4f62016-f9b7-46b6-9af4-d0b796d60bee
    name: Production rehearsal
    description: The full show with lights, playback and crew, before the tour.
    durationMinutes: 480
    suggestedRoles: [Musical director, Artist, Engineer, Crew]
    plan: |
      ## Build
      - [ ] Floor taped to the smallest stage of the tour
      - [ ] Radio frequencies coordinated
      - [ ] Timecode reaches lights and video
      ## Run
      1. In-ear mixes, one player at a time
      2. Cue to cue, with guitar and costume changes
      3. Dress run in real time, filmed from the desk
      4. Watch it together
      ## Break it on purpose
      - [ ] Pull the plug on the main playback machine
      - [ ] Swap to the spare vocal mic mid-song
      - [ ] Practise a show stop
      ## Into the van
      - [ ] Desk files on two sticks
      - [ ] Final stage plot and input list sent to the venues
  - id: 109d7694-599a-40cf-a551-f29f8a233741
    name: Soundcheck
    description: Lines, monitors and front of house in an hour.
    durationMinutes: 60
    suggestedRoles: [Engineer, Musician, Crew]
    plan: |
      ## Before the band is on stage
      - [ ] Patched to the current input list
      - [ ] Wedges rung out
      - [ ] House level limit known
      ## Check
      1. Lead vocal first, since it hears everything else
      2. Each input at show strength. Point up or down for your monitor
      3. Half of the loudest song, then adjust
      4. The quietest song, and any guest
      5. End on the opener, so that the desk is set for it
      ## Leave the stage
      - [ ] Scene saved and positions taped
      - [ ] Fresh batteries in every pack
      - [ ] Changeover agreed with the other act
  - id: 6fc1f845-1d1e-42ea-ae59-660b83056291
    name: Show day
    description: The day sheet, from load-in to settlement.
    durationMinutes: 540
    suggestedRoles: [Manager, Artist, Musician, Crew]
    plan: |
      ## Advance
      - [ ] Promoter’s phone number, parking and stairs
      - [ ] Guest list handed in
      - [ ] Merch counted in; a charged phone for scanning tickets
      ## Day sheet
      | What | When |
      | --- | --- |
      | Load-in | |
      | Soundcheck | |
      | Dinner | |
      | Doors | |
      | Support | |
      | On stage | |
      | Curfew | |
      ## After the encore
      - [ ] Someone from the band at the merch table
      - [ ] Fee settled against the ticket count
      - [ ] Set list reported to your collecting society
      - [ ] A last walk through stage and dressing room
  - id: 992f2131-b557-4844-91ad-5cee68db559c
    name: Livestream
    description: A concert for an audience on the other side of a camera.
    durationMinutes: 150
    suggestedRoles: [Artist, Engineer, Cinematographer, Host]
    plan: |
      ## Private test
      - [ ] Wired connection with twice the upload speed that you need
      - [ ] Clap on camera and correct the audio delay
      - [ ] Mix judged on a phone in another room
      - [ ] A moderator with the links ready to pin
      ## On air
      1. Holding card ten minutes early
      2. Open with a song, and say hello after it
      3. Read the chat every third song
      4. Say what is on sale in the middle and at the end
      5. Take a request for the encore
      ## Off air
      - [ ] Confirm that the stream has stopped before talking
      - [ ] Local recording saved, replay trimmed, two clips cut
  - id: 4e910ac9-79ef-46d5-9220-a427b40bd34b
    name: Concert recording
    description: Multitrack a show that happens only once.
    durationMinutes: 360
    suggestedRoles: [Engineer, Assistant, Manager]
    plan: |
      ## Clear it
      - [ ] The venue’s permission and any recording fee
      - [ ] A split of the stage lines, and who supplies phantom power
      - [ ] Notices for the audience at the door
      ## Rig and roll
      1. Aim audience mics from the stage edge, away from the PA
      2. Set gain at soundcheck, then take off another 6 dB
      3. Put main and backup recorders on battery-backed power
      4. Roll ten minutes early and stop after the house lights
      5. Log song starts and mishaps as they happen
      ## Get it home
      - [ ] The desk mix as a reference
      - [ ] Two drives leave with two people
  - id: be3abff7-af96-4e65-8c51-f3f53bd3e103
    name: Listening party
    description: Play the new record to the people who should hear it first.
    durationMinutes: 150
    suggestedRoles: [Artist, Host, Guest]
    plan: |
      ## Invite
      - [ ] Your Inner Circle, and everyone who played on it
      - [ ] Say whether filming is welcome
      - [ ] Masters on a device that gets no calls, tested in the room
      ## The evening
      1. Half an hour for drinks and latecomers
      2. Two minutes on why you made it
      3. Lights down, side one
      4. The story of one song, then side two
      5. Questions, thanks and one song played live
      ## Follow up
      - [ ] Preorder code on display by the exit
      - [ ] Ask each guest which song stayed with them
      - [ ] A thank-you message the next morning
