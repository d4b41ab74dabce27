paths:
  /me:
    get:
      operationId: getAccount
      summary: Get the signed-in account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/schemas/Account' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    patch:
      operationId: updateProfile
      summary: Change the display name, handle or bio
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                displayName: { $ref: '../common.yaml#/schemas/Name' }
                handle: { $ref: '../common.yaml#/schemas/Name' }
                bio: { type: string, maxLength: 500 }
      responses:
        '200':
          description: The account. Setting a handle completes the profile.
          content:
            application/json:
              schema: { $ref: '#/schemas/Account' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /users:
    get:
      operationId: searchUsers
      summary: Find people by handle or name
      parameters:
        - { $ref: '../common.yaml#/parameters/Query' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: The exact handle first, then by handle.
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
  Account:
    type: object
    required: [id, email, handle, displayName, storageQuotaBytes, storageUsedBytes, aiCredits]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      email: { type: string }
      handle: { type: string }
      displayName: { type: string }
      bio: { type: string }
      avatarPath: { type: string, nullable: true }
      hasDisplayName: { type: boolean, description: False while displayName is the default. }
      hasCompletedProfile: { type: boolean }
      storageQuotaBytes: { type: integer }
      storageUsedBytes: { type: integer }
      aiCredits: { type: integer }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
