paths:
  /studio-pages/{handle}:
    get:
      operationId: getStudioPage
      summary: Get a live studio page
      parameters:
        - { name: handle, in: path, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The published page, or the starter page until there is one.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/schemas/StudioPage' }
                  - type: object
                    required: [relationship]
                    properties:
                      relationship: { $ref: 'follows.yaml#/schemas/Relationship' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /studios/{ownerId}/media/{versionId}:
    get:
      operationId: getStudioMedia
      summary: Get a picture or soundtrack of the live page or, for its editors, of the draft
      security: [{}, { bearerAuth: [] }, { signedPath: [] }]
      parameters:
        - { $ref: '#/parameters/StudioOwnerId' }
        - {
            name: versionId,
            in: path,
            required: true,
            schema: { $ref: '../common.yaml#/schemas/Id' },
          }
      responses:
        '200':
          description: The bytes.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206':
          description: The requested range.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '304': { description: Not modified. }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /studios/{ownerId}/draft:
    get:
      operationId: getStudioDraft
      summary: Get the draft
      parameters:
        - { $ref: '#/parameters/StudioOwnerId' }
      responses:
        '200':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/schemas/StudioDraft' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    put:
      operationId: saveStudioDraft
      summary: Save the draft, unless it has changed since baseVersion
      parameters:
        - { $ref: '#/parameters/StudioOwnerId' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [blocks, baseVersion]
              properties:
                blocks: { type: array, maxItems: 50, items: { $ref: '#/schemas/StudioBlock' } }
                baseVersion: { $ref: '../common.yaml#/schemas/Count' }
                accent: { $ref: '#/schemas/StudioAccent' }
                font: { $ref: '#/schemas/StudioFont' }
                creditedDesignerIds:
                  {
                    type: array,
                    maxItems: 1000,
                    items: { $ref: '../common.yaml#/schemas/Id' },
                    description: Ignored from a designer.,
                  }
      responses:
        '200':
          description: Saved. A stale save gets 409 `studio_draft_changed`.
          content:
            application/json:
              schema: { $ref: '#/schemas/StudioDraftVersion' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /studios/{ownerId}/publish:
    post:
      operationId: publishStudioDraft
      summary: Publish the draft version that the owner saw
      parameters:
        - { $ref: '#/parameters/StudioOwnerId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/StudioDraftVersion' }
      responses:
        '200':
          description: Published.
          content:
            application/json:
              schema: { $ref: '#/schemas/StudioDraftVersion' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /studios/{ownerId}/discard:
    post:
      operationId: discardStudioDraft
      summary: Replace the draft version that the owner saw with the live page
      parameters:
        - { $ref: '#/parameters/StudioOwnerId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/StudioDraftVersion' }
      responses:
        '200':
          description: The new draft version.
          content:
            application/json:
              schema: { $ref: '#/schemas/StudioDraftVersion' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /designed-studios:
    get:
      operationId: listDesignedStudios
      summary: List the owners whose studios the user designs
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

  /studios/{ownerId}/designers:
    get:
      operationId: listStudioDesigners
      summary: List the designers
      parameters:
        - { $ref: '#/parameters/StudioOwnerId' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: 'follows.yaml#/schemas/PersonList' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: inviteStudioDesigner
      summary: Add a designer by email address
      parameters:
        - { $ref: '#/parameters/StudioOwnerId' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: '../common.yaml#/schemas/Email' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /studios/{ownerId}/designers/{userId}:
    put:
      operationId: addStudioDesigner
      summary: Add a designer
      parameters:
        - { $ref: '#/parameters/StudioOwnerId' }
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: removeStudioDesigner
      summary: Remove a designer, or leave as one
      parameters:
        - { $ref: '#/parameters/StudioOwnerId' }
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

parameters:
  StudioOwnerId:
    { name: ownerId, in: path, required: true, schema: { $ref: '../common.yaml#/schemas/Id' } }

schemas:
  StudioAccent: { type: string, enum: [violet, teal, pink, blue, gold] }
  StudioFont: { type: string, enum: [inter, lora, courierPrime, montserrat, caveat] }
  StudioDraftVersion:
    type: object
    additionalProperties: false
    required: [version]
    properties:
      version: { $ref: '../common.yaml#/schemas/Count' }
  StudioLink:
    type: object
    additionalProperties: false
    required: [url]
    properties:
      label: { type: string, maxLength: 200 }
      url:
        {
          type: string,
          maxLength: 2000,
          description: A web or email address. The scheme is optional.,
        }
  StudioBlock:
    type: object
    description: A banner's file is a picture and a soundtrack's is audio. The server adds `versionId`.
    additionalProperties: false
    required: [id, type]
    properties:
      id: { type: string, minLength: 1, maxLength: 64 }
      type: { type: string, enum: [banner, soundtrack, products, circle, socials] }
      title: { type: string, maxLength: 200 }
      text: { type: string, maxLength: 500 }
      fileId: { $ref: '../common.yaml#/schemas/Id' }
      versionId: { $ref: '../common.yaml#/schemas/Id' }
      hiddenProductIds:
        { type: array, maxItems: 100, items: { $ref: '../common.yaml#/schemas/Id' } }
      links: { type: array, maxItems: 20, items: { $ref: '#/schemas/StudioLink' } }
  StudioMedia:
    type: object
    required: [path, durationMs, peaks]
    properties:
      path: { type: string }
      durationMs: { type: integer, nullable: true }
      peaks: { type: array, nullable: true, items: { type: number } }
      hasProcessingFailed: { $ref: '../common.yaml#/schemas/ProcessingFailure' }
  StudioPage:
    type: object
    required:
      [
        owner,
        bio,
        publicUrl,
        publishedAt,
        blocks,
        accent,
        font,
        mediaByVersionId,
        products,
        creditedDesignerIds,
        creditedDesigners,
        followerCount,
      ]
    properties:
      owner: { $ref: '../common.yaml#/schemas/UserSummary' }
      bio: { type: string }
      publicUrl: { type: string }
      publishedAt: { type: string, format: date-time, nullable: true }
      blocks: { type: array, items: { $ref: '#/schemas/StudioBlock' } }
      accent: { $ref: '#/schemas/StudioAccent' }
      font: { $ref: '#/schemas/StudioFont' }
      mediaByVersionId:
        {
          type: object,
          description: A deleted version has no entry.,
          additionalProperties: { $ref: '#/schemas/StudioMedia' },
        }
      products: { type: array, items: { $ref: 'products.yaml#/schemas/Product' } }
      creditedDesignerIds: { type: array, items: { $ref: '../common.yaml#/schemas/Id' } }
      creditedDesigners: { type: array, items: { $ref: '../common.yaml#/schemas/UserSummary' } }
      followerCount: { type: integer }
  StudioEdits:
    type: object
    required: [editor, changeCount]
    properties:
      editor: { $ref: '../common.yaml#/schemas/UserSummary' }
      changeCount: { type: integer }
  StudioDraft:
    allOf:
      - { $ref: '#/schemas/StudioPage' }
      - type: object
        required: [version, isTakenDown, unpublishedEdits]
        properties:
          version: { type: integer }
          isTakenDown: { type: boolean }
          unpublishedEdits: { type: array, items: { $ref: '#/schemas/StudioEdits' } }
