paths:
  /products/{id}/tickets:
    get:
      operationId: listTickets
      summary: List the attendees of an event, or find them by name
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { $ref: '../common.yaml#/parameters/Query' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Ticket' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createComplimentaryOrder
      summary: Give free tickets to a person named by `userId` or by `email`
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                userId: { $ref: '../common.yaml#/schemas/Id' }
                email: { $ref: '../common.yaml#/schemas/Email' }
                quantity: { $ref: 'orders.yaml#/schemas/TicketQuantity' }
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema: { $ref: 'orders.yaml#/schemas/Order' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /products/{id}/tickets/export:
    get:
      operationId: exportAttendees
      summary: Download the attendee list
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: One row for each ticket.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /products/{id}/check-ins:
    post:
      operationId: checkInTicket
      summary: Admit a ticket once
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code: { type: string, maxLength: 8000, description: The content of a QR code. }
      responses:
        '201':
          description: The admitted ticket.
          content:
            application/json:
              schema: { $ref: '#/schemas/Ticket' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /products/{id}/check-ins/{ticketId}:
    delete:
      operationId: undoCheckIn
      summary: Make a ticket usable again
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - {
            name: ticketId,
            in: path,
            required: true,
            schema: { $ref: '../common.yaml#/schemas/Id' },
          }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  Ticket:
    type: object
    required: [id, orderId, attendee, checkedInAt, isRefunded, isComplimentary]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      orderId: { $ref: '../common.yaml#/schemas/Id' }
      attendee: { $ref: '../common.yaml#/schemas/UserSummary' }
      email: { type: string, nullable: true }
      number: { type: integer, description: From 1 to `quantity`. }
      quantity: { type: integer }
      amountMinor: { type: integer, description: The amount of the whole order. }
      currency: { type: string }
      checkedInAt: { type: string, format: date-time, nullable: true }
      isRefunded: { type: boolean }
      isComplimentary: { type: boolean }
