paths:
  /time:
    get:
      operationId: getServerTime
      summary: Read the clock that session countdowns follow
      responses:
        '200':
          description: The current instant.
          content:
            application/json:
              schema:
                type: object
                required: [serverTime]
                properties:
                  serverTime: { $ref: '../common.yaml#/schemas/Instant' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /sessions:
    get:
      operationId: listSessions
      summary: List the sessions that the user takes part in
      parameters:
        - { name: scope, in: query, schema: { type: string, enum: [upcoming, past] } }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Latest first. With `scope=upcoming`, earliest first and then drafts.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Session' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createSession
      summary: Create a session from a template
      description: >-
        A time makes it booked; `endAt` defaults to the template's length. An overlap in the room is
        409 `room_unavailable`, with the other `booking`. A repeated `id` returns the existing
        session. `sourceSessionId` copies the plan and attached pages of another session.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [templateId, name]
              properties:
                id: { $ref: '../common.yaml#/schemas/Id' }
                templateId: { $ref: '../common.yaml#/schemas/Id' }
                name: { $ref: '../common.yaml#/schemas/Name' }
                room: { $ref: '#/schemas/SessionRoomName' }
                startAt: { $ref: '#/schemas/SessionInstant' }
                endAt: { $ref: '#/schemas/SessionInstant' }
                timeZone: { $ref: '../common.yaml#/schemas/TimeZone' }
                members:
                  type: array
                  maxItems: 100
                  items: { $ref: 'sessionMembers.yaml#/schemas/SessionInvitee' }
                sourceSessionId: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '201':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/schemas/Session' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /sessions/{id}:
    get:
      operationId: getSession
      summary: Read a session
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/schemas/Session' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    patch:
      operationId: updateSession
      summary: Rename or reschedule a session
      description: >-
        Null times make it a draft. A time books a draft or a cancelled session.
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                name: { $ref: '../common.yaml#/schemas/Name' }
                room: { $ref: '#/schemas/SessionRoomName' }
                startAt: { $ref: '#/schemas/SessionInstant' }
                endAt: { $ref: '#/schemas/SessionInstant' }
                timeZone: { $ref: '../common.yaml#/schemas/TimeZone' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/schemas/Session' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deleteSession
      summary: Delete a draft, done or cancelled session with its plan
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /sessions/{id}/start:
    post:
      operationId: startSession
      summary: Start the clock
      description: >-
        Outside the booked time, the booking moves to now and keeps its length.
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/schemas/Session' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /sessions/{id}/extend:
    post:
      operationId: extendSession
      summary: Extend a live session
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [minutes]
              properties:
                minutes: { type: integer, minimum: 1, maximum: 1440 }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/schemas/Session' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /sessions/{id}/end:
    post:
      operationId: endSession
      summary: End a live session
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/schemas/Session' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /sessions/{id}/cancel:
    post:
      operationId: cancelSession
      summary: Cancel a draft or booked session
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/schemas/Session' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /sessions/{id}/pages:
    get:
      operationId: listSessionPages
      summary: List the attached pages that the user can read
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: By title.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/SessionPage' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /sessions/{id}/pages/{pageId}:
    put:
      operationId: attachSessionPage
      summary: Attach one of the user's own pages
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: pageId
          in: path
          required: true
          schema: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: detachSessionPage
      summary: Detach a page
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: pageId
          in: path
          required: true
          schema: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  SessionStatus: { type: string, enum: [draft, booked, live, done, cancelled] }
  SessionInstant: { type: string, format: date-time, nullable: true }
  SessionRoomName:
    type: string
    nullable: true
    maxLength: 200
    description: Case and extra spaces are ignored. A new name adds a room; a blank one means none.
  Session:
    type: object
    required:
      [id, ownerId, owner, templateId, template, name, status, planPageId, members, permission]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      ownerId: { $ref: '../common.yaml#/schemas/Id' }
      owner: { $ref: '../common.yaml#/schemas/UserSummary' }
      templateId: { $ref: '../common.yaml#/schemas/Id' }
      template: { $ref: 'sessionTemplates.yaml#/schemas/SessionTemplateSummary' }
      name: { type: string }
      status: { $ref: '#/schemas/SessionStatus' }
      planPageId: { $ref: '../common.yaml#/schemas/Id' }
      roomId: { type: string, nullable: true }
      room: { type: string, nullable: true }
      startAt: { $ref: '#/schemas/SessionInstant' }
      endAt: { $ref: '#/schemas/SessionInstant' }
      timeZone: { type: string }
      startedAt: { $ref: '#/schemas/SessionInstant' }
      endedAt: { $ref: '#/schemas/SessionInstant' }
      members: { type: array, items: { $ref: 'sessionMembers.yaml#/schemas/SessionMember' } }
      permission: { $ref: '../common.yaml#/schemas/Permission' }
      canSeeFiles: { type: boolean }
      memberStatus:
        type: string
        nullable: true
        description: The user's own answer. Null for the owner and for access through a share.
  SessionPage:
    type: object
    required: [id, title, kind, hidden, owner]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      title: { type: string }
      kind: { $ref: 'pageContent.yaml#/schemas/PageKind' }
      hidden: { type: boolean }
      owner: { $ref: '../common.yaml#/schemas/UserSummary' }
