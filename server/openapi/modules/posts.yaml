paths:
  /posts:
    get:
      operationId: listPosts
      summary: List early access posts, own or from followed people
      parameters:
        - {
            name: scope,
            in: query,
            schema: { type: string, enum: [own, following], default: following },
          }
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
                  items: { type: array, items: { $ref: '#/schemas/Post' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createPost
      summary: Share an own audio or video file with the Inner Circle
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [fileId]
              properties:
                fileId: { $ref: '../common.yaml#/schemas/Id' }
                title: { $ref: '../common.yaml#/schemas/Name' }
                note: { type: string, maxLength: 5000 }
                opensAt: { $ref: '#/schemas/PostOpening' }
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/schemas/Post' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /posts/{postId}:
    get:
      operationId: getPost
      summary: Get a post
      parameters:
        - { $ref: '#/parameters/PostId' }
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/schemas/Post' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    patch:
      operationId: updatePost
      summary: Change a post
      parameters:
        - { $ref: '#/parameters/PostId' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                title: { $ref: '../common.yaml#/schemas/Name' }
                note: { type: string, maxLength: 5000 }
                opensAt: { $ref: '#/schemas/PostOpening' }
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/schemas/Post' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deletePost
      summary: Delete a post and its comments
      parameters:
        - { $ref: '#/parameters/PostId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /posts/{postId}/media/{variant}:
    get:
      operationId: getPostMedia
      summary: Stream a post, which counts as a listen, or get its poster
      security: [{ bearerAuth: [] }, { signedPath: [] }]
      parameters:
        - { $ref: '#/parameters/PostId' }
        - {
            name: variant,
            in: path,
            required: true,
            schema: { type: string, enum: [stream, preview] },
          }
      responses:
        '200':
          description: The bytes.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206':
          description: The requested range.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '304': { description: Not modified. }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /posts/{postId}/listeners:
    get:
      operationId: listPostListeners
      summary: List who has listened
      parameters:
        - { $ref: '#/parameters/PostId' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: 'follows.yaml#/schemas/PersonList' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /posts/{postId}/comments:
    get:
      operationId: listPostComments
      summary: List the comments on a post
      parameters:
        - { $ref: '#/parameters/PostId' }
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
                  items: { type: array, items: { $ref: '#/schemas/PostComment' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /posts/{postId}/comments/{commentId}:
    put:
      operationId: addPostComment
      summary: Add a comment once, under an id that the client chose
      parameters:
        - { $ref: '#/parameters/PostId' }
        - {
            name: commentId,
            in: path,
            required: true,
            schema: { $ref: '../common.yaml#/schemas/Id' },
          }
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
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deletePostComment
      summary: Delete a comment
      parameters:
        - { $ref: '#/parameters/PostId' }
        - {
            name: commentId,
            in: path,
            required: true,
            schema: { $ref: '../common.yaml#/schemas/Id' },
          }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

parameters:
  PostId: { name: postId, in: path, required: true, schema: { $ref: '../common.yaml#/schemas/Id' } }

schemas:
  PostOpening:
    {
      type: string,
      format: date-time,
      nullable: true,
      description: When all followers get access. Null keeps the post in the Inner Circle.,
    }
  Post:
    type: object
    required:
      [
        id,
        author,
        title,
        note,
        opensAt,
        isOpen,
        createdAt,
        mediaType,
        durationMs,
        peaks,
        aspectRatio,
        streamPath,
        previewPath,
        hasListened,
        commentCount,
        listenerCount,
      ]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      author: { $ref: '../common.yaml#/schemas/UserSummary' }
      title: { type: string }
      note: { type: string }
      opensAt: { $ref: '#/schemas/PostOpening' }
      isOpen: { type: boolean }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
      mediaType: { type: string }
      durationMs: { type: integer, nullable: true }
      peaks: { type: array, nullable: true, items: { type: number } }
      hasProcessingFailed: { $ref: '../common.yaml#/schemas/ProcessingFailure' }
      aspectRatio: { type: number, nullable: true }
      streamPath:
        { type: string, nullable: true, description: Null until there is a streaming copy. }
      previewPath: { type: string, nullable: true }
      hasListened: { type: boolean }
      commentCount: { type: integer }
      listenerCount: { type: integer, nullable: true, description: Only for the author. }
  PostComment:
    type: object
    required: [id, author, text, createdAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      author: { $ref: '../common.yaml#/schemas/UserSummary' }
      text: { type: string }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
