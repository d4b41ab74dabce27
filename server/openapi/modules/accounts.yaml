paths:
  /me/export:
    get:
      operationId: exportAccount
      summary: Download every page, file version and record of the account
      responses:
        '200':
          description: A streamed zip.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '../common.yaml#/responses/Problem' }

  /me/deletion:
    get:
      operationId: previewAccountDeletion
      summary: Get what deleting the account would refund and pay out
      responses:
        '200':
          description: The blockerCode is the 409 code that a deletion would get now.
          content:
            application/json:
              schema:
                type: object
                required: [refundCount, refundMinor, payoutMinor, currency, blockerCode]
                properties:
                  refundCount: { type: integer }
                  refundMinor: { type: integer }
                  payoutMinor: { type: integer }
                  currency: { type: string }
                  blockerCode: { type: string, nullable: true }
        default: { $ref: '../common.yaml#/responses/Problem' }
    post:
      operationId: deleteAccount
      summary: Delete the account, confirmed by a code from POST /auth/code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code: { $ref: 'auth.yaml#/schemas/EmailCode' }
      responses:
        '204': { $ref: '../common.yaml#/responses/NoContent' }
        default: { $ref: '../common.yaml#/responses/Problem' }
