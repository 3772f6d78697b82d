# Payloads of the Socket.IO events that every screen uses.
components:
  schemas:
    AuthEvent:
      type: object
      required: [role]
      properties:
        role:
          type: string
          enum: [engineer, musician]
        pin: {type: string}
        token: {type: string, description: An unknown or revoked token counts as no token.}
        name: {type: string, maxLength: 60}

    AuthResult:
      type: object
      required: [clientId, token]
      properties:
        clientId: {type: string}
        token: {type: string}

    SetEvent:
      type: object
      required: [path, v]
      properties:
        path: {type: string, example: tracks.3.fader}
        v: {nullable: true, description: The new value. A number is clamped to the parameter's range.}
        from: {type: string, description: The sender's clientId.}
        gesture: {type: string, description: Equal for all sets of one drag or compound action.}
        isConfirmed: {type: boolean}

    ViewEvent:
      type: object
      required: [section]
      properties:
        section: {$ref: '#/components/schemas/MeterSection'}
        channelIds:
          type: array
          items: {type: string, example: inputs.1}

    MeterSection:
      type: string
      enum: [inputs, tracks, fxReturns, aux, '']

    FailureResult:
      type: object
      description: The acknowledgement of a failed request, with the details of its code.
      additionalProperties: true
      required: [error]
      properties:
        error: {type: string}

    StatusEvent:
      type: object
      required: [consoleState, model, pinRequired, songName, syncProgress, version]
      properties:
        consoleState:
          type: string
          enum: [disconnected, syncing, connected]
        model: {type: string, description: The display name; empty until a console is known.}
        pinRequired: {type: boolean}
        songName: {type: string}
        syncProgress: {type: number, minimum: 0, maximum: 1}
        battery:
          type: object
          required: [level, isCharging]
          properties:
            level: {type: integer, minimum: 0, maximum: 100}
            isCharging: {type: boolean}
        version: {type: string}

    StateEvent:
      type: object
      required: [isSnapshot, values]
      properties:
        isSnapshot: {type: boolean}
        values:
          type: object
          description: Values by path. A path that was never sent is unknown.
          additionalProperties: true
        removed:
          type: array
          items: {type: string}
        from: {type: string, description: 'The clientId that caused the patch, or `console`.'}

    MeterEvent:
      type: object
      description: Levels are in dB; 0 is full scale and -127 is silence.
      required: [section]
      properties:
        section: {$ref: '#/components/schemas/MeterSection'}
        levels:
          type: array
          description: One level a channel; two (left, right) for each FX return.
          items: {type: integer}
        master:
          type: array
          description: Left and right.
          items: {type: integer}

    ErrorEvent:
      type: object
      additionalProperties: true
      required: [code, message, event]
      properties:
        code: {type: string}
        message: {type: string, description: Technical English.}
        event: {type: string, description: The name of the event that failed.}
        path: {type: string}
        reason: {type: string, description: With `confirmation_required`.}
        remainingAttempts: {type: integer, description: With `invalid_pin`.}
        retryAfterSeconds: {type: integer, description: With `pin_locked`.}
        limit: {type: string, description: The name of the limit that was reached.}
        maximum: {type: integer, description: The value of that limit.}

    ConsoleProfile:
      type: object
      description: The value of the state path `profile`.
      required: [id, name, evidence, sections, capabilities, levelTableDb, tables, parameters]
      properties:
        id: {type: string}
        name: {type: string}
        evidence: {type: string}
        sections:
          type: object
          description: The channel count of each section.
          additionalProperties: {type: integer}
        capabilities:
          type: object
          additionalProperties: {type: boolean}
        levelTableDb:
          type: array
          description: The level in dB of each fader step, 0 to 127.
          items: {type: number}
        tables:
          type: object
          additionalProperties:
            type: array
            items: {type: number}
        parameters:
          type: object
          description: By pattern, which is a path with its first index replaced by `*`.
          additionalProperties: {$ref: '#/components/schemas/ParameterDescription'}

    ParameterDescription:
      type: object
      required: [kind]
      properties:
        kind:
          type: string
          enum: [switch, level, number, table, choice, text, time]
        min: {type: number}
        max: {type: number}
        step: {type: number}
        unit: {type: string}
        table: {type: string}
        choices:
          type: array
          items: {type: string}
        isReadOnly: {type: boolean}
