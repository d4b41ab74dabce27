paths:
  /me/avatar:
    put:
      operationId: setAvatar
      summary: Set the profile picture, from an image of up to 20 MB
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deleteAvatar
      summary: Remove the profile picture
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /avatars/{id}:
    get:
      operationId: getAvatar
      summary: Get a profile picture
      security: []
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: A square picture without metadata.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '../common.yaml#/responses/Problem' }
