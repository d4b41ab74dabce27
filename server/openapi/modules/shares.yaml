paths:
  /shares:
    get:
      operationId: listShares
      summary: List who a resource is shared with
      parameters:
        - {
            name: resourceType,
            in: query,
            required: true,
            schema: { $ref: '#/schemas/ShareResourceType' },
          }
        - {
            name: resourceId,
            in: query,
            required: true,
            schema: { $ref: '../common.yaml#/schemas/Id' },
          }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Share' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createShare
      summary: Share with a person named by `userId` or by `email`
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [resourceType, resourceId, permission]
              properties:
                resourceType: { $ref: '#/schemas/ShareResourceType' }
                resourceId: { $ref: '../common.yaml#/schemas/Id' }
                userId: { $ref: '../common.yaml#/schemas/Id' }
                email: { $ref: '../common.yaml#/schemas/Email' }
                permission: { $ref: '#/schemas/SharePermission' }
      responses:
        '201':
          description: The share.
          content:
            application/json:
              schema: { $ref: '#/schemas/Share' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /shares/{id}:
    patch:
      operationId: updateShare
      summary: Change the permission of a share
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [permission]
              properties:
                permission: { $ref: '#/schemas/SharePermission' }
      responses:
        '200':
          description: The share.
          content:
            application/json:
              schema: { $ref: '#/schemas/Share' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: revokeShare
      summary: Revoke a share
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /pages/{id}/leave:
    post:
      operationId: leavePage
      summary: Remove the user's own share of a page
      description: Access through a session stays.
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  ShareResourceType: { type: string, enum: [page, file, folder, session] }
  SharePermission: { type: string, enum: [view, comment, edit] }
  Share:
    type: object
    required: [id, resourceType, resourceId, userId, permission, user]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      resourceType: { $ref: '#/schemas/ShareResourceType' }
      resourceId: { $ref: '../common.yaml#/schemas/Id' }
      userId: { $ref: '../common.yaml#/schemas/Id' }
      permission: { $ref: '#/schemas/SharePermission' }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
      user: { $ref: '../common.yaml#/schemas/UserSummary' }
