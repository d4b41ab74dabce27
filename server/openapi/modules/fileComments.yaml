paths:
  /files/{id}/comments:
    get:
      operationId: listFileComments
      summary: List the comments on a file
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
                  items: { type: array, items: { $ref: '#/schemas/FileComment' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /files/{id}/comments/{commentId}:
    put:
      operationId: addFileComment
      summary: Add a comment once, under an id that the client chose
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: commentId
          in: path
          required: true
          schema: { $ref: '../common.yaml#/schemas/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [text]
              properties:
                text: { $ref: '../common.yaml#/schemas/Message' }
                timeMs: { $ref: '../common.yaml#/schemas/Count' }
                versionId: { $ref: '../common.yaml#/schemas/Id' }
                reviewLinkId: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deleteFileComment
      summary: Delete a comment
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: commentId
          in: path
          required: true
          schema: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  FileComment:
    type: object
    required: [id, text, timeMs, author, authorName, createdAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      text: { type: string }
      timeMs: { type: integer, nullable: true }
      versionId: { type: string, nullable: true }
      version: { type: integer, nullable: true }
      reviewLinkId: { type: string, nullable: true }
      authorId: { type: string, nullable: true }
      author: { $ref: '../common.yaml#/schemas/UserSummary' }
      authorName: { type: string }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
