paths:
  /auth/code:
    post:
      operationId: sendEmailCode
      summary: Mail a six-digit code, whether or not the account exists
      security: []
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

  /auth/verify:
    post:
      operationId: signInWithCode
      summary: Exchange a code for an auth token, creating the account on first use
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code]
              properties:
                email: { $ref: '../common.yaml#/schemas/Email' }
                code: { $ref: '#/schemas/EmailCode' }
                deviceName: { $ref: '../common.yaml#/schemas/Name' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/schemas/SignIn' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the auth token of this request
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /auth/tokens:
    get:
      operationId: listAuthTokens
      summary: List signed-in devices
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
                  items: { type: array, items: { $ref: '#/schemas/AuthToken' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /auth/tokens/{id}:
    delete:
      operationId: revokeAuthToken
      summary: Sign a device out
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  EmailCode: { type: string, maxLength: 20, description: Spaces and hyphens are ignored. }
  SignIn:
    type: object
    required: [token, user]
    properties:
      token: { type: string }
      user: { $ref: 'users.yaml#/schemas/Account' }
  AuthToken:
    type: object
    required: [id, deviceName, createdAt, lastUsedAt, isCurrent]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      deviceName: { type: string }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
      lastUsedAt: { $ref: '../common.yaml#/schemas/Instant' }
      isCurrent: { type: boolean }
