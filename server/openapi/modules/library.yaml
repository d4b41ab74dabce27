paths:
  /library:
    get:
      operationId: listLibraryItems
      summary: List what the signed-in user has bought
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
                  items: { type: array, items: { $ref: '#/schemas/LibraryItem' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /library/{id}:
    get:
      operationId: getLibraryItem
      summary: Get a purchase by the id of its product
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The purchase with its unlocked files.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/schemas/LibraryItem' }
                  - type: object
                    required: [files]
                    properties:
                      files: { type: array, items: { $ref: '#/schemas/PurchasedFile' } }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /purchased-files/{id}:
    get:
      operationId: getPurchasedFile
      summary: Play or download a file of a released preorder
      security: [{ bearerAuth: [] }, { signedPath: [] }]
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { name: variant, in: query, schema: { type: string, enum: [original, stream, preview] } }
      responses:
        '200':
          description: The bytes.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '304':
          description: The bytes match `If-None-Match`.
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  LibraryItem:
    type: object
    required:
      [
        productId,
        acquiredAt,
        seller,
        type,
        isEvent,
        isPublic,
        title,
        slug,
        date,
        timeZone,
        venue,
        coverPath,
        hasDatePassed,
        tickets,
      ]
    properties:
      hasDatePassed: { type: boolean }
      productId: { $ref: '../common.yaml#/schemas/Id' }
      acquiredAt: { $ref: '../common.yaml#/schemas/Instant' }
      seller: { $ref: '../common.yaml#/schemas/UserSummary' }
      type: { $ref: 'products.yaml#/schemas/ProductType' }
      isEvent: { type: boolean }
      isPublic: { type: boolean, description: False once the seller has deleted the page. }
      title: { type: string }
      slug: { type: string }
      date: { $ref: '../common.yaml#/schemas/Instant' }
      timeZone: { type: string }
      venue: { type: string }
      coverPath: { type: string, nullable: true }
      tickets:
        type: array
        items:
          type: object
          required: [id, checkedInAt]
          properties:
            id: { type: string, description: The content of the QR code. }
            checkedInAt: { type: string, format: date-time, nullable: true }
  PurchasedFile:
    type: object
    required:
      [
        id,
        name,
        sizeBytes,
        mediaType,
        durationMs,
        peaks,
        aspectRatio,
        downloadPath,
        streamPath,
        previewPath,
      ]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      name: { type: string }
      sizeBytes: { type: integer }
      mediaType: { type: string, enum: [audio, video, image, other] }
      durationMs: { type: integer, nullable: true }
      peaks: { type: array, nullable: true, items: { type: number } }
      aspectRatio: { type: number, nullable: true }
      downloadPath: { type: string }
      streamPath: { type: string }
      previewPath: { type: string, nullable: true }
