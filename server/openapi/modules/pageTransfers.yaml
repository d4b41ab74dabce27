paths:
  /pages/import:
    post:
      operationId: importPage
      summary: Import a Markdown, text or Fountain file of at most 1 MB
      parameters:
        - name: fileName
          in: query
          required: true
          allowReserved: true
          schema: { type: string, minLength: 1, maxLength: 1000 }
        - name: pageId
          in: query
          description: One of the `candidates` of a 409 `ambiguous_title`.
          schema: { $ref: '../common.yaml#/schemas/Id' }
      requestBody:
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The created or updated page.
          content:
            application/json:
              schema: { $ref: '#/schemas/PageImport' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/import-from-drive:
    post:
      operationId: importPageFromDrive
      summary: Import a text file that is in the drive
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [fileId]
              properties:
                fileId: { $ref: '../common.yaml#/schemas/Id' }
                pageId: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '200':
          description: The created or updated page.
          content:
            application/json:
              schema: { $ref: '#/schemas/PageImport' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/{id}/save-to-drive:
    post:
      operationId: savePageToDrive
      summary: Save a page as Markdown in the user's Drafts folder
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The file, at a new version after the first time.
          content:
            application/json:
              schema: { $ref: 'files.yaml#/schemas/File' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/{id}/markdown:
    get:
      operationId: exportPageMarkdown
      summary: Export a page as Markdown
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The file.
          content:
            text/markdown:
              schema: { type: string }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/{id}/fountain:
    get:
      operationId: exportPageFountain
      summary: Export a page as a Fountain screenplay
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The file.
          content:
            text/plain:
              schema: { type: string }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  PageImport:
    type: object
    required: [page, previousVersion]
    properties:
      page: { $ref: 'pages.yaml#/schemas/Page' }
      previousVersion: { type: integer, nullable: true, description: Null for a new page. }
