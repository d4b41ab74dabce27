paths:
  /pages:
    get:
      operationId: listPages
      summary: List the pages that the user can read
      parameters:
        - name: includePlans
          in: query
          description: Also list the plans of sessions.
          schema: { type: boolean }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Most recently edited first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/PageSummary' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/{id}:
    get:
      operationId: getPage
      summary: Read a page
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: knownVersion
          in: query
          description: The content is left out while the page is at this version.
          schema: { $ref: '../common.yaml#/schemas/Count' }
      responses:
        '200':
          description: The page.
          content:
            application/json:
              schema: { $ref: '#/schemas/Page' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    put:
      operationId: savePage
      summary: Create or save a page, merging when `baseVersion` is stale
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [title, blocks, baseVersion, mutationId]
              properties:
                title: { $ref: 'pageContent.yaml#/schemas/PageTitle' }
                titleMarks: { $ref: 'pageContent.yaml#/schemas/TextMarks' }
                kind: { $ref: 'pageContent.yaml#/schemas/PageKind' }
                fontLook: { $ref: 'pageContent.yaml#/schemas/FontLook' }
                blocks: { $ref: 'pageContent.yaml#/schemas/PageBlocks' }
                baseVersion: { $ref: '../common.yaml#/schemas/Count' }
                mutationId: { type: string, minLength: 1, maxLength: 100 }
      responses:
        '200':
          description: The new version, with the merged `content` when it is not `submittedVersion`.
          content:
            application/json:
              schema:
                type: object
                required: [version, submittedVersion, hasConflict]
                properties:
                  version: { type: integer }
                  submittedVersion: { type: integer }
                  hasConflict: { type: boolean }
                  content: { $ref: 'pageContent.yaml#/schemas/PageContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    patch:
      operationId: setPageHidden
      summary: Hide a page from sessions, or show it again
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [hidden]
              properties:
                hidden: { type: boolean }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deletePage
      summary: Delete a page with its history
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/{id}/view:
    patch:
      operationId: updatePageView
      summary: Record the user's folds and the version that they saw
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
                lastSeenVersion: { $ref: '../common.yaml#/schemas/Count' }
                foldState: { $ref: '#/schemas/FoldState' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/{id}/readers:
    get:
      operationId: listPageReaders
      summary: List everyone who can read a page
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: By name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '../common.yaml#/schemas/UserSummary' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  FoldState:
    type: object
    description: Whether each block is folded, by block id.
    maxProperties: 10000
    additionalProperties: { type: boolean }
  PageSummary:
    type: object
    description: '`owner` and `editor`, the author of the last version, are null for the user.'
    required: [id, ownerId, title, hidden, version, updatedAt, permission, isUpdated, sharedWith]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      ownerId: { $ref: '../common.yaml#/schemas/Id' }
      owner: { $ref: '../common.yaml#/schemas/UserSummary' }
      title: { $ref: 'pageContent.yaml#/schemas/PageTitle' }
      kind: { $ref: 'pageContent.yaml#/schemas/PageKind' }
      hidden: { type: boolean }
      isSessionPlan: { type: boolean }
      version: { type: integer }
      updatedAt: { $ref: '../common.yaml#/schemas/Instant' }
      updatedBy: { type: string, nullable: true }
      editor: { $ref: '../common.yaml#/schemas/UserSummary' }
      permission: { $ref: '../common.yaml#/schemas/Permission' }
      isUpdated: { type: boolean, description: Someone else edited it since the user saw it. }
      sharedWith: { type: array, items: { $ref: '../common.yaml#/schemas/UserSummary' } }
  Page:
    allOf:
      - { $ref: '#/schemas/PageSummary' }
      - { $ref: 'pageContent.yaml#/schemas/PageContent' }
      - type: object
        required: [foldState]
        properties:
          foldState: { $ref: '#/schemas/FoldState' }
