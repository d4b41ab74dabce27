paths:
  /search:
    get:
      operationId: searchItems
      summary: Search what the user can read
      description: >-
        Without `type`, it returns the first five items of each type and ignores the other options.
      parameters:
        - { $ref: '../common.yaml#/parameters/Query' }
        - { name: type, in: query, schema: { $ref: '#/schemas/ItemType' } }
        - { name: isOwnLaunchesOnly, in: query, schema: { type: boolean } }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: The items that contain every word of the query.
          content:
            application/json:
              schema: { $ref: '#/schemas/ItemSummaryList' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  ItemType: { type: string, enum: [project, page, file, session, product, user] }
  ItemSummary:
    type: object
    required: [type, id, title, linkPath, details]
    properties:
      type: { $ref: '#/schemas/ItemType' }
      id: { $ref: '../common.yaml#/schemas/Id' }
      title: { type: string }
      linkPath: { type: string, description: The deep link of the item's screen. }
      details:
        type: object
        properties:
          kind:
            { type: string, description: 'The kind of a page or file, or the type of a product.' }
          status: { type: string }
          date:
            {
              type: string,
              nullable: true,
              description: 'The last change, the start or the launch date.',
            }
          excerpt: { type: string, nullable: true, description: The matching line of a page. }
          isSessionPlan: { type: boolean }
          sizeBytes: { type: integer }
          mediaType: { type: string }
          priceMinor: { type: integer }
          currency: { type: string }
          user: { $ref: '../common.yaml#/schemas/UserSummary' }
  ItemSummaryList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/ItemSummary' } }
      nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
      truncatedTypes:
        type: array
        description: For a search without `type`, the types that have more results.
        items: { $ref: '#/schemas/ItemType' }
