paths:
  /home:
    get:
      operationId: getHome
      summary: Get everything on the Home screen
      parameters:
        - { $ref: '../common.yaml#/parameters/TimeZone' }
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/schemas/Home' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  Home:
    type: object
    required: [account, wallet, nextSession, nextStep, weekSessionCount, takeCount]
    properties:
      account: { $ref: 'users.yaml#/schemas/Account' }
      wallet:
        type: object
        required: [balanceMinor, currency, todaySalesMinor]
        properties:
          balanceMinor: { type: integer }
          currency: { type: string }
          liveLaunchCount: { type: integer }
          todaySalesMinor: { type: integer }
      nextSession:
        type: object
        nullable: true
        description: The Session that is live or comes next.
        additionalProperties: true
      weekSessionCount: { type: integer }
      nextStep: { $ref: 'projects.yaml#/schemas/NextStep' }
      followerCount: { type: integer }
      takeCount: { type: integer }
      unreadNotificationCount: { type: integer }
