# Payloads of the routing feature. openapi.yaml refers to RoutingEvent, and every
# schema that is reachable from it gets a type in api/schema.d.ts.
components:
  schemas:
    RoutingEvent:
      oneOf:
        - $ref: '#/components/schemas/RoutingListSources'
        - $ref: '#/components/schemas/RoutingSourceList'
        - $ref: '#/components/schemas/RoutingSave'
        - $ref: '#/components/schemas/RoutingRename'
        - $ref: '#/components/schemas/RoutingProfileAction'
        - $ref: '#/components/schemas/RoutingPreview'
        - $ref: '#/components/schemas/RoutingLoadResult'
        - $ref: '#/components/schemas/RoutingProfileSummary'

    RoutingListSources:
      type: object
      description: Answered with a RoutingSourceList, which is empty for an unknown destination.
      required: [action, destinationId]
      properties:
        action: {type: string, enum: [listSources]}
        destinationId:
          type: string
          description: Such as `inputs.1`, `inputs.1.inserts`, `tracks.3`, `fxReturns.2`, `master`, `dirs.1` or `outputs.phones1`.

    RoutingSourceList:
      type: object
      required: [sources]
      properties:
        sources:
          type: array
          items:
            type: object
            description: A legal source, with the path and value of the `set` that patches it.
            required: [sourceId, path, value]
            properties:
              sourceId: {type: string}
              path: {type: string}
              value: {$ref: '#/components/schemas/RoutingValue'}

    RoutingValue:
      oneOf: [{type: string}, {type: boolean}]

    RoutingSave:
      type: object
      description: Stores the current routing in the open project. Answered with `{id}`.
      required: [action, name]
      properties:
        action: {type: string, enum: [save]}
        name: {type: string, maxLength: 60}

    RoutingRename:
      type: object
      required: [action, id, name]
      properties:
        action: {type: string, enum: [rename]}
        id: {type: string}
        name: {type: string, maxLength: 60}

    RoutingProfileAction:
      type: object
      description: '`preview` is answered with a RoutingPreview, and `load` with a RoutingLoadResult.'
      required: [action, id]
      properties:
        action: {type: string, enum: [preview, load, delete]}
        id: {type: string}
        isConfirmed: {type: boolean}

    RoutingPreview:
      type: object
      required: [changes, skipped, musicianNames]
      properties:
        changes: {type: array, items: {$ref: '#/components/schemas/RoutingChange'}}
        skipped: {type: array, items: {$ref: '#/components/schemas/RoutingChange'}}
        musicianNames: {type: array, items: {type: string}}

    RoutingChange:
      type: object
      required: [path, from, to]
      properties:
        path: {type: string}
        from: {$ref: '#/components/schemas/RoutingValue'}
        to: {$ref: '#/components/schemas/RoutingValue'}
        reason:
          type: string
          description: Why the change is skipped.
          enum: [effectAbsent, linkedChannel, feedback, surround, trackDirect]

    RoutingLoadResult:
      type: object
      required: [changeCount, skippedCount]
      properties:
        changeCount: {type: integer}
        skippedCount: {type: integer}

    RoutingProfileSummary:
      type: object
      description: An entry of the state value `routing.profiles`.
      required: [id, name, modelId, createdAt]
      properties:
        id: {type: string}
        name: {type: string}
        modelId: {type: string}
        createdAt: {type: string, format: date-time}
