paths:
  /pages/{id}/version-groups:
    get:
      operationId: listPageVersionGroups
      summary: List a page's history, grouped by author and time
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: The last version of each group, with its `firstVersion`, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/PageVersionSummary' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/{id}/versions:
    get:
      operationId: listPageVersions
      summary: List every version of a page
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: minVersion
          in: query
          schema: { $ref: '#/schemas/PageVersionNumber' }
        - name: maxVersion
          in: query
          schema: { $ref: '#/schemas/PageVersionNumber' }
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
                  items: { type: array, items: { $ref: '#/schemas/PageVersionSummary' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/{id}/versions/{version}:
    get:
      operationId: getPageVersion
      summary: Read one version
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: version
          in: path
          required: true
          schema: { $ref: '#/schemas/PageVersionNumber' }
        - name: compareTo
          in: query
          description: Adds the `changes` since this version. 0 is the empty page.
          schema: { $ref: '../common.yaml#/schemas/Count' }
      responses:
        '200':
          description: The version.
          content:
            application/json:
              schema: { $ref: '#/schemas/PageVersion' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/{id}/restore:
    post:
      operationId: restorePageVersion
      summary: Restore a version, or with `baseVersion` undo the changes up to that one
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [version]
              properties:
                version: { $ref: '#/schemas/PageVersionNumber' }
                baseVersion: { $ref: '#/schemas/PageVersionNumber' }
      responses:
        '200':
          description: The page, at a new version.
          content:
            application/json:
              schema: { $ref: 'pages.yaml#/schemas/Page' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  PageVersionNumber: { type: integer, minimum: 1, maximum: 2147483647 }
  PageVersionSummary:
    type: object
    required: [version, origin, author, createdAt]
    properties:
      version: { type: integer }
      firstVersion: { type: integer }
      origin: { type: string, enum: [edit, import, restore, assistant] }
      isMerge: { type: boolean }
      author: { $ref: '../common.yaml#/schemas/UserSummary' }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
  PageChangeStatus: { type: string, enum: [unchanged, added, removed, changed] }
  PageBlockChange:
    type: object
    required: [id, type, depth, status, parts]
    properties:
      id: { type: string }
      type: { type: string, description: A block type or `title`. }
      checked: { type: boolean }
      depth: { type: integer }
      status: { $ref: '#/schemas/PageChangeStatus' }
      parts:
        type: array
        items:
          type: object
          required: [text, status]
          properties:
            text: { type: string }
            status: { $ref: '#/schemas/PageChangeStatus' }
  PageVersion:
    allOf:
      - { $ref: '#/schemas/PageVersionSummary' }
      - { $ref: 'pageContent.yaml#/schemas/PageContent' }
      - type: object
        required: [markdown]
        properties:
          markdown: { type: string }
          changes: { type: array, items: { $ref: '#/schemas/PageBlockChange' } }
