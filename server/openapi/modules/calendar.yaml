paths:
  /calendar:
    get:
      operationId: listCalendarItems
      summary: List sessions, launches and due cards between two inclusive dates
      parameters:
        - name: startDate
          in: query
          required: true
          schema: { $ref: '../common.yaml#/schemas/Date' }
        - name: endDate
          in: query
          required: true
          schema: { $ref: '../common.yaml#/schemas/Date' }
        - { $ref: '../common.yaml#/parameters/TimeZone' }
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
                  items: { type: array, items: { $ref: '#/schemas/CalendarItem' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /calendar/feed:
    get:
      operationId: getCalendarFeed
      summary: Read whether the ICS feed is on
      responses:
        '200':
          description: With a null `createdAt`, there is no feed.
          content:
            application/json:
              schema:
                type: object
                required: [createdAt]
                properties:
                  createdAt: { type: string, format: date-time, nullable: true }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createCalendarFeed
      summary: Create a private ICS feed, revoking any earlier one
      responses:
        '201':
          description: The URL, which is returned only here.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url: { type: string }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: revokeCalendarFeed
      summary: Revoke the ICS feed
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  CalendarItem:
    type: object
    required: [id, type, sourceId, title, location, startAt, endAt, dueDate, linkPath]
    properties:
      id: { type: string }
      type: { type: string, enum: [session, launch, dueCard] }
      sourceId: { $ref: '../common.yaml#/schemas/Id' }
      title: { type: string }
      location:
        type: string
        nullable: true
        description: A session's room, a launch's venue or the title of a card's page.
      startAt: { type: string, format: date-time, nullable: true }
      endAt: { type: string, format: date-time, nullable: true }
      dueDate: { type: string, format: date, nullable: true }
      linkPath: { type: string, description: The app path of the source. }
