paths:
  /mixes:
    get:
      operationId: listMixes
      summary: List the mixes that the caller can open
      parameters:
        - name: sessionId
          in: query
          schema: { $ref: '../common.yaml#/schemas/Id' }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Most recently edited first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/MixSummary' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /mixes/{id}:
    get:
      operationId: getMix
      summary: Read a mix
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The mix.
          content:
            application/json:
              schema: { $ref: '#/schemas/Mix' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    put:
      operationId: saveMix
      summary: Create a mix, or merge an edit into it
      description: >-
        `baseContent` is the content that the edit started from, and is left out for a new mix.
        `sessionId` applies only to a new mix. A repeated `mutationId` changes nothing.
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [mutationId, content]
              properties:
                mutationId: { $ref: '../common.yaml#/schemas/Id' }
                sessionId: { $ref: '../common.yaml#/schemas/Id' }
                baseContent: { $ref: '#/schemas/MixContent' }
                content: { $ref: '#/schemas/MixContent' }
      responses:
        '200':
          description: The current mix.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/schemas/Mix' }
                  - type: object
                    required: [hasConflict]
                    properties:
                      hasConflict:
                        type: boolean
                        description: The save overrode another edit, which is kept as a new mix.
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deleteMix
      summary: Delete a mix, and none of its files
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  MixSummary:
    type: object
    required: [id, name, sessionId, trackCount, frameCount, version, permission, updatedAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      name: { type: string }
      sessionId: { type: string, nullable: true }
      sessionName: { type: string, nullable: true }
      trackCount: { type: integer }
      frameCount: { $ref: '#/schemas/MixFrames' }
      version: { type: integer }
      permission: { $ref: '../common.yaml#/schemas/Permission' }
      updatedAt: { $ref: '../common.yaml#/schemas/Instant' }
  Mix:
    allOf:
      - { $ref: '#/schemas/MixSummary' }
      - type: object
        required: [ownerId, content]
        properties:
          ownerId: { $ref: '../common.yaml#/schemas/Id' }
          content: { $ref: '#/schemas/MixContent' }
  MixFrames: { type: integer, minimum: 0, maximum: 28800000, description: Sample frames at 48 kHz. }
  MixVolume: { type: number, minimum: -60, maximum: 6, description: In dB. The minimum is silence. }
  MixContent:
    type: object
    additionalProperties: false
    required: [name, tempoBpm, beatsPerBar, tracks, master]
    properties:
      name: { $ref: '../common.yaml#/schemas/Name' }
      tempoBpm: { type: integer, minimum: 40, maximum: 240 }
      beatsPerBar: { type: integer, minimum: 2, maximum: 7 }
      tracks: { type: array, maxItems: 32, items: { $ref: '#/schemas/MixTrack' } }
      master:
        type: object
        additionalProperties: false
        required: [volumeDb, plugins]
        properties:
          volumeDb: { $ref: '#/schemas/MixVolume' }
          plugins: { $ref: '#/schemas/MixPlugins' }
  MixTrack:
    type: object
    additionalProperties: false
    required: [id, name, colorIndex, volumeDb, pan, isMuted, isSoloed, plugins, clips]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      name: { $ref: '../common.yaml#/schemas/Name' }
      colorIndex: { type: integer, minimum: 0, maximum: 31 }
      volumeDb: { $ref: '#/schemas/MixVolume' }
      pan: { type: number, minimum: -1, maximum: 1 }
      isMuted: { type: boolean }
      isSoloed: { type: boolean }
      plugins: { $ref: '#/schemas/MixPlugins' }
      clips: { type: array, maxItems: 64, items: { $ref: '#/schemas/MixClip' } }
  MixClip:
    type: object
    description: Plays `frameCount` frames of a file, from `offsetFrame`, at `startFrame` of the mix.
    additionalProperties: false
    required: [id, fileId, startFrame, offsetFrame, frameCount, fadeInFrameCount, fadeOutFrameCount]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      fileId: { $ref: '../common.yaml#/schemas/Id' }
      startFrame: { $ref: '#/schemas/MixFrames' }
      offsetFrame: { $ref: '../common.yaml#/schemas/Count' }
      frameCount: { $ref: '#/schemas/MixFrames' }
      fadeInFrameCount: { $ref: '#/schemas/MixFrames' }
      fadeOutFrameCount: { $ref: '#/schemas/MixFrames' }
  MixPlugins:
    type: object
    additionalProperties: false
    required: [eq, compressor, drive, delay, reverb]
    properties:
      eq:
        type: object
        additionalProperties: false
        required: [isEnabled, lowDb, midDb, midHz, highDb]
        properties:
          isEnabled: { type: boolean }
          lowDb: { type: number, minimum: -15, maximum: 15 }
          midDb: { type: number, minimum: -15, maximum: 15 }
          midHz: { type: number, minimum: 200, maximum: 5000 }
          highDb: { type: number, minimum: -15, maximum: 15 }
      compressor:
        type: object
        additionalProperties: false
        required: [isEnabled, thresholdDb, ratio, responseMs, makeupDb]
        properties:
          isEnabled: { type: boolean }
          thresholdDb: { type: number, minimum: -40, maximum: 0 }
          ratio: { type: number, minimum: 1, maximum: 20 }
          responseMs: { type: number, minimum: 5, maximum: 150 }
          makeupDb: { type: number, minimum: 0, maximum: 18 }
      drive:
        type: object
        additionalProperties: false
        required: [isEnabled, amountPercent, toneHz, outputDb]
        properties:
          isEnabled: { type: boolean }
          amountPercent: { type: number, minimum: 0, maximum: 100 }
          toneHz: { type: number, minimum: 1000, maximum: 16000 }
          outputDb: { type: number, minimum: -12, maximum: 12 }
      delay:
        type: object
        additionalProperties: false
        required: [isEnabled, mixPercent, timeMs, feedbackPercent]
        properties:
          isEnabled: { type: boolean }
          mixPercent: { type: number, minimum: 0, maximum: 100 }
          timeMs: { type: number, minimum: 20, maximum: 750 }
          feedbackPercent: { type: number, minimum: 0, maximum: 70 }
      reverb:
        type: object
        additionalProperties: false
        required: [isEnabled, mixPercent, decaySeconds, preDelayMs]
        properties:
          isEnabled: { type: boolean }
          mixPercent: { type: number, minimum: 0, maximum: 100 }
          decaySeconds: { type: number, minimum: 0.2, maximum: 4 }
          preDelayMs: { type: number, minimum: 0, maximum: 120 }
