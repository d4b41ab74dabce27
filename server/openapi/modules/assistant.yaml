paths:
  /assistant:
    get:
      operationId: getAssistantStatus
      summary: Get the model and its context budget
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/schemas/AssistantStatus' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /assistant/messages:
    get:
      operationId: listAssistantMessages
      summary: List the thread of a project, of a page, or of neither
      parameters:
        - { name: projectId, in: query, schema: { $ref: '../common.yaml#/schemas/Id' } }
        - { name: pageId, in: query, schema: { $ref: '../common.yaml#/schemas/Id' } }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/schemas/AssistantMessageList' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: sendAssistantMessage
      summary: Ask a question, for one credit
      description: >-
        Closing the connection stops the reply. Without credits the answer is 402.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [text]
              properties:
                text: { $ref: '../common.yaml#/schemas/Message' }
                projectId: { $ref: '../common.yaml#/schemas/Id' }
                pageId: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '200':
          description: The events `start`, `text`, then `done` (an AssistantMessage) or `error`.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: clearAssistantThread
      summary: Delete the messages of a thread
      parameters:
        - { name: projectId, in: query, schema: { $ref: '../common.yaml#/schemas/Id' } }
        - { name: pageId, in: query, schema: { $ref: '../common.yaml#/schemas/Id' } }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /assistant/refinements:
    post:
      operationId: refinePage
      summary: Rewrite the prose of a page or a block, for one credit
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [pageId, style]
              properties:
                pageId: { $ref: '../common.yaml#/schemas/Id' }
                blockId: { $ref: 'pageContent.yaml#/schemas/PageItemId' }
                style: { type: string, enum: [tighten, warm, visual] }
                thread: { $ref: '#/schemas/AssistantThread' }
      responses:
        '200':
          description: The events `start`, then `done` (an AssistantMessage) or `error`.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /assistant/drafts:
    post:
      operationId: draftPage
      summary: Write a new page from a description, for one credit
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [text]
              properties:
                text: { $ref: '../common.yaml#/schemas/Message' }
                kind: { $ref: 'pageContent.yaml#/schemas/PageKind' }
      responses:
        '200':
          description: The events `start`, `text`, then `done` (with `pageId`) or `error`.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /assistant/messages/{id}/undo:
    post:
      operationId: undoRefinement
      summary: Undo a refinement
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The page.
          content:
            application/json:
              schema: { $ref: 'pages.yaml#/schemas/Page' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  AssistantStatus:
    type: object
    required: [modelName, contextLength]
    properties:
      modelName: { type: string, nullable: true, description: Null when no model is configured. }
      contextLength: { type: integer, description: Characters of the user's work in one prompt. }
  AssistantThread:
    type: object
    description: Where the message is stored. By default, in the thread of the refined page.
    additionalProperties: false
    properties:
      projectId: { $ref: '../common.yaml#/schemas/Id' }
      pageId: { $ref: '../common.yaml#/schemas/Id' }
  AssistantRefinement:
    type: object
    nullable: true
    required: [pageId, version, changes]
    properties:
      pageId: { $ref: '../common.yaml#/schemas/Id' }
      version: { type: integer }
      sectionTitle: { type: string }
      changes: { type: array, items: { $ref: 'pageVersions.yaml#/schemas/PageBlockChange' } }
  AssistantMessage:
    type: object
    required: [id, requestText, replyText, isComplete, modelName, pages, sourcePageIds, refinement]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      requestText: { type: string }
      replyText: { type: string }
      isComplete:
        { type: boolean, description: False when the reply was stopped or hit a length limit. }
      modelName: { type: string }
      pages:
        type: array
        description: The pages in the prompt, most relevant first.
        items:
          type: object
          required: [id, title]
          properties:
            id: { $ref: '../common.yaml#/schemas/Id' }
            title: { type: string }
      sourcePageIds:
        type: array
        description: Those pages and the sources of earlier replies in the prompt.
        items: { $ref: '../common.yaml#/schemas/Id' }
      refinement: { $ref: '#/schemas/AssistantRefinement' }
      isUndone: { type: boolean }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
  AssistantMessageList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/AssistantMessage' } }
      nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
