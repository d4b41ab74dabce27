category: Studio business
templates:
  - id: a1b105ea-98f6-4f59-846f-0fac34dd48a4
    name: Client consultation
    description: Show the studio, size up the project and quote for it.
    durationMinutes: 45
    suggestedRoles: [Client, Manager, Engineer]
    plan: |
      ## Before they ring the bell
      - [ ] Listen to their demos
      - [ ] Cue something similar that was made here
      ## Find out
      | Question | Answer |
      | --- | --- |
      | How many songs and players? | |
      | Together, or one at a time? | |
      | Who mixes and masters? | |
      | When must it be out? | |
      | What can they spend? | |

      Walk the rooms, then explain the deposit, cancellations, revisions and how long you keep files.
      ## By tomorrow
      - [ ] Written quote that says what is not included
      - [ ] Dates held for a week
  - id: 29e18db6-5d65-4974-ad16-f8ee18bc7cfd
    name: Dry hire
    description: Hand a room to a visiting engineer and get it back intact.
    durationMinutes: 480
    suggestedRoles: [Client, Engineer, Assistant]
    plan: |
      ## Booking
      - [ ] Terms signed and deposit received
      - [ ] Mic requests and head count known
      ## Handover
      1. Fire exits, alarm and quiet hours
      2. Power-up order, with monitors last
      3. Patchbay, talkback and headphone system
      4. Count the mics together and point out the ribbons
      5. Stay until they hear signal, and leave a phone number
      ## Check-out
      - [ ] Mics counted and faults noted
      - [ ] Their files copied and their accounts signed out
      - [ ] Desk zeroed and keys returned
      - [ ] Overtime added to the invoice
  - id: 1d96a72e-2256-4152-b7d6-87d65fb9fb4f
    name: Studio maintenance
    description: Block the room and clear the fault list.
    durationMinutes: 240
    suggestedRoles: [Engineer, Assistant]
    plan: |
      ## Have ready
      - [ ] The fault list, and the box of suspect cables
      - [ ] Solder, contact cleaner, fuses and ear pads
      - [ ] A bootable copy of the studio computer
      ## Signal path
      - [ ] Send a tone through every input and tie line
      - [ ] Work noisy pots and switches
      - [ ] Match left and right monitors with pink noise
      ## Computer and building
      - [ ] Update, then open a recent project and record into it
      - [ ] Restore one project from the backup
      - [ ] Clean air filters and test smoke alarms
      ## Sent for repair
      | Unit | Fault | Back on |
      | --- | --- | --- |
      | | | |
  - id: fc79586c-6e12-4e4b-b996-de9b5f9bbbea
    name: One-to-one lesson
    description: An hour of teaching with a clear thing to practise.
    durationMinutes: 60
    suggestedRoles: [Student, Musician]
    plan: |
      ## Teacher’s prep
      - [ ] Reread last week’s notes
      - [ ] Choose one skill, and a song they like that uses it
      ## The hour
      1. 10 min: warm up, and ask how practice went
      2. 10 min: hear the homework without interrupting
      3. 20 min: show it, do it together, then they do it alone
      4. 15 min: use it in the song
      5. 5 min: they explain it back to you
      ## This week
      | Exercise | Tempo | Minutes a day |
      | --- | --- | --- |
      | | | |

      - [ ] A slow demonstration recorded into this session
  - id: 7694c48b-cac6-4b89-ac70-59d598b5f0c8
    name: Release planning
    description: Work back from release day and give every job an owner.
    durationMinutes: 120
    suggestedRoles: [Artist, Manager, Designer]
    plan: |
      ## Bring
      - [ ] Figures from the last release
      - [ ] The budget, and manufacturing lead times
      ## Agree
      Pick one goal that you can count. Then pick the date.

      | Weeks before | Job | Owner |
      | --- | --- | --- |
      | 10 | Masters, artwork and photos final | |
      | 8 | Delivered to the distributor | |
      | 6 | Preorder and first single | |
      | 4 | Press, radio and playlist pitches | |
      | 1 | Early access for the Circle | |
      | 0 | Release show | |
      ## Straight after the meeting
      - [ ] Each job is a card with a due date
      - [ ] Something is held back for the month after release
  - id: ed633b5c-9098-4d8b-9513-3234bbb5717c
    name: Splits and credits
    description: Put in writing who owns what, before it earns anything.
    durationMinutes: 60
    suggestedRoles: [Writer, Producer, Artist, Manager]
    plan: |
      ## Everyone brings
      - [ ] Legal name, society, IPI number and publisher
      - [ ] Any earlier promise or agreement about this song
      ## Talk through
      1. The song: who wrote words and music
      2. The recording: who paid, and who has points
      3. Samples, loops and borrowed melodies
      4. Who may say yes to a sync

      | Name | Song % | Recording % | Credit |
      | --- | --- | --- | --- |
      | | | | |
      | | | | |
      | Total | 100 | 100 | |
      ## Make it real
      - [ ] Signed and dated, with a copy for each person
      - [ ] Work and performers registered with their societies
