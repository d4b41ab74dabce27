schemas:
  PageItemId: { type: string, minLength: 1, maxLength: 64 }
  PageText:
    type: string
    description: Limited only by the size of the page, 1.5 MB as JSON.
    maxLength: 2097152
  PageTitle: { type: string, maxLength: 200 }
  PageKind: { type: string, enum: [blank, lyrics, titles, screenplay, releasePlan, checklist] }
  FontLook:
    type: object
    nullable: true
    description: Null, or an omitted field, stands for the default of the page's kind.
    additionalProperties: false
    properties:
      font: { type: string, enum: [inter, lora, courierPrime, montserrat, caveat] }
      size: { type: number, minimum: 12, maximum: 32 }
      weight: { type: string, enum: [regular, medium, bold] }
      lineSpacing: { type: number, minimum: 1, maximum: 3 }
      letterSpacing: { type: number, minimum: -1, maximum: 5 }
      wordSpacing: { type: number, minimum: -2, maximum: 16 }
  TextMarks:
    type: array
    maxItems: 50000
    items:
      type: object
      description: Indexes count UTF-16 units, and `endIndex` is exclusive.
      additionalProperties: false
      required: [type, startIndex, endIndex]
      properties:
        type: { type: string, enum: [bold, italic, strikethrough, code, link] }
        startIndex: { $ref: '../common.yaml#/schemas/Count' }
        endIndex: { $ref: '../common.yaml#/schemas/Count' }
        href: { $ref: '#/schemas/PageText' }
  PageColumn:
    type: object
    additionalProperties: false
    required: [id, title]
    properties:
      id: { $ref: '#/schemas/PageItemId' }
      title: { $ref: '#/schemas/PageText' }
      align: { type: string, enum: [left, center, right] }
  KanbanCard:
    type: object
    additionalProperties: false
    required: [id, column, title]
    properties:
      id: { $ref: '#/schemas/PageItemId' }
      column: { $ref: '#/schemas/PageItemId' }
      title: { $ref: '#/schemas/PageText' }
      dueDate: { type: string, format: date, nullable: true }
      labels: { type: array, maxItems: 500000, items: { $ref: '#/schemas/PageText' } }
      assigneeIds: { type: array, maxItems: 50000, items: { $ref: '../common.yaml#/schemas/Id' } }
      notes: { $ref: '#/schemas/PageText' }
      checked: { type: boolean }
  TableRow:
    type: object
    additionalProperties: false
    required: [id, cells]
    properties:
      id: { $ref: '#/schemas/PageItemId' }
      cells:
        type: object
        description: By column id.
        maxProperties: 200
        additionalProperties:
          type: object
          additionalProperties: false
          required: [text]
          properties:
            text: { $ref: '#/schemas/PageText' }
            marks: { $ref: '#/schemas/TextMarks' }
  GraphPoint:
    type: object
    additionalProperties: false
    required: [id, label, value]
    properties:
      id: { $ref: '#/schemas/PageItemId' }
      label: { $ref: '#/schemas/PageText' }
      value: { type: number, minimum: -9007199254740991, maximum: 9007199254740991 }
  PageBlocks:
    type: array
    description: A page holds at most 10,000 blocks, 12 levels deep.
    maxItems: 100000
    items: { $ref: '#/schemas/PageBlock' }
  PageBlock:
    type: object
    description: >-
      A kanban needs `columns` and `cards`, a table `columns` and `rows`, a graph `chartType` and
      `points`, audio and image `fileId`, a divider nothing, and every other type `text`. A raw
      block holds imported source, such as HTML, that is exported unchanged.
    additionalProperties: false
    required: [id, type]
    properties:
      id: { $ref: '#/schemas/PageItemId' }
      type:
        type: string
        enum:
          [
            text,
            heading,
            checklist,
            bullet,
            numbered,
            quote,
            code,
            raw,
            divider,
            table,
            kanban,
            graph,
            audio,
            image,
            sceneHeading,
            action,
            character,
            parenthetical,
            dialogue,
            transition,
          ]
      text: { $ref: '#/schemas/PageText' }
      marks: { $ref: '#/schemas/TextMarks' }
      children: { type: array, maxItems: 100000, items: { $ref: '#/schemas/PageBlock' } }
      level: { type: integer, minimum: 1, maximum: 6 }
      checked: { type: boolean }
      startNumber: { type: integer, minimum: 0, maximum: 999999999 }
      language: { $ref: '#/schemas/PageText' }
      columns: { type: array, maxItems: 1000, items: { $ref: '#/schemas/PageColumn' } }
      cards: { type: array, maxItems: 50000, items: { $ref: '#/schemas/KanbanCard' } }
      rows: { type: array, maxItems: 50000, items: { $ref: '#/schemas/TableRow' } }
      chartType: { type: string, enum: [bar, line, pie] }
      points: { type: array, maxItems: 50000, items: { $ref: '#/schemas/GraphPoint' } }
      fileId: { $ref: '../common.yaml#/schemas/Id' }
  PageContent:
    type: object
    required: [title]
    properties:
      title: { $ref: '#/schemas/PageTitle' }
      titleMarks: { $ref: '#/schemas/TextMarks' }
      kind: { $ref: '#/schemas/PageKind' }
      fontLook: { $ref: '#/schemas/FontLook' }
      blocks: { $ref: '#/schemas/PageBlocks' }
