paths:
  /font-looks:
    get:
      operationId: listFontLooks
      summary: List the user's saved font looks
      parameters:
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
                  items: { type: array, items: { $ref: '#/schemas/SavedFontLook' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: saveFontLook
      summary: Save a look, replacing one of the same name
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name, fontLook]
              properties:
                name: { $ref: '../common.yaml#/schemas/Name' }
                fontLook: { $ref: 'pageContent.yaml#/schemas/FontLook' }
      responses:
        '201':
          description: The saved look.
          content:
            application/json:
              schema: { $ref: '#/schemas/SavedFontLook' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /font-looks/{id}:
    delete:
      operationId: deleteFontLook
      summary: Delete a saved look
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  SavedFontLook:
    type: object
    required: [id, name, fontLook]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      name: { type: string }
      fontLook: { $ref: 'pageContent.yaml#/schemas/FontLook' }
