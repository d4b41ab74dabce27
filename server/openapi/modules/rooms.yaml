paths:
  /rooms:
    get:
      operationId: listRooms
      summary: List the user's rooms, archived ones included
      parameters:
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: By name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Room' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createRoom
      summary: Add a room, or restore the archived one with this name
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                name: { $ref: '../common.yaml#/schemas/Name' }
      responses:
        '201':
          description: The room.
          content:
            application/json:
              schema: { $ref: '#/schemas/Room' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /rooms/{id}:
    patch:
      operationId: updateRoom
      summary: Rename, archive or restore a room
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
                isArchived: { type: boolean }
      responses:
        '200':
          description: The room.
          content:
            application/json:
              schema: { $ref: '#/schemas/Room' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /room-bookings:
    get:
      operationId: listRoomBookings
      summary: List the sessions that block the user's rooms in a time range
      parameters:
        - name: startAt
          in: query
          required: true
          allowReserved: true
          schema: { $ref: '../common.yaml#/schemas/Instant' }
        - name: endAt
          in: query
          required: true
          allowReserved: true
          schema: { $ref: '../common.yaml#/schemas/Instant' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Earliest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/RoomBooking' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  Room:
    type: object
    required: [id, name, isArchived]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      name: { type: string }
      isArchived: { type: boolean }
  RoomBooking:
    type: object
    required: [id, name, roomId, status, startAt, endAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      name: { type: string }
      roomId: { $ref: '../common.yaml#/schemas/Id' }
      status: { $ref: 'sessions.yaml#/schemas/SessionStatus' }
      startAt: { $ref: '../common.yaml#/schemas/Instant' }
      endAt: { $ref: '../common.yaml#/schemas/Instant' }
