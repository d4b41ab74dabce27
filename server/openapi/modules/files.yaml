paths:
  /files:
    get:
      operationId: listFiles
      summary: List files
      parameters:
        - name: scope
          in: query
          description: Ignored with `folderId` or `sessionId`. `root` is the top level of the drive.
          schema: { type: string, enum: [owned, root, shared, readable], default: owned }
        - name: folderId
          in: query
          schema: { $ref: '../common.yaml#/schemas/Id' }
        - name: sessionId
          in: query
          schema: { $ref: '../common.yaml#/schemas/Id' }
        - name: kind
          in: query
          schema: { $ref: '#/schemas/FileKind' }
        - name: mediaType
          in: query
          schema: { $ref: '#/schemas/MediaType' }
        - name: uploadId
          in: query
          description: Finds the file that one of the caller’s uploads went to.
          schema: { type: string, maxLength: 100 }
        - name: sort
          in: query
          schema: { type: string, enum: [recent, name, size], default: recent }
        - { $ref: '../common.yaml#/parameters/Query' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: The files, each with its current version.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/File' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: uploadFile
      summary: Upload a file or a new version
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/schemas/FileUpload' }
      responses:
        '201':
          description: The file. Over the quota, the answer is 413 `storage_quota_exceeded`.
          content:
            application/json:
              schema: { $ref: '#/schemas/File' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /files/{id}:
    get:
      operationId: downloadFile
      summary: Read the bytes of a file
      security: [{ bearerAuth: [] }, { signedPath: [] }]
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: versionId
          in: query
          schema: { $ref: '../common.yaml#/schemas/Id' }
        - name: variant
          in: query
          schema: { type: string, enum: [original, stream, preview], default: original }
      responses:
        '200':
          description: All bytes.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206':
          description: The bytes of the `Range` header.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '304':
          description: The bytes match `If-None-Match`.
        default: { $ref: '../common.yaml#/responses/Problem' }
    patch:
      operationId: updateFile
      summary: Rename or move a file, or change its kind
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
                kind: { $ref: '#/schemas/FileKind' }
                folderId: { $ref: 'folders.yaml#/schemas/ParentFolderId' }
      responses:
        '200':
          description: The file.
          content:
            application/json:
              schema: { $ref: '#/schemas/File' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deleteFile
      summary: Delete a file with all its versions
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /files/{id}/details:
    get:
      operationId: getFile
      summary: Read the details of a file
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The file.
          content:
            application/json:
              schema: { $ref: '#/schemas/File' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /files/{id}/copies:
    post:
      operationId: copyFile
      summary: Save a copy in the caller’s own drive
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '201':
          description: The copy.
          content:
            application/json:
              schema: { $ref: '#/schemas/File' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /files/{id}/versions:
    get:
      operationId: listFileVersions
      summary: List the versions of a file
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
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
                  items: { type: array, items: { $ref: '#/schemas/FileVersion' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /files/{id}/versions/{versionId}:
    delete:
      operationId: deleteFileVersion
      summary: Delete a version, unless it is the only one
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: versionId
          in: path
          required: true
          schema: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /files/{id}/versions/{versionId}/restore:
    post:
      operationId: restoreFileVersion
      summary: Add a version with the bytes of an older one
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - name: versionId
          in: path
          required: true
          schema: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  FileKind: { type: string, enum: [take, stem, roll, draft, other] }
  MediaType: { type: string, enum: [audio, video, image, other] }
  FileUpload:
    type: object
    description: >-
      `file` is the last part. A repeated `uploadId` returns the first result. `newFileId` chooses
      the id of a new file; `fileId` adds a version to an existing one.
    required: [uploadId, name, kind, sizeBytes, file]
    properties:
      uploadId: { type: string, minLength: 1, maxLength: 100 }
      name: { $ref: '../common.yaml#/schemas/Name' }
      kind: { $ref: '#/schemas/FileKind' }
      sizeBytes: { type: integer, minimum: 0, maximum: 5368709120 }
      newFileId: { $ref: '../common.yaml#/schemas/Id' }
      fileId: { $ref: '../common.yaml#/schemas/Id' }
      folderId: { $ref: '../common.yaml#/schemas/Id' }
      sessionId: { $ref: '../common.yaml#/schemas/Id' }
      durationMs: { type: integer, minimum: 0, maximum: 999999999 }
      markersMs: { type: string, maxLength: 2000, description: Up to 200 comma-separated times. }
      file: { type: string, format: binary }
  FileMedia:
    type: object
    required: [versionId, version, sizeBytes, mediaType, downloadPath, streamPath, previewPath]
    properties:
      versionId: { $ref: '../common.yaml#/schemas/Id' }
      version: { type: integer }
      sizeBytes: { type: integer }
      contentType: { type: string }
      mediaType: { $ref: '#/schemas/MediaType' }
      durationMs: { type: integer, nullable: true }
      peaks: { type: array, nullable: true, items: { type: number } }
      loudnessLufs: { type: number, nullable: true }
      sampleRate: { type: integer, nullable: true }
      bitDepth: { type: integer, nullable: true }
      aspectRatio: { type: number, nullable: true }
      markersMs: { type: array, items: { type: integer } }
      hasProcessingFailed: { $ref: '../common.yaml#/schemas/ProcessingFailure' }
      approverNames: { type: array, items: { type: string } }
      downloadPath: { type: string }
      streamPath: { type: string }
      previewPath: { type: string, nullable: true }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
  File:
    allOf:
      - { $ref: '#/schemas/FileMedia' }
      - type: object
        required: [id, name, kind, storageKey, ownerId, owner, permission, versionCount]
        properties:
          id: { $ref: '../common.yaml#/schemas/Id' }
          name: { type: string }
          kind: { $ref: '#/schemas/FileKind' }
          storageKey: { type: string }
          ownerId: { $ref: '../common.yaml#/schemas/Id' }
          owner: { $ref: '../common.yaml#/schemas/UserSummary' }
          permission: { $ref: '../common.yaml#/schemas/Permission' }
          folderId: { type: string, nullable: true }
          sessionId: { type: string, nullable: true }
          sessionName: { type: string, nullable: true }
          canSeeHistory: { type: boolean, description: False for access through a page only. }
          versionCount: { type: integer }
          updatedAt: { $ref: '../common.yaml#/schemas/Instant' }
  FileVersion:
    allOf:
      - { $ref: '#/schemas/FileMedia' }
      - type: object
        required: [id, fileId, uploadedName, uploader]
        properties:
          id: { $ref: '../common.yaml#/schemas/Id' }
          fileId: { $ref: '../common.yaml#/schemas/Id' }
          uploadedName: { type: string }
          uploader: { $ref: '../common.yaml#/schemas/UserSummary' }
