paths:
  /products/{id}/applications:
    get:
      operationId: listCampApplications
      summary: List the applications to a Camp
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
        - { name: status, in: query, schema: { $ref: '#/schemas/ApplicationStatus' } }
        - { $ref: '../common.yaml#/parameters/Cursor' }
        - { $ref: '../common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: Oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Application' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: submitApplication
      summary: Apply to a Camp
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
        '201':
          description: The application.
          content:
            application/json:
              schema: { $ref: '#/schemas/Application' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /applications:
    get:
      operationId: listOwnApplications
      summary: List the unpaid applications of the signed-in user to upcoming Camps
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
                  items: { type: array, items: { $ref: '#/schemas/OwnApplication' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /applications/{id}:
    patch:
      operationId: setApplicationStatus
      summary: Accept or reject as the organiser, or withdraw as the applicant
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [status]
              properties:
                status: { type: string, enum: [accepted, rejected, withdrawn] }
      responses:
        '200':
          description: The application.
          content:
            application/json:
              schema: { $ref: '#/schemas/Application' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /camp-templates:
    get:
      operationId: listCampTemplates
      summary: List Camp templates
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
                  items: { type: array, items: { $ref: '#/schemas/CampTemplate' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createCampTemplate
      summary: Save a Camp as a template
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [productId, name]
              properties:
                productId: { $ref: '../common.yaml#/schemas/Id' }
                name: { $ref: '../common.yaml#/schemas/Name' }
      responses:
        '201':
          description: The template.
          content:
            application/json:
              schema: { $ref: '#/schemas/CampTemplate' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /camp-templates/{id}:
    patch:
      operationId: renameCampTemplate
      summary: Rename a template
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
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    delete:
      operationId: deleteCampTemplate
      summary: Delete a template
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  ApplicationStatus: { type: string, enum: [pending, accepted, rejected, withdrawn, expired] }
  Application:
    type: object
    nullable: true
    required: [id, productId, userId, message, status, paymentDueAt, isPaid]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      productId: { $ref: '../common.yaml#/schemas/Id' }
      userId: { $ref: '../common.yaml#/schemas/Id' }
      applicant: { $ref: '../common.yaml#/schemas/UserSummary' }
      message: { type: string }
      status: { $ref: '#/schemas/ApplicationStatus' }
      paymentDueAt: { type: string, format: date-time, nullable: true }
      isPaid: { type: boolean }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
  OwnApplication:
    allOf:
      - { $ref: '#/schemas/Application' }
      - type: object
        required: [title, slug, seller]
        properties:
          title: { type: string }
          slug: { type: string }
          seller: { $ref: '../common.yaml#/schemas/UserSummary' }
  CampTemplate:
    type: object
    required: [id, name, fields]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      name: { type: string }
      fields:
        type: object
        required: [title, priceMinor, seats, venue, description, paymentWindowDays]
        properties:
          title: { type: string }
          priceMinor: { type: integer }
          seats: { type: integer, nullable: true }
          venue: { type: string }
          description: { type: string }
          paymentWindowDays: { type: integer }
