openapi: 3.0.3
info:
  title: Tankside code pack registry
  version: 1.0.0
  description: >-
    Publishes versioned jurisdiction code packs. Reads are public and carry no identifier.
    Every error is `application/problem+json`. A request body is limited to 1,000,000 bytes.
security: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        default: { $ref: '#/components/responses/Failure' }

  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database is reachable and migrated
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/tokens:
    post:
      operationId: createToken
      summary: Sign in as a publisher
      description: >-
        An unknown email and a wrong password get the same 401. Too many attempts from one client
        get 429 with `Retry-After`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: A short-lived bearer token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Token' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/code-packs:
    get:
      operationId: listCodePacks
      summary: List the latest version of each pack
      description: Withdrawn versions are left out. Versions order numerically.
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The packs, ordered by id.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
            Cache-Control: { $ref: '#/components/headers/CacheControl' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodePackList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/code-packs/{id}/versions/{version}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - $ref: '#/components/parameters/PathVersion'
    get:
      operationId: getCodePack
      summary: Read one version of a pack
      description: A withdrawn version stays readable. An unpublished version is 404.
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The pack.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
            Cache-Control: { $ref: '#/components/headers/CacheControl' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodePack' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: publishCodePack
      summary: Publish a version
      description: >-
        The body's `id` and `version` must equal the path's. A published version is immutable, so
        different content for it is 409. Whitespace and member order are not content.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodePack' }
      responses:
        '200':
          description: The same content was already published. A withdrawn version stays withdrawn.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Publication' }
        '201':
          description: The version is published.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Publication' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/code-packs/{id}/versions/{version}/withdrawal:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - $ref: '#/components/parameters/PathVersion'
    put:
      operationId: withdrawCodePack
      summary: Withdraw a version
      description: The version leaves the list. Repeating the request keeps the first record.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The version is withdrawn.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Publication' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/CodePackId' }
    PathVersion:
      name: version
      in: path
      required: true
      schema: { $ref: '#/components/schemas/CodePackVersion' }
    IfNoneMatch:
      name: If-None-Match
      in: header
      schema: { type: string }

  headers:
    ETag:
      required: true
      schema: { type: string }
    CacheControl:
      required: true
      schema: { type: string }

  responses:
    Healthy:
      description: The check passed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Health' }
    NotModified:
      description: The representation matches `If-None-Match`.
      headers:
        ETag: { $ref: '#/components/headers/ETag' }
        Cache-Control: { $ref: '#/components/headers/CacheControl' }
    Failure:
      description: >-
        400 malformed JSON or parameter, 401 bad credentials or token, 404 not found, 409 different
        content for a published version, 413 body too large, 415 body not JSON, 422 invalid field,
        429 rate limited, 503 database unavailable.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    Problem:
      description: RFC 9457 problem details.
      type: object
      required: [title, status, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
        errors:
          description: The first 20 invalid fields.
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
          x-go-type-skip-optional-pointer: true

    FieldError:
      type: object
      required: [field, message]
      properties:
        field:
          description: A parameter name, or a dotted path into the body.
          type: string
          example: tankTable.3.minGallons
        message: { type: string }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }

    Credentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254, pattern: '^[^\0]+$' }
        password: { type: string, minLength: 1, maxLength: 1024 }

    Token:
      type: object
      required: [accessToken, expiresAt]
      properties:
        accessToken: { type: string }
        expiresAt: { type: string, format: date-time }

    Publication:
      description: Who published and withdrew a version, and when.
      type: object
      required: [id, version, publishedBy, publishedAt]
      properties:
        id: { $ref: '#/components/schemas/CodePackId' }
        version: { $ref: '#/components/schemas/CodePackVersion' }
        publishedBy: { type: string }
        publishedAt: { type: string, format: date-time }
        withdrawnBy: { type: string }
        withdrawnAt: { type: string, format: date-time }

    CodePackList:
      type: object
      required: [codePacks]
      properties:
        codePacks:
          type: array
          items: { $ref: '#/components/schemas/CodePackSummary' }

    CodePackSummary:
      type: object
      required: [id, name, version, changeSummary, formatVersion]
      properties:
        id: { $ref: '#/components/schemas/CodePackId' }
        name: { $ref: '#/components/schemas/ShortText' }
        version: { $ref: '#/components/schemas/CodePackVersion' }
        changeSummary: { $ref: '#/components/schemas/LongText' }
        formatVersion:
          description: A client cannot read a pack whose format is newer than its own.
          type: integer
          minimum: 1

    CodePackId:
      type: string
      pattern: '^[a-z][a-z0-9-]{0,39}$'
      example: texas

    CodePackVersion:
      description: '`year.revision`, without leading zeros.'
      type: string
      pattern: '^[1-9]\d{3}\.(0|[1-9]\d{0,3})$'
      example: '2027.1'

    ShortText:
      description: Not blank, and without a NUL character.
      type: string
      maxLength: 200
      pattern: '^[ \t\r\n]*[^ \t\r\n\0][^\0]*$'

    LongText:
      description: Not blank, and without a NUL character.
      type: string
      maxLength: 2000
      pattern: '^[ \t\r\n]*[^ \t\r\n\0][^\0]*$'

    PositiveInteger: { type: integer, minimum: 1, maximum: 1000000 }

    PositiveNumber:
      { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 1000000 }

    NonNegativeNumber: { type: number, format: double, minimum: 0, maximum: 1000000 }

    CodePack:
      type: object
      additionalProperties: false
      required:
        - formatVersion
        - id
        - name
        - version
        - changeSummary
        - systemTemplates
        - setbacks
        - tankTable
        - flowPerBedroomGpd
        - retentionDays
        - catalogueSizes
        - pumping
        - sources
      properties:
        formatVersion: { type: integer, enum: [1], x-enum-varnames: [FormatVersion1] }
        id: { $ref: '#/components/schemas/CodePackId' }
        name: { $ref: '#/components/schemas/ShortText' }
        version: { $ref: '#/components/schemas/CodePackVersion' }
        changeSummary: { $ref: '#/components/schemas/LongText' }
        notice: { $ref: '#/components/schemas/LongText' }
        systemTemplates: { $ref: '#/components/schemas/SystemTemplates' }
        serviceIntervalMonths: { $ref: '#/components/schemas/ServiceIntervals' }
        setbacks:
          description: One row per feature and component.
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: '#/components/schemas/Setback' }
        tankTable:
          description: '`bedrooms` ascends and `minGallons` never decreases.'
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/TankTableRow' }
        baseFlowGpd: { $ref: '#/components/schemas/PositiveNumber' }
        flowPerBedroomGpd: { $ref: '#/components/schemas/PositiveNumber' }
        retentionDays: { $ref: '#/components/schemas/PositiveNumber' }
        tankFlowBands:
          description: >-
            `maxFlowGpd` ascends, and the last band alone omits it. Capacity is positive and never
            decreases from one band to the next.
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/TankFlowBand' }
        catalogueSizes:
          description: Gallons, ascending.
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/PositiveInteger' }
        pumping:
          description: One row per tank size and occupant count.
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/PumpingRow' }
        sources: { $ref: '#/components/schemas/TableSources' }

    SystemTemplates:
      type: object
      additionalProperties: false
      required: [gravity, pump, aerobic, mound, drip, lowPressure, other]
      properties:
        gravity: { $ref: '#/components/schemas/Template' }
        pump: { $ref: '#/components/schemas/Template' }
        aerobic: { $ref: '#/components/schemas/Template' }
        mound: { $ref: '#/components/schemas/Template' }
        drip: { $ref: '#/components/schemas/Template' }
        lowPressure: { $ref: '#/components/schemas/Template' }
        other: { $ref: '#/components/schemas/Template' }

    ServiceIntervals:
      type: object
      additionalProperties: false
      properties:
        gravity: { $ref: '#/components/schemas/PositiveInteger' }
        pump: { $ref: '#/components/schemas/PositiveInteger' }
        aerobic: { $ref: '#/components/schemas/PositiveInteger' }
        mound: { $ref: '#/components/schemas/PositiveInteger' }
        drip: { $ref: '#/components/schemas/PositiveInteger' }
        lowPressure: { $ref: '#/components/schemas/PositiveInteger' }
        other: { $ref: '#/components/schemas/PositiveInteger' }

    Template:
      description: Keys are unique within a template. The prefix `custom.` is reserved.
      type: array
      minItems: 1
      maxItems: 200
      items: { $ref: '#/components/schemas/TemplateItem' }

    TemplateItem:
      type: object
      additionalProperties: false
      required: [key, section, label, suggestedNotes]
      properties:
        key: { type: string, pattern: '^[a-z][a-z0-9.-]{0,63}$' }
        section: { $ref: '#/components/schemas/ShortText' }
        label: { $ref: '#/components/schemas/ShortText' }
        unit: { $ref: '#/components/schemas/ShortText' }
        suggestedNotes:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/SuggestedNote' }

    SuggestedNote:
      type: object
      additionalProperties: false
      required: [label, text]
      properties:
        label: { $ref: '#/components/schemas/ShortText' }
        text: { $ref: '#/components/schemas/LongText' }

    Setback:
      type: object
      additionalProperties: false
      required: [feature, component, distanceFt]
      properties:
        feature: { $ref: '#/components/schemas/ShortText' }
        component:
          type: string
          enum: [tank, field, spray]
          x-enum-varnames: [ComponentTank, ComponentField, ComponentSpray]
        distanceFt: { $ref: '#/components/schemas/PositiveNumber' }
        note: { $ref: '#/components/schemas/LongText' }

    TankTableRow:
      type: object
      additionalProperties: false
      required: [bedrooms, minGallons]
      properties:
        bedrooms: { $ref: '#/components/schemas/PositiveInteger' }
        minGallons: { $ref: '#/components/schemas/PositiveNumber' }

    TankFlowBand:
      description: Capacity is `baseGallons + gallonsPerGpd * flow`.
      type: object
      additionalProperties: false
      required: [baseGallons, gallonsPerGpd]
      properties:
        maxFlowGpd: { $ref: '#/components/schemas/PositiveNumber' }
        baseGallons: { $ref: '#/components/schemas/NonNegativeNumber' }
        gallonsPerGpd: { $ref: '#/components/schemas/NonNegativeNumber' }

    PumpingRow:
      type: object
      additionalProperties: false
      required: [tankGallons, occupants, yearsInterval]
      properties:
        tankGallons: { $ref: '#/components/schemas/PositiveInteger' }
        occupants: { $ref: '#/components/schemas/PositiveInteger' }
        yearsInterval: { $ref: '#/components/schemas/PositiveNumber' }

    TableSources:
      type: object
      additionalProperties: false
      required: [setbacks, tankSizing, catalogue, pumping]
      properties:
        setbacks: { $ref: '#/components/schemas/TableSource' }
        tankSizing: { $ref: '#/components/schemas/TableSource' }
        catalogue: { $ref: '#/components/schemas/TableSource' }
        pumping: { $ref: '#/components/schemas/TableSource' }

    TableSource:
      type: object
      additionalProperties: false
      required: [source, isVerified]
      properties:
        source: { $ref: '#/components/schemas/LongText' }
        isVerified: { type: boolean }
        notes:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/LongText' }
