paths:
  /pages/{id}/comments:
    get:
      operationId: listPageComments
      summary: List the comments on a page, its blocks and its cards
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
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
                  items: { type: array, items: { $ref: '#/schemas/PageComment' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createPageComment
      summary: Comment on a page, a block or a card
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [body]
              properties:
                id: { $ref: '../common.yaml#/schemas/Id' }
                blockId: { $ref: 'pageContent.yaml#/schemas/PageItemId' }
                cardId: { $ref: 'pageContent.yaml#/schemas/PageItemId' }
                body: { $ref: '../common.yaml#/schemas/Message' }
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/schemas/PageComment' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /page-comments/{id}:
    patch:
      operationId: resolvePageComment
      summary: Resolve or reopen a comment
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [isResolved]
              properties:
                isResolved: { type: boolean }
      responses:
        '200':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/schemas/PageComment' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deletePageComment
      summary: Delete a comment, as its author or the page's owner
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  PageComment:
    type: object
    required: [id, pageId, blockId, cardId, author, body, isResolved, createdAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      pageId: { $ref: '../common.yaml#/schemas/Id' }
      blockId: { type: string, nullable: true }
      cardId: { type: string, nullable: true }
      authorId: { $ref: '../common.yaml#/schemas/Id' }
      author: { $ref: '../common.yaml#/schemas/UserSummary' }
      body: { type: string }
      isResolved: { type: boolean }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
