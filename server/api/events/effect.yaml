# Payloads of the effect processors. docs/effects.md lists the state paths.
components:
  schemas:
    EffectEvent:
      oneOf:
        - $ref: '#/components/schemas/EffectCatalogRequest'
        - $ref: '#/components/schemas/EffectSelection'
        - $ref: '#/components/schemas/EffectCatalog'

    EffectCatalogRequest:
      type: object
      required: [action]
      properties:
        action: {type: string, enum: [getCatalog]}

    EffectSelection:
      description: Acknowledged once the processor has been read again.
      type: object
      required: [action, processor, number]
      properties:
        action: {type: string, enum: [selectAlgorithm, selectPreset, selectUserPatch]}
        processor: {type: integer, minimum: 1, maximum: 8}
        number: {type: integer, minimum: 0}
        isConfirmed: {type: boolean}

    EffectCatalog:
      description: The result of getCatalog.
      type: object
      required: [algorithms, presets, presetCount, userPatchCount, tables, algorithmProcessors]
      properties:
        algorithms:
          type: array
          items: {$ref: '#/components/schemas/EffectAlgorithm'}
        presets:
          description: Empty on a model whose presets are chosen by number.
          type: array
          items: {$ref: '#/components/schemas/EffectPreset'}
        presetCount: {type: integer}
        userPatchCount: {type: integer}
        tables:
          type: object
          additionalProperties: {type: array, items: {type: number}}
        algorithmProcessors:
          description: The processors that accept selectAlgorithm.
          type: array
          items: {type: integer}

    EffectAlgorithm:
      type: object
      required: [number, name, disablesNextProcessor, parameters]
      properties:
        number: {type: integer}
        name: {type: string}
        disablesNextProcessor: {type: boolean}
        parameters:
          type: array
          items: {$ref: '#/components/schemas/EffectParameter'}

    EffectParameter:
      type: object
      required: [index, name, kind]
      properties:
        index: {type: integer}
        name: {type: string, description: '"Block: Field". A block''s own switch has the field SW.'}
        kind: {type: string, enum: [switch, number, table, choice]}
        min: {type: number}
        max: {type: number}
        step: {type: number}
        unit: {type: string}
        table: {type: string}
        choices: {type: array, items: {type: string}}
        specialValues:
          type: array
          items:
            type: object
            required: [value, name]
            properties:
              value: {type: number}
              name: {type: string}
        linkIndex: {type: integer, description: The switch that makes this parameter follow channel A.}
        delayPartnerIndex: {type: integer, description: The parameter whose absolute value counts against this one's maximum.}

    EffectPreset:
      type: object
      required: [number, name, algorithm, connection, input]
      properties:
        number: {type: integer}
        name: {type: string}
        algorithm: {type: integer}
        connection: {type: string}
        input: {type: string}
