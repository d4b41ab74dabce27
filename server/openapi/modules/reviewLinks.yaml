paths:
  /files/{id}/review-links:
    get:
      operationId: listReviewLinks
      summary: List the review links of a file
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
                  items: { type: array, items: { $ref: '#/schemas/ReviewLink' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createReviewLink
      summary: Create a link that opens the file with no account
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
                expiresInDays: { type: integer, nullable: true, minimum: 1, maximum: 365 }
                allowsDownload: { type: boolean }
      responses:
        '201':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/schemas/ReviewLink' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /files/{id}/review-links/{linkId}:
    delete:
      operationId: revokeReviewLink
      summary: Revoke a review link and keep its comments
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: linkId
          in: path
          required: true
          schema: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  ReviewLink:
    type: object
    required: [id, url, allowsDownload, expiresAt, createdAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      url: { type: string }
      allowsDownload: { type: boolean }
      expiresAt: { type: string, format: date-time, nullable: true }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
