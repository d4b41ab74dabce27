paths:
  /messages:
    post:
      operationId: sendMessage
      summary: Send a message, once for each id
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [toId, body]
              properties:
                id: { $ref: '../common.yaml#/schemas/Id' }
                toId: { $ref: '../common.yaml#/schemas/Id' }
                body: { $ref: '../common.yaml#/schemas/Message' }
      responses:
        '201':
          description: The message.
          content:
            application/json:
              schema: { $ref: '#/schemas/DirectMessage' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /messages/counts:
    get:
      operationId: getMessageCounts
      summary: Count unread messages and waiting requests
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                type: object
                required: [unreadCount, requestCount]
                properties:
                  unreadCount: { type: integer }
                  requestCount: { type: integer }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /conversations:
    get:
      operationId: listConversations
      summary: List conversations
      parameters:
        - {
            name: mailbox,
            in: query,
            schema: { type: string, enum: [inbox, requests], default: inbox },
          }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Most recently active first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/ConversationSummary' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /conversations/{userId}:
    get:
      operationId: getConversation
      summary: Get the state of the conversation with a person
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '200':
          description: The conversation, which may have no message yet.
          content:
            application/json:
              schema: { $ref: '#/schemas/Conversation' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /conversations/{userId}/messages:
    get:
      operationId: listConversationMessages
      summary: List the messages exchanged with a person
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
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
                  items: { type: array, items: { $ref: '#/schemas/DirectMessage' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /conversations/{userId}/read:
    post:
      operationId: markConversationRead
      summary: Mark a conversation as read
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /conversations/{userId}/approve:
    post:
      operationId: approveSender
      summary: Deliver the waiting and future messages of a person
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /conversations/{userId}/decline:
    post:
      operationId: declineSender
      summary: Hide a request without telling its sender
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  DirectMessageStatus: { type: string, enum: [delivered, needsApproval] }
  DirectMessage:
    type: object
    required: [id, fromId, toId, body, status, createdAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      fromId: { $ref: '../common.yaml#/schemas/Id' }
      toId: { $ref: '../common.yaml#/schemas/Id' }
      body: { type: string }
      status: { $ref: '#/schemas/DirectMessageStatus' }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
  ConversationSummary:
    type: object
    required: [id, user, unreadCount, updatedAt, lastMessage]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      user: { $ref: '../common.yaml#/schemas/UserSummary' }
      unreadCount: { type: integer }
      updatedAt: { $ref: '../common.yaml#/schemas/Instant' }
      lastMessage:
        type: object
        nullable: true
        required: [fromId, body, status]
        properties:
          fromId: { $ref: '../common.yaml#/schemas/Id' }
          body: { type: string }
          status: { $ref: '#/schemas/DirectMessageStatus' }
  Conversation:
    type: object
    required: [user, mailbox, unreadCount, relationship, hasDirectDelivery, canSend]
    properties:
      user: { $ref: '../common.yaml#/schemas/UserSummary' }
      mailbox: { type: string, enum: [inbox, requests, declined, null], nullable: true }
      unreadCount: { type: integer }
      relationship: { $ref: 'follows.yaml#/schemas/Relationship' }
      hasDirectDelivery: { type: boolean, description: 'Messages from the user need no approval.' }
      canSend: { type: boolean }
