openapi: 3.0.3
info:
  title: Longthrow bridge
  version: '1'
  description: |
    The HTTP API that the bridge app calls, and the payloads of the Socket.IO
    events that the web console exchanges with the server. Owner requests are
    accepted from loopback only. docs/protocol.md is the manual.
servers:
  - url: /api/v1
security:
  - ownerToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report the server's version
      security: []
      responses:
        '200':
          description: The server is running.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Failure'}

  /status:
    get:
      operationId: getStatus
      summary: Report listeners, clients, errors and the console link
      responses:
        '200':
          description: The current status.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BridgeStatus'}
        default: {$ref: '#/components/responses/Failure'}

  /network:
    put:
      operationId: setNetwork
      summary: Change the port and the LAN address
      description: On 409 (`port_in_use`, `address_unavailable`) the previous listeners keep serving.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Network'}
      responses:
        '204': {description: The new listeners are serving.}
        default: {$ref: '#/components/responses/Failure'}

  /battery:
    put:
      operationId: setBattery
      summary: Publish the bridge phone's battery to clients
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Battery'}
      responses:
        '204': {description: Published.}
        default: {$ref: '#/components/responses/Failure'}

  /pin:
    put:
      operationId: setPin
      summary: Set or change the engineer PIN
      description: Revokes every engineer session and closes its sockets.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PinRequest'}
      responses:
        '200':
          description: The hash to pass as LONGTHROW_PIN_HASH at each start.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PinHash'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: clearPin
      summary: Remove the engineer PIN
      description: Revokes every engineer session and closes its sockets, if a PIN was set.
      responses:
        '204': {description: No PIN is required.}
        default: {$ref: '#/components/responses/Failure'}

  /console/midi:
    get:
      operationId: openMidiRelay
      summary: Open the MIDI relay WebSocket
      description: |
        An open socket means that the MIDI interface is attached; a new socket
        replaces the previous one. Binary frames are MIDI bytes: split anywhere
        from the console, whole messages toward it. The relay answers each frame
        with the text frame `send_complete` once the interface has accepted it.
      responses:
        '101': {description: Switching to WebSocket.}
        default: {$ref: '#/components/responses/Failure'}

  /console/models:
    get:
      operationId: listConsoleModels
      summary: List the supported console models
      responses:
        '200':
          description: The models.
          content:
            application/json:
              schema:
                type: array
                items: {$ref: '#/components/schemas/ConsoleModel'}
        default: {$ref: '#/components/responses/Failure'}

  /console/model:
    put:
      operationId: setConsoleModel
      summary: Override the detected model
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ModelOverride'}
      responses:
        '204': {description: Stored.}
        default: {$ref: '#/components/responses/Failure'}

  /console/effect-count:
    put:
      operationId: setEffectCount
      summary: Override the detected number of effect processors
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EffectCountOverride'}
      responses:
        '204': {description: Stored.}
        default: {$ref: '#/components/responses/Failure'}

  /console/resync:
    post:
      operationId: resyncConsole
      summary: Read everything from the console again
      responses:
        '204': {description: Started.}
        default: {$ref: '#/components/responses/Failure'}

  /console/setup:
    post:
      operationId: setUpConsole
      summary: Switch on the console's SysEx transmission
      description: Stores the consent `transmit`, which covers that one setting.
      responses:
        '204': {description: Queued.}
        default: {$ref: '#/components/responses/Failure'}

  /console/settings/fix:
    post:
      operationId: fixConsoleSettings
      summary: Correct the wrong console settings that the given consents cover
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SettingsFix'}
      responses:
        '204': {description: Queued.}
        default: {$ref: '#/components/responses/Failure'}

  /console/consents:
    delete:
      operationId: clearConsents
      summary: Withdraw every stored consent to change console settings
      responses:
        '204': {description: Withdrawn.}
        default: {$ref: '#/components/responses/Failure'}

  /console/check:
    post:
      operationId: startConsoleCheck
      summary: Start the console check, or start it again
      responses:
        '204': {description: Started.}
        default: {$ref: '#/components/responses/Failure'}
    get:
      operationId: getConsoleCheck
      summary: Report the progress of the console check
      responses:
        '200':
          description: The progress.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConsoleCheck'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: stopConsoleCheck
      summary: End the console check
      responses:
        '204': {description: Ended.}
        default: {$ref: '#/components/responses/Failure'}

  /console/check/report:
    get:
      operationId: getConsoleCheckReport
      summary: Download the results and the MIDI capture of the console check
      responses:
        '200':
          description: The report file.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConsoleCheckReport'}
        default: {$ref: '#/components/responses/Failure'}

  /backup:
    get:
      operationId: exportBackup
      summary: Stream a backup file
      security:
        - ownerToken: []
        - engineerToken: []
      parameters:
        - name: keepAwake
          in: query
          description: The app's keep-screen-on setting, recorded in the file. True when absent.
          schema: {type: boolean}
      responses:
        '200':
          description: The backup file.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BackupFile'}
        default: {$ref: '#/components/responses/Failure'}

  /restore/preview:
    post:
      operationId: previewRestore
      summary: Validate a backup file and summarize it, changing nothing
      requestBody: {$ref: '#/components/requestBodies/BackupUpload'}
      responses:
        '200': {$ref: '#/components/responses/BackupSummaryResult'}
        default: {$ref: '#/components/responses/Failure'}

  /restore:
    post:
      operationId: restoreBackup
      summary: Replace the stored data with a backup file, in one transaction
      requestBody: {$ref: '#/components/requestBodies/BackupUpload'}
      responses:
        '200': {$ref: '#/components/responses/BackupSummaryResult'}
        default: {$ref: '#/components/responses/Failure'}

components:
  securitySchemes:
    ownerToken:
      type: http
      scheme: bearer
      description: The value of LONGTHROW_OWNER_TOKEN. Accepted from loopback only.
    engineerToken:
      type: http
      scheme: bearer
      description: The session token that `auth` returned to an engineer.

  requestBodies:
    BackupUpload:
      required: true
      description: The backup file as it is, at most 128 MB. The content type is ignored.
      content:
        application/octet-stream:
          schema: {type: string, format: binary}

  responses:
    Failure:
      description: The request failed and nothing changed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ApiError'}
    BackupSummaryResult:
      description: |
        What the file holds. A bad file fails with `backup_truncated`, `backup_foreign`,
        `backup_newer_version`, `backup_invalid` or `backup_too_large`.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/BackupSummary'}

  schemas:
    # HTTP API

    ApiError:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |
            `unauthorized` (401), `forbidden` (403), `invalid_request` (400), `not_found` (404),
            `port_in_use`, `address_unavailable`, `console_disconnected`, `not_ready`,
            `unsupported` (409), `backup_too_large` (413), other `backup_*` (422),
            `rate_limited` (429), `storage_failed`, `internal_error` (500).
        message: {type: string, description: Technical English.}

    Health:
      type: object
      required: [version]
      properties:
        version: {type: string, example: 0.1.0}

    Network:
      type: object
      required: [port, lanAddress]
      properties:
        port: {type: integer, minimum: 1024, maximum: 65535}
        lanAddress:
          type: string
          description: A private IPv4 address of this device, or '' for loopback only.

    Battery:
      type: object
      required: [level, isCharging]
      properties:
        level: {type: integer, minimum: 0, maximum: 100}
        isCharging: {type: boolean}

    PinRequest:
      type: object
      required: [pin]
      properties:
        pin: {type: string, pattern: '^[0-9]{4,8}$'}

    PinHash:
      type: object
      required: [pinHash]
      properties:
        pinHash: {type: string}

    Role:
      type: string
      enum: [engineer, musician]

    BridgeStatus:
      type: object
      required: [version, startedAt, port, lanAddress, pinRequired, goroutineCount, clients, errors, console]
      properties:
        version: {type: string}
        startedAt: {type: string, format: date-time}
        port: {type: integer}
        lanAddress: {type: string, description: Empty while the server listens on loopback only.}
        pinRequired: {type: boolean}
        goroutineCount: {type: integer, description: Grows only with the number of connections.}
        clients:
          type: array
          items: {$ref: '#/components/schemas/ConnectedClient'}
        errors:
          type: array
          items: {$ref: '#/components/schemas/ErrorRecord'}
        console: {$ref: '#/components/schemas/ConsoleStatus'}

    ConnectedClient:
      type: object
      required: [id, role, name, detail, connectedAt]
      properties:
        id: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        name: {type: string}
        detail: {type: string, description: What the client is working on; may be empty.}
        connectedAt: {type: string, format: date-time}

    ErrorRecord:
      type: object
      required: [code, message, count, lastAt]
      properties:
        code:
          type: string
          description: |
            `corrupt_message`, `console_lost`, `relay_timeout`, `write_rejected` or
            `storage_failed`. Show any other code by its message.
        message: {type: string}
        count: {type: integer}
        lastAt: {type: string, format: date-time}

    ConsoleStatus:
      type: object
      required:
        - linkState
        - modelId
        - modelName
        - modelOverride
        - songName
        - syncProgress
        - lastContactAt
        - effectCount
        - maxEffectCount
        - effectCountOverride
        - needsEffectCountConfirmation
        - corruptMessageCount
        - messageRates
        - settings
        - consents
      properties:
        linkState:
          type: string
          enum: [detached, searching, unresponsive, thru, damaged, unknownModel, syncing, connected]
        modelId: {type: string, description: Empty until a model is known.}
        modelName: {type: string}
        modelOverride: {type: string, description: Empty while the model is detected.}
        songName: {type: string}
        syncProgress: {type: number, minimum: 0, maximum: 1}
        lastContactAt: {type: string, format: date-time, nullable: true}
        effectCount: {type: integer}
        maxEffectCount: {type: integer}
        effectCountOverride: {type: integer, nullable: true}
        needsEffectCountConfirmation: {type: boolean}
        corruptMessageCount: {type: integer}
        messageRates:
          type: array
          description: MIDI messages in each of the last 60 seconds, oldest first.
          items: {type: integer}
        settings:
          type: array
          items: {$ref: '#/components/schemas/ConsoleSetting'}
        consents:
          type: array
          description: The stored consents.
          items: {$ref: '#/components/schemas/Consent'}

    ConsoleSetting:
      type: object
      required: [id, name, menuPath, requiredLabel, currentLabel, state, consent]
      properties:
        id: {type: string}
        name: {type: string}
        menuPath: {type: string}
        requiredLabel: {type: string}
        currentLabel: {type: string}
        state:
          type: string
          description: A `manual` setting has no address; the owner checks it on the panel.
          enum: [correct, wrong, unknown, manual]
        consent:
          type: string
          description: The consent that lets the server change it, or '' if it never does.
          enum: [midi, transport, syncMode, '']

    Consent:
      type: string
      description: |
        `transmit` covers SysEx Tx alone, `midi` the other MIDI settings, and `transport`
        MMC and the sync generator. `syncMode` is never stored.
      enum: [transmit, midi, transport, syncMode]

    SettingsFix:
      type: object
      required: [consents]
      properties:
        consents:
          type: array
          items: {$ref: '#/components/schemas/Consent'}

    ConsoleModel:
      type: object
      required: [id, name, evidence]
      properties:
        id: {type: string, example: vs-2480}
        name: {type: string, example: VS-2480}
        evidence: {type: string, description: Where the model's addresses come from.}

    ModelOverride:
      type: object
      required: [modelId]
      properties:
        modelId: {type: string, description: "A model's id, or '' to detect it."}

    EffectCountOverride:
      type: object
      required: [count]
      properties:
        count: {type: integer, minimum: 0, maximum: 8, nullable: true, description: Null detects it.}

    ConsoleCheckStep:
      type: object
      required: [id, state, detail]
      properties:
        id:
          type: string
          enum: [identity, replyTime, fader, pan, mute]
        state:
          type: string
          enum: [waiting, passed, unsupported]
        detail: {type: string}

    ConsoleCheck:
      type: object
      required: [isRunning, steps, replyTimeMs, corruptMessageCount, capturedMessageCount]
      properties:
        isRunning: {type: boolean}
        steps:
          type: array
          items: {$ref: '#/components/schemas/ConsoleCheckStep'}
        replyTimeMs: {type: number, nullable: true}
        corruptMessageCount: {type: integer}
        capturedMessageCount: {type: integer}

    ConsoleCheckReport:
      type: object
      required: [format, version, createdAt, modelId, steps, replyTimeMs, corruptMessageCount, capture]
      properties:
        format:
          type: string
          enum: [longthrow-console-check]
        version: {type: integer}
        createdAt: {type: string, format: date-time}
        modelId: {type: string}
        steps:
          type: array
          items: {$ref: '#/components/schemas/ConsoleCheckStep'}
        replyTimeMs: {type: number, nullable: true}
        corruptMessageCount: {type: integer}
        capture:
          type: array
          items: {$ref: '#/components/schemas/CapturedMessage'}

    CapturedMessage:
      type: object
      required: [timeMs, direction, bytes]
      properties:
        timeMs: {type: number}
        direction:
          type: string
          enum: [toConsole, fromConsole]
        bytes: {type: string, example: F0 7E 7F 06 01 F7}

    BackupFile:
      type: object
      additionalProperties: true
      required: [version, createdAt, settings, projects]
      properties:
        version: {type: integer}
        createdAt: {type: string, format: date-time}
        settings: {$ref: '#/components/schemas/BackupSettings'}
        projects:
          type: array
          items: {type: object, additionalProperties: true}

    BackupSettings:
      type: object
      required: [port, keepAwake, hadPin]
      properties:
        port: {type: integer}
        keepAwake: {type: boolean}
        hadPin: {type: boolean, description: A backup never holds the PIN or its hash.}

    BackupSummary:
      type: object
      required:
        - version
        - createdAt
        - projectNames
        - projectCount
        - sceneCount
        - routingProfileCount
        - monitorMixCount
        - settings
      properties:
        version: {type: integer}
        createdAt: {type: string, format: date-time}
        projectNames:
          type: array
          items: {type: string}
        projectCount: {type: integer}
        sceneCount: {type: integer}
        routingProfileCount: {type: integer}
        monitorMixCount: {type: integer}
        settings: {$ref: '#/components/schemas/BackupSettings'}

    # Socket.IO payloads

    AuthEvent: {$ref: './events/core.yaml#/components/schemas/AuthEvent'}
    AuthResult: {$ref: './events/core.yaml#/components/schemas/AuthResult'}
    SetEvent: {$ref: './events/core.yaml#/components/schemas/SetEvent'}
    ViewEvent: {$ref: './events/core.yaml#/components/schemas/ViewEvent'}
    FailureResult: {$ref: './events/core.yaml#/components/schemas/FailureResult'}
    StatusEvent: {$ref: './events/core.yaml#/components/schemas/StatusEvent'}
    StateEvent: {$ref: './events/core.yaml#/components/schemas/StateEvent'}
    MeterEvent: {$ref: './events/core.yaml#/components/schemas/MeterEvent'}
    ErrorEvent: {$ref: './events/core.yaml#/components/schemas/ErrorEvent'}
    ConsoleProfile: {$ref: './events/core.yaml#/components/schemas/ConsoleProfile'}
    HistoryEvent: {$ref: './events/mixer.yaml#/components/schemas/HistoryEvent'}
    MixerEvent: {$ref: './events/mixer.yaml#/components/schemas/MixerEvent'}
    EffectEvent: {$ref: './events/effect.yaml#/components/schemas/EffectEvent'}
    MonitorEvent: {$ref: './events/monitor.yaml#/components/schemas/MonitorEvent'}
    TransportEvent: {$ref: './events/transport.yaml#/components/schemas/TransportEvent'}
    RoutingEvent: {$ref: './events/routing.yaml#/components/schemas/RoutingEvent'}
    ProjectEvent: {$ref: './events/project.yaml#/components/schemas/ProjectEvent'}
