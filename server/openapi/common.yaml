parameters:
  Id: { name: id, in: path, required: true, schema: { $ref: '#/schemas/Id' } }
  UserId: { name: userId, in: path, required: true, schema: { $ref: '#/schemas/Id' } }
  Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 2000 } }
  Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100 } }
  Query:
    name: query
    in: query
    description: Search text. Case and accents are ignored.
    allowReserved: true
    allowEmptyValue: true
    schema: { type: string, maxLength: 200, default: '' }
  TimeZone:
    name: timeZone
    in: query
    description: The IANA zone in which days begin and end. UTC by default.
    allowReserved: true
    schema: { $ref: '#/schemas/TimeZone' }

responses:
  NoContent:
    description: Done.
  Problem:
    description: The request was refused or failed.
    content:
      application/problem+json:
        schema: { $ref: '#/schemas/Problem' }

schemas:
  Id:
    type: string
    pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
  ProcessingFailure:
    type: boolean
    description: True when FFmpeg rejected the audio or video, which then never gets a streaming copy.
  Instant:
    type: string
    description: ISO 8601 with an offset.
    format: date-time
  Date:
    type: string
    format: date
  TimeZone: { type: string, maxLength: 64, description: An IANA time zone. }
  Name: { type: string, maxLength: 200, pattern: '\S' }
  Message: { type: string, maxLength: 5000, pattern: '\S' }
  Email:
    type: string
    description: Letter case and outer spaces are ignored.
    maxLength: 320
  Count: { type: integer, minimum: 0, maximum: 2147483647 }
  NextCursor: { type: string, nullable: true }
  Permission: { type: string, enum: [view, comment, edit, owner] }
  Problem:
    type: object
    required: [title, status, code, detail]
    properties:
      title: { type: string }
      status: { type: integer }
      code: { type: string }
      detail: { type: string }
  UserSummary:
    type: object
    nullable: true
    required: [id, handle, displayName, avatarPath, isInvited]
    properties:
      id: { $ref: '#/schemas/Id' }
      handle: { type: string }
      displayName: { type: string }
      avatarPath: { type: string, nullable: true }
      isInvited: { type: boolean, description: Invited by email and not yet signed in. }
