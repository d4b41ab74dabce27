paths:
  /orders:
    get:
      operationId: listPendingOrders
      summary: List the orders that the signed-in buyer has yet to pay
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
                  items: { type: array, items: { $ref: '#/schemas/Order' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: createOrder
      summary: Reserve seats and fix the amount, replacing an open order on other terms
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [productId]
              properties:
                productId:
                  { type: string, maxLength: 36, description: The id of a product or of a pack. }
                quantity: { $ref: '#/schemas/TicketQuantity' }
                expectedAmountMinor:
                  type: integer
                  minimum: 1
                  maximum: 1000000000
                  description: The total that the buyer saw. Any other total gives 409 `price_changed`.
      responses:
        '201':
          description: The pending order.
          content:
            application/json:
              schema: { $ref: '#/schemas/Order' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /orders/restore:
    post:
      operationId: restorePurchase
      summary: Confirm the order that a payment belongs to
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PaymentReference' }
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/schemas/Order' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /orders/{id}:
    get:
      operationId: getOrder
      summary: Get one of the signed-in buyer's orders
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/schemas/Order' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /orders/{id}/confirm:
    post:
      operationId: confirmOrder
      summary: Check a payment with the provider and deliver the order
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PaymentReference' }
      responses:
        '200':
          description: The order. It is refunded if its seats were gone when the payment arrived.
          content:
            application/json:
              schema: { $ref: '#/schemas/Order' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      summary: Give up a pending order
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/schemas/Order' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /orders/{id}/refund:
    post:
      operationId: refundOrder
      summary: Refund a paid order in full, or revoke a complimentary one
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/schemas/Order' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /products/{id}/sales:
    get:
      operationId: listSales
      summary: List the paid and refunded orders of a product
      parameters:
        - { $ref: '../common.yaml#/parameters/Id' }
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
                  items: { type: array, items: { $ref: '#/schemas/Sale' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /packs:
    get:
      operationId: listPacks
      summary: List the storage and credit packs
      responses:
        '200':
          description: The whole catalogue.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Pack' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  TicketQuantity: { type: integer, minimum: 1, maximum: 10 }
  OrderStatus: { type: string, enum: [pending, paid, refunded, failed] }
  PaymentReference:
    type: object
    additionalProperties: false
    required: [paymentRef]
    properties:
      paymentRef: { type: string, minLength: 1, maxLength: 200 }
  BankTransferDetails:
    type: object
    required: [accountName, iban, bic, amount, reference, qrCodeText]
    properties:
      accountName: { type: string }
      iban: { type: string }
      bic: { type: string }
      amount: { type: string, description: 'A decimal in EUR, such as 10.50.' }
      reference: { type: string, description: An ISO 11649 creditor reference. }
      qrCodeText: { type: string, description: The content of an EPC QR code. }
  Order:
    type: object
    required:
      [
        id,
        productId,
        buyerId,
        title,
        quantity,
        amountMinor,
        currency,
        status,
        paymentMethod,
        paymentRef,
        checkout,
        expiresAt,
      ]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      productId: { type: string }
      packId: { type: string, nullable: true }
      buyerId: { $ref: '../common.yaml#/schemas/Id' }
      title: { type: string }
      quantity: { type: integer }
      amountMinor: { type: integer }
      currency: { type: string }
      status: { $ref: '#/schemas/OrderStatus' }
      paymentMethod:
        type: string
        description: A `card` order is paid through Billing, a `bank_transfer` as `checkout` says.
      paymentRef: { type: string, nullable: true }
      checkout:
        type: object
        nullable: true
        additionalProperties: true
        description: How to pay.
        properties:
          url: { type: string }
          bankTransfer: { $ref: '#/schemas/BankTransferDetails' }
      expiresAt: { $ref: '../common.yaml#/schemas/Instant' }
  Sale:
    type: object
    required: [id, buyer, title, quantity, amountMinor, currency, status, paidAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      buyer: { $ref: '../common.yaml#/schemas/UserSummary' }
      title: { type: string }
      quantity: { type: integer }
      amountMinor: { type: integer }
      currency: { type: string }
      status: { $ref: '#/schemas/OrderStatus' }
      paidAt: { $ref: '../common.yaml#/schemas/Instant' }
  Pack:
    type: object
    required: [id, kind, title, priceMinor, currency, storageBytes, creditCount]
    properties:
      id: { type: string }
      kind: { type: string, enum: [storage, credits] }
      title: { type: string }
      priceMinor: { type: integer }
      currency: { type: string }
      storageBytes: { type: integer }
      creditCount: { type: integer }
