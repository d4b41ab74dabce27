paths:
  /auth/passkey/begin:
    post:
      operationId: beginPasskeyCeremony
      summary: Get WebAuthn options, for registration with a token and for sign-in without
      security: [{ bearerAuth: [] }, {}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
      responses:
        '200':
          description: The options for `create` or `get`.
          content:
            application/json:
              schema:
                type: object
                required: [challenge]
                properties:
                  challenge: { type: string }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /auth/passkey/finish:
    post:
      operationId: finishPasskeyCeremony
      summary: Register a passkey, or sign in with one
      security: [{ bearerAuth: [] }, {}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [credential]
              properties:
                credential: { $ref: '#/schemas/PasskeyCredential' }
                deviceName: { $ref: '../common.yaml#/schemas/Name' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: 'auth.yaml#/schemas/SignIn' }
        '201':
          description: Registered.
          content:
            application/json:
              schema: { $ref: '#/schemas/Passkey' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /auth/passkeys:
    get:
      operationId: listPasskeys
      summary: List passkeys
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
                  items: { type: array, items: { $ref: '#/schemas/Passkey' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /auth/passkeys/{id}:
    delete:
      operationId: deletePasskey
      summary: Remove a passkey
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  PasskeyCredential:
    type: object
    description: The JSON form of a WebAuthn PublicKeyCredential.
    required: [id, response]
    properties:
      id: { type: string, maxLength: 1400 }
      response: { type: object }
  Passkey:
    type: object
    required: [id, deviceName, createdAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      deviceName: { type: string }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
      lastUsedAt: { type: string, format: date-time, nullable: true }
