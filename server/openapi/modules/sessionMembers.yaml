paths:
  /sessions/{id}/members:
    post:
      operationId: inviteSessionMember
      summary: Invite a person named by `userId` or by `email`
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/SessionInvitee' }
      responses:
        '201':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/schemas/SessionMember' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /sessions/{id}/members/{userId}:
    patch:
      operationId: updateSessionMember
      summary: Change a member's role or access
      description: >-
        A role presets each flag that the request omits.
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { $ref: '../common.yaml#/parameters/UserId' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                role: { $ref: '../common.yaml#/schemas/Name' }
                canSeeFiles: { type: boolean }
                canEditPlan: { type: boolean }
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/schemas/SessionMember' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: removeSessionMember
      summary: Remove a member
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /sessions/{id}/response:
    put:
      operationId: respondToSession
      summary: Accept, decline or leave a session
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [status]
              properties:
                status: { type: string, enum: [accepted, declined] }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  SessionInvitee:
    type: object
    additionalProperties: false
    properties:
      userId: { $ref: '../common.yaml#/schemas/Id' }
      email: { $ref: '../common.yaml#/schemas/Email' }
      role: { $ref: '../common.yaml#/schemas/Name' }
      canSeeFiles: { type: boolean }
      canEditPlan: { type: boolean }
  SessionMember:
    type: object
    required: [userId, user, role, canSeeFiles, canEditPlan, status]
    properties:
      userId: { $ref: '../common.yaml#/schemas/Id' }
      user: { $ref: '../common.yaml#/schemas/UserSummary' }
      role: { $ref: '../common.yaml#/schemas/Name' }
      canSeeFiles: { type: boolean }
      canEditPlan: { type: boolean }
      status: { type: string, enum: [invited, accepted, declined] }
