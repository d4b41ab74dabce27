paths:
  /wallet:
    get:
      operationId: getWallet
      summary: Get the balance and the sales of the last 14 days
      parameters:
        - { $ref: '../common.yaml#/parameters/TimeZone' }
      responses:
        '200':
          description: The wallet.
          content:
            application/json:
              schema: { $ref: '#/schemas/Wallet' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /wallet/entries:
    get:
      operationId: listWalletEntries
      summary: List sales, refunds and payouts
      parameters:
        - { name: type, in: query, schema: { $ref: '#/schemas/WalletEntryType' } }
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
                  items: { type: array, items: { $ref: '#/schemas/WalletEntry' } }
                  nextCursor: { $ref: '../common.yaml#/schemas/NextCursor' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /wallet/export:
    get:
      operationId: exportWallet
      summary: Download every wallet entry
      responses:
        '200':
          description: One row for each entry.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /payouts:
    post:
      operationId: requestPayout
      summary: Pay out to the verified account. A repeated `id` pays once
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [amountMinor]
              properties:
                id: { $ref: '../common.yaml#/schemas/Id' }
                amountMinor: { type: integer, minimum: 1, maximum: 1000000000000 }
      responses:
        '201':
          description: The payout.
          content:
            application/json:
              schema:
                type: object
                required: [id, amountMinor, currency, status]
                properties:
                  id: { $ref: '../common.yaml#/schemas/Id' }
                  amountMinor: { type: integer }
                  currency: { type: string }
                  status: { type: string, enum: [pending, settled, failed] }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /payout-account:
    get:
      operationId: getPayoutAccount
      summary: Get the payout account
      responses:
        '200':
          description: The payout account.
          content:
            application/json:
              schema: { $ref: '#/schemas/PayoutAccountState' }
        default: { $ref: '../common.yaml#/responses/Problem' }
    put:
      operationId: setPayoutAccount
      summary: Replace the payout account and start its verification
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [holderName, accountNumber]
              properties:
                holderName: { $ref: '../common.yaml#/schemas/Name' }
                accountNumber: { $ref: '../common.yaml#/schemas/Name' }
                emailCode:
                  type: string
                  maxLength: 32
                  description: From `POST /auth/code`. Replacing an account without it gives 422 `email_code_required`.
      responses:
        '200':
          description: The payout account.
          content:
            application/json:
              schema: { $ref: '#/schemas/PayoutAccountState' }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /payout-account/verify:
    post:
      operationId: verifyPayoutAccount
      summary: Verify the payout account with the code that was sent to it
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code: { $ref: '../common.yaml#/schemas/Name' }
      responses:
        '200':
          description: The payout account.
          content:
            application/json:
              schema: { $ref: '#/schemas/PayoutAccountState' }
        default: { $ref: '../common.yaml#/responses/Problem' }

schemas:
  WalletEntryType: { type: string, enum: [sale, refund, payout] }
  Wallet:
    type: object
    required: [balanceMinor, currency, launchCurrencies, canAcceptPayments, dailySales]
    properties:
      balanceMinor: { type: integer }
      currency: { type: string }
      launchCurrencies: { type: array, items: { type: string } }
      canAcceptPayments: { type: boolean }
      liveLaunchCount: { type: integer }
      dailySales:
        type: array
        description: Oldest first, ending with today.
        items:
          type: object
          required: [date, amountMinor, saleCount]
          properties:
            date: { $ref: '../common.yaml#/schemas/Date' }
            amountMinor: { type: integer }
            saleCount: { type: integer }
  WalletEntry:
    type: object
    required: [id, type, amountMinor, currency, createdAt]
    properties:
      id: { $ref: '../common.yaml#/schemas/Id' }
      type: { $ref: '#/schemas/WalletEntryType' }
      amountMinor: { type: integer }
      currency: { type: string }
      createdAt: { $ref: '../common.yaml#/schemas/Instant' }
      orderId: { type: string, nullable: true }
      orderStatus: { type: string, nullable: true }
      title: { type: string, nullable: true }
      quantity: { type: integer, nullable: true }
      productType: { type: string, nullable: true }
      buyer: { $ref: '../common.yaml#/schemas/UserSummary' }
      transferStatus: { type: string, nullable: true }
  PayoutAccountState:
    type: object
    required: [account]
    properties:
      account:
        type: object
        nullable: true
        required: [holderName, maskedNumber, isVerified, verificationInstructions]
        properties:
          holderName: { type: string }
          maskedNumber: { type: string }
          isVerified: { type: boolean }
          verificationInstructions: { type: string }
