paths:
  /session-templates:
    get:
      operationId: listSessionTemplates
      summary: List every session template
      parameters:
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: By category. Without `limit`, all templates are in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/SessionTemplate' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /session-roles:
    get:
      operationId: listSessionRoles
      summary: List the roles with their presets
      responses:
        '200':
          description: All roles in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/SessionRole' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  SessionTemplateSummary:
    type: object
    required: [id, category, name, description, durationMinutes, suggestedRoles]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      category: { type: string }
      name: { type: string }
      description: { type: string }
      durationMinutes: { type: integer }
      suggestedRoles: { type: array, items: { type: string } }
  SessionTemplate:
    allOf:
      - { $ref: '#/schemas/SessionTemplateSummary' }
      - type: object
        required: [defaultPlan]
        properties:
          defaultPlan: { $ref: 'pageContent.yaml#/schemas/PageBlocks' }
  SessionRole:
    type: object
    required: [name, canSeeFiles, canEditPlan]
    properties:
      name: { type: string }
      canSeeFiles: { type: boolean }
      canEditPlan: { type: boolean }
