paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List notifications
      parameters:
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Notification' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the given notifications as read, or all of them
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                ids: { type: array, maxItems: 100, items: { $ref: '../common.yaml#/schemas/Id' } }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  Notification:
    type: object
    required: [id, text, linkPath, isRead, createdAt, actor]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      text: { type: string }
      linkPath: { type: string, description: The app path that it opens. }
      isRead: { type: boolean }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
      actor: { $ref: '../common.yaml#/schemas/UserSummary' }
