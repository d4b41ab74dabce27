paths:
  /blocked-users:
    get:
      operationId: listBlockedUsers
      summary: List blocked people
      parameters:
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: 'follows.yaml#/schemas/PersonList' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /blocked-users/{userId}:
    put:
      operationId: blockUser
      summary: Block a person
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: unblockUser
      summary: Unblock a person
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /reports:
    post:
      operationId: createReport
      summary: Report a person, a received message, a studio (by its owner id) or a launch page
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [subjectType, subjectId, reason]
              properties:
                subjectType: { type: string, enum: [user, message, studio, product] }
                subjectId: { $ref: '../common.yaml#/schemas/Id' }
                reason: { type: string, enum: [spam, harassment, copyright, illegal, other] }
                note: { type: string, maxLength: 5000 }
      responses:
        '201':
          description: The report.
          content:
            application/json:
              schema:
                type: object
                required: [id]
                properties:
                  id: { $ref: '../common.yaml#/schemas/Id' }
        default: { $ref: '../common.yaml#/responses/Problem' }
