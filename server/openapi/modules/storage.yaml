paths:
  /storage:
    get:
      operationId: getStorage
      summary: Read the quota and what uses it
      responses:
        '200':
          description: The caller’s storage.
          content:
            application/json:
              schema:
                type: object
                required: [storageQuotaBytes, storageUsedBytes, allocatableBytes, kinds]
                properties:
                  storageQuotaBytes: { type: integer }
                  storageUsedBytes: { type: integer }
                  allocatableBytes: { type: integer }
                  kinds:
                    type: array
                    items:
                      type: object
                      required: [kind, sizeBytes, fileCount]
                      properties:
                        kind: { $ref: 'files.yaml#/schemas/FileKind' }
                        sizeBytes: { type: integer }
                        fileCount: { type: integer }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /storage/allocations:
    get:
      operationId: listStorageAllocations
      summary: List space given and received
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
                  items: { type: array, items: { $ref: '#/schemas/StorageAllocation' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: allocateStorage
      summary: Give bought space to a person named by `userId` or by `email`
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [sizeBytes]
              properties:
                userId: { $ref: '../common.yaml#/schemas/Id' }
                email: { $ref: '../common.yaml#/schemas/Email' }
                sizeBytes: { type: integer, minimum: 1, maximum: 109951162777600 }
      responses:
        '201':
          description: All that this person has been given by the caller.
          content:
            application/json:
              schema: { $ref: '#/schemas/StorageAllocation' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /storage/allocations/{id}/reclaim:
    post:
      operationId: reclaimStorageAllocation
      summary: Take back the unused part of an allocation
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: What was taken back.
          content:
            application/json:
              schema:
                type: object
                required: [reclaimedBytes]
                properties:
                  reclaimedBytes: { type: integer }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  StorageAllocation:
    type: object
    required: [id, sizeBytes, isGiven, user, createdAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      sizeBytes: { type: integer }
      isGiven: { type: boolean }
      user: { $ref: '../common.yaml#/schemas/UserSummary' }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
