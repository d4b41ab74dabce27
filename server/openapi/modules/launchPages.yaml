paths:
  /launch-pages/{handle}/{slug}:
    get:
      operationId: getLaunchPage
      summary: Get a launch page as a buyer sees it
      parameters:
        - { name: handle, in: path, required: true, schema: { type: string, maxLength: 200 } }
        - { name: slug, in: path, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The page. Only its seller gets a draft.
          content:
            application/json:
              schema: { $ref: '#/schemas/LaunchPage' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /products/{id}/media/{fileId}:
    get:
      operationId: getLaunchMedia
      summary: Get the cover, a picture or an audio preview of a launch page
      security: [{}, { bearerAuth: [] }, { signedPath: [] }]
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { name: fileId, in: path, required: true, schema: { $ref: '../common.yaml#/schemas/Id' } }
      responses:
        '200':
          description: The bytes.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '304':
          description: The bytes match `If-None-Match`.
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  LaunchBlockType: { type: string, enum: [text, image, audio, schedule, lineup, questions] }
  LaunchBlockItem:
    type: object
    additionalProperties: false
    description: A time and its activity, a name and its role, or a question and its answer.
    required: [label, detail]
    properties:
      label: { type: string, maxLength: 200 }
      detail: { type: string, maxLength: 5000 }
  LaunchBlocks:
    type: array
    maxItems: 50
    items:
      type: object
      additionalProperties: false
      required: [id, type]
      properties:
        id: { type: string, minLength: 1, maxLength: 64 }
        type: { $ref: '#/schemas/LaunchBlockType' }
        title: { type: string, maxLength: 200 }
        text: { type: string, maxLength: 5000 }
        fileId: { $ref: '../common.yaml#/schemas/Id' }
        items: { type: array, maxItems: 50, items: { $ref: '#/schemas/LaunchBlockItem' } }
  RenderedLaunchBlock:
    type: object
    required: [id, type]
    properties:
      id: { type: string }
      type: { $ref: '#/schemas/LaunchBlockType' }
      title: { type: string }
      text: { type: string }
      fileId: { $ref: '../common.yaml#/schemas/Id' }
      items: { type: array, items: { $ref: '#/schemas/LaunchBlockItem' } }
      media:
        type: object
        description: Absent when the file has been deleted.
        required: [path]
        properties:
          name: { type: string, description: Only for the seller. }
          path: { type: string }
          aspectRatio: { type: number, nullable: true }
          durationMs: { type: integer, nullable: true }
          peaks: { type: array, nullable: true, items: { type: number } }
          hasProcessingFailed: { $ref: '../common.yaml#/schemas/ProcessingFailure' }
  LaunchPage:
    allOf:
      - { $ref: 'products.yaml#/schemas/Product' }
      - type: object
        required: [blocks, isSeller, isOwned, application, otherProducts]
        properties:
          blocks: { type: array, items: { $ref: '#/schemas/RenderedLaunchBlock' } }
          isSeller: { type: boolean }
          isOwned: { type: boolean }
          application: { $ref: 'camps.yaml#/schemas/Application' }
          transferOrderId:
            type: string
            nullable: true
            description: The visitor's order of this product that awaits a bank transfer.
          otherProducts: { type: array, items: { $ref: 'products.yaml#/schemas/Product' } }
