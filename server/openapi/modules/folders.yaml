paths:
  /folders:
    get:
      operationId: listFolders
      summary: List drive folders
      parameters:
        - name: scope
          in: query
          description: Ignored with `parentId`.
          schema: { type: string, enum: [root, shared, readable], default: root }
        - name: parentId
          in: query
          schema: { $ref: '../common.yaml#/schemas/Id' }
        - { $ref: '../common.yaml#/parameters/Query' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Sorted by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Folder' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createFolder
      summary: Create a folder
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                name: { $ref: '../common.yaml#/schemas/Name' }
                parentId: { $ref: '#/schemas/ParentFolderId' }
      responses:
        '201':
          description: The folder.
          content:
            application/json:
              schema: { $ref: '#/schemas/Folder' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /folders/{id}:
    get:
      operationId: getFolder
      summary: Read a folder
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The folder.
          content:
            application/json:
              schema: { $ref: '#/schemas/Folder' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    patch:
      operationId: updateFolder
      summary: Rename or move a folder
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                name: { $ref: '../common.yaml#/schemas/Name' }
                parentId: { $ref: '#/schemas/ParentFolderId' }
      responses:
        '200':
          description: The folder.
          content:
            application/json:
              schema: { $ref: '#/schemas/Folder' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deleteFolder
      summary: Delete a folder with its subfolders and the owner’s files in them
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  ParentFolderId:
    type: string
    nullable: true
    description: Null is the top level.
    pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
  Folder:
    type: object
    required: [id, parentId, name, ownerId, owner, permission, fileCount, folderCount, sharedWith]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      parentId: { $ref: '#/schemas/ParentFolderId' }
      name: { type: string }
      ownerId: { $ref: '../common.yaml#/schemas/Id' }
      owner: { $ref: '../common.yaml#/schemas/UserSummary' }
      permission: { $ref: '../common.yaml#/schemas/Permission' }
      fileCount: { type: integer }
      folderCount: { type: integer }
      sharedWith:
        type: array
        description: Up to ten people. Empty for anyone but the owner.
        items: { $ref: '../common.yaml#/schemas/UserSummary' }
