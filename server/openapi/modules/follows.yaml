paths:
  /circle:
    get:
      operationId: getCircleCounts
      summary: Count followers, followed people and Inner Circle members
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                type: object
                required: [followerCount, followingCount, innerCircleCount, innerCircleLimit]
                properties:
                  followerCount: { type: integer }
                  followingCount: { type: integer }
                  innerCircleCount: { type: integer }
                  innerCircleLimit: { type: integer }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /circle/members:
    get:
      operationId: listCircleMembers
      summary: List or search a group of people
      parameters:
        - {
            name: group,
            in: query,
            required: true,
            description: '`discover` is the published studios or, with a query, everyone.',
            schema: { type: string, enum: [followers, following, innerCircle, discover] },
          }
        - { $ref: '../common.yaml#/parameters/Query' }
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
                  items: { type: array, items: { $ref: '#/schemas/CircleMember' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /follows:
    post:
      operationId: followUser
      summary: Follow a person
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [followeeId]
              properties:
                followeeId: { $ref: '../common.yaml#/schemas/Id' }
      responses:
        '201':
          description: The follow, new or existing.
          content:
            application/json:
              schema:
                type: object
                required: [followerId, followeeId, inner]
                properties:
                  followerId: { $ref: '../common.yaml#/schemas/Id' }
                  followeeId: { $ref: '../common.yaml#/schemas/Id' }
                  inner: { type: boolean }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /follows/{userId}:
    delete:
      operationId: unfollowUser
      summary: Stop following a person
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /followers/{userId}:
    delete:
      operationId: removeFollower
      summary: Remove a follower
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /inner-circle/{userId}:
    put:
      operationId: addInnerCircleMember
      summary: Add a follower to the Inner Circle of at most 40
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: removeInnerCircleMember
      summary: Take a follower out of the Inner Circle
      parameters:
        - { $ref: '../common.yaml#/parameters/UserId' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  Relationship:
    type: object
    required: [isFollower, isInnerCircleMember, isFollowed, grantsEarlyAccess, isBlocked]
    properties:
      isFollower: { type: boolean, description: 'They follow the user.' }
      isInnerCircleMember:
        { type: boolean, description: 'They are in the Inner Circle of the user.' }
      isFollowed: { type: boolean, description: 'The user follows them.' }
      grantsEarlyAccess: { type: boolean, description: 'The user is in their Inner Circle.' }
      isBlocked: { type: boolean, description: 'The user has blocked them.' }
  CircleMember:
    type: object
    required: [id, user, bio, listedAt, relationship]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      user: { $ref: '../common.yaml#/schemas/UserSummary' }
      bio: { type: string }
      listedAt: { $ref: '../common.yaml#/schemas/Instant' }
      relationship: { $ref: '#/schemas/Relationship' }
  ListedPerson:
    type: object
    required: [id, user, createdAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      user: { $ref: '../common.yaml#/schemas/UserSummary' }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
  PersonList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/ListedPerson' } }
      nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
