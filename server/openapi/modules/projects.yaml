paths:
  /projects:
    get:
      operationId: listProjects
      summary: List the user's projects
      parameters:
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: The most recently used first.
          content:
            application/json:
              schema: { $ref: '#/schemas/ProjectList' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createProject
      summary: Create a project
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
                pageIds:
                  { type: array, maxItems: 500, items: { $ref: '../common.yaml#/schemas/Id' } }
                items:
                  { type: array, maxItems: 500, items: { $ref: '#/schemas/ProjectItemReference' } }
      responses:
        '201':
          description: The project.
          content:
            application/json:
              schema: { $ref: '#/schemas/Project' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /projects/{id}:
    get:
      operationId: getProject
      summary: Get a project with its next step
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The project.
          content:
            application/json:
              schema: { $ref: '#/schemas/Project' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    patch:
      operationId: renameProject
      summary: Rename a project
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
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
      responses:
        '200':
          description: The project.
          content:
            application/json:
              schema: { $ref: '#/schemas/Project' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deleteProject
      summary: Delete a project and its thread, but not its items
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /projects/{id}/items:
    get:
      operationId: listProjectItems
      summary: List the items that the user can still read
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Pages, sessions, files and products, each by title.
          content:
            application/json:
              schema: { $ref: 'search.yaml#/schemas/ItemSummaryList' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /projects/{id}/items/{type}/{itemId}:
    put:
      operationId: addProjectItem
      summary: Add an item, up to 500 a project
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { name: type, in: path, required: true, schema: { $ref: '#/schemas/ProjectItemType' } }
        - { name: itemId, in: path, required: true, schema: { $ref: '../common.yaml#/schemas/Id' } }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: removeProjectItem
      summary: Remove an item from a project
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { name: type, in: path, required: true, schema: { $ref: '#/schemas/ProjectItemType' } }
        - { name: itemId, in: path, required: true, schema: { $ref: '../common.yaml#/schemas/Id' } }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  ProjectItemType: { type: string, enum: [page, session, file, product] }
  ProjectItemReference:
    type: object
    additionalProperties: false
    required: [type, itemId]
    properties:
      type: { $ref: '#/schemas/ProjectItemType' }
      itemId: { $ref: '../common.yaml#/schemas/Id' }
  ProjectStage: { type: string, enum: [draft, book, make, share, launch, getPaid] }
  NextStep:
    type: object
    required: [stage, action]
    properties:
      stage:
        { type: string, nullable: true, description: A ProjectStage. Null after the first sale. }
      action:
        type: string
        enum:
          [
            createProject,
            writePage,
            bookSession,
            scheduleSession,
            recordTake,
            shareRecording,
            createLaunch,
            publishLaunch,
            promoteLaunch,
            openWallet,
          ]
      targetId: { type: string, description: 'The session, file or product that the action opens.' }
      projectId: { $ref: '../common.yaml#/schemas/Id' }
      projectName: { type: string }
      isFilm: { type: boolean, description: The project has a screenplay and no lyrics. }
  Project:
    type: object
    required: [id, ownerId, name, pageIds, completedStages, nextStep, createdAt, updatedAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      ownerId: { $ref: '../common.yaml#/schemas/Id' }
      name: { type: string }
      pageIds: { type: array, items: { $ref: '../common.yaml#/schemas/Id' } }
      completedStages: { type: array, items: { $ref: '#/schemas/ProjectStage' } }
      nextStep: { $ref: '#/schemas/NextStep' }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
      updatedAt: { $ref: '../common.yaml#/schemas/Instant' }
  ProjectList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Project' } }
      nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
