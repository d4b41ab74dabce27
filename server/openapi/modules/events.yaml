paths:
  /events:
    get:
      operationId: streamEvents
      summary: Receive a `change` event, `{ resource, id }`, whenever readable data changes
      responses:
        '200':
          description: Server-sent events.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '../common.yaml#/responses/Problem' }
