paths:
  /products:
    get:
      operationId: listProducts
      summary: List the launches, events and Camps of the signed-in seller
      parameters:
        - { name: period, in: query, schema: { type: string, enum: [upcoming, past] } }
        - { name: isEventsOnly, in: query, schema: { type: boolean } }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Soonest first when upcoming, otherwise latest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Product' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createProduct
      summary: Create a launch. The first one fixes the currency of the seller
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [type, title, priceMinor, date]
              properties:
                type: { $ref: '#/schemas/ProductType' }
                currency: { $ref: '#/schemas/Currency' }
                templateId: { $ref: '../common.yaml#/schemas/Id' }
                title: { $ref: '../common.yaml#/schemas/Name' }
                priceMinor: { $ref: '#/schemas/PriceMinor' }
                date: { $ref: '../common.yaml#/schemas/Instant' }
                timeZone: { $ref: '../common.yaml#/schemas/TimeZone' }
                status: { $ref: '#/schemas/ProductStatus' }
                seats: { $ref: '#/schemas/SeatLimit' }
                venue: { type: string, maxLength: 200 }
                description: { type: string, maxLength: 5000 }
                coverFileId: { $ref: '#/schemas/CoverFileId' }
                paymentWindowDays: { $ref: '#/schemas/PaymentWindowDays' }
                blocks: { $ref: 'launchPages.yaml#/schemas/LaunchBlocks' }
      responses:
        '201':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/schemas/ManagedProduct' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /products/{id}:
    get:
      operationId: getProduct
      summary: Get a product with its figures, blocks and files
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/schemas/ManagedProduct' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    patch:
      operationId: updateProduct
      summary: Change a product. Buyers are told of a new date or venue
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
                title: { $ref: '../common.yaml#/schemas/Name' }
                priceMinor: { $ref: '#/schemas/PriceMinor' }
                date: { $ref: '../common.yaml#/schemas/Instant' }
                timeZone: { $ref: '../common.yaml#/schemas/TimeZone' }
                status: { $ref: '#/schemas/ProductStatus' }
                seats: { $ref: '#/schemas/SeatLimit' }
                venue: { type: string, maxLength: 200 }
                description: { type: string, maxLength: 5000 }
                coverFileId: { $ref: '#/schemas/CoverFileId' }
                paymentWindowDays: { $ref: '#/schemas/PaymentWindowDays' }
                blocks: { $ref: 'launchPages.yaml#/schemas/LaunchBlocks' }
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/schemas/ManagedProduct' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deleteProduct
      summary: Take a product down. Buyers keep what they bought
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /products/{id}/cancel:
    post:
      operationId: cancelProduct
      summary: Cancel a launch and refund every buyer
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The product. The refunds follow.
          content:
            application/json:
              schema: { $ref: '#/schemas/ManagedProduct' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /products/{id}/announcements:
    post:
      operationId: sendAnnouncement
      summary: Email everyone who has the product
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [message]
              properties:
                message: { $ref: '../common.yaml#/schemas/Message' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /products/{id}/files:
    post:
      operationId: addPreorderFile
      summary: Add a drive file to what a preorder delivers
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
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
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /products/{id}/files/{productFileId}:
    delete:
      operationId: removePreorderFile
      summary: Remove a file from a preorder
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - {
            name: productFileId,
            in: path,
            required: true,
            schema: { $ref: '../common.yaml#/schemas/Id' },
          }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  ProductType: { type: string, enum: [preorder, ticket, service, camp] }
  ProductStatus: { type: string, enum: [draft, live, closed] }
  Currency: { type: string, pattern: '^[A-Z]{3}$' }
  PriceMinor: { type: integer, minimum: 1, maximum: 100000000 }
  SeatLimit: { type: integer, nullable: true, minimum: 1, maximum: 1000000 }
  PaymentWindowDays: { type: integer, minimum: 1, maximum: 60 }
  CoverFileId:
    { type: string, nullable: true, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
  Product:
    type: object
    required: [id, type, title, slug, status, priceMinor, currency, date, publicUrl, availability]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      ownerId: { $ref: '../common.yaml#/schemas/Id' }
      seller: { $ref: '../common.yaml#/schemas/UserSummary' }
      type: { $ref: '#/schemas/ProductType' }
      isEvent: { type: boolean, description: True for a ticket or a Camp. }
      title: { type: string }
      slug: { type: string }
      publicUrl: { type: string }
      status: { $ref: '#/schemas/ProductStatus' }
      availability: { type: string, enum: [draft, available, sold_out, closed, ended, cancelled] }
      priceMinor: { $ref: '#/schemas/PriceMinor' }
      currency: { $ref: '#/schemas/Currency' }
      date: { $ref: '../common.yaml#/schemas/Instant' }
      timeZone: { type: string }
      hasDatePassed: { type: boolean }
      isPublic: { type: boolean, description: False for a draft and after a takedown. }
      venue: { type: string }
      description: { type: string }
      coverFileId: { $ref: '#/schemas/CoverFileId' }
      coverPath: { type: string, nullable: true }
      seats: { $ref: '#/schemas/SeatLimit' }
      seatsLeft: { type: integer, nullable: true }
      paymentWindowDays: { $ref: '#/schemas/PaymentWindowDays' }
      soldCount: { type: integer, description: Only for the seller. }
      reservedCount: { type: integer, description: Only for the seller. }
      pendingApplicationCount: { type: integer, description: Only for the seller. }
  ManagedProduct:
    allOf:
      - { $ref: '#/schemas/Product' }
      - type: object
        required: [revenueMinor, checkedInCount, blocks, files]
        properties:
          revenueMinor: { type: integer }
          checkedInCount: { type: integer }
          blocks: { type: array, items: { $ref: 'launchPages.yaml#/schemas/RenderedLaunchBlock' } }
          files:
            type: array
            items:
              type: object
              required: [id, name, sizeBytes]
              properties:
                id: { $ref: '../common.yaml#/schemas/Id' }
                name: { type: string }
                sizeBytes: { type: integer }
