# Payloads of the transport feature. openapi.yaml refers to TransportEvent, and every
# schema that is reachable from it gets a type in api/schema.d.ts.
components:
  schemas:
    TransportEvent:
      oneOf:
        - $ref: '#/components/schemas/TransportCommandEvent'
        - $ref: '#/components/schemas/LocateEvent'
        - $ref: '#/components/schemas/RetakeEvent'
        - $ref: '#/components/schemas/SetRegionEvent'
        - $ref: '#/components/schemas/LocatorEvent'
        - $ref: '#/components/schemas/MarkerListEvent'
        - $ref: '#/components/schemas/AddMarkerEvent'
        - $ref: '#/components/schemas/EditMarkerEvent'
        - $ref: '#/components/schemas/StateFormatEvent'

    SongSeconds:
      type: number
      description: Seconds from the start of the song, below 24 hours and without the sync offset.
      minimum: 0
      maximum: 86400
      exclusiveMaximum: true

    ConsoleName:
      type: string
      maxLength: 12
      pattern: '^[ -~]*$'

    TransportCommandEvent:
      type: object
      description: >-
        `record` is acknowledged once the strobe has left, and punches out while recording.
        `rewind` and `ffwd` last until `stop` or `play`.
      required: [action]
      properties:
        action:
          type: string
          enum: [play, stop, record, recordExit, rewind, ffwd]
        isConfirmed: {type: boolean}

    LocateEvent:
      type: object
      description: Goes to timeCode, else to seconds, else to the start of the song.
      required: [action]
      properties:
        action:
          type: string
          enum: [locate]
        seconds: {$ref: '#/components/schemas/SongSeconds'}
        timeCode: {type: string, example: '00:01:30:00'}
        isConfirmed: {type: boolean}

    RetakeEvent:
      type: object
      required: [action]
      properties:
        action:
          type: string
          enum: [retake]
        preRollSeconds: {type: number, minimum: 0, maximum: 60, description: 4 when absent.}
        isConfirmed: {type: boolean}

    SetRegionEvent:
      type: object
      description: The end is at least 1 s after the start.
      required: [action, region, startSeconds, endSeconds]
      properties:
        action:
          type: string
          enum: [setRegion]
        region:
          type: string
          enum: [loop, punch]
        startSeconds: {$ref: '#/components/schemas/SongSeconds'}
        endSeconds: {$ref: '#/components/schemas/SongSeconds'}

    LocatorEvent:
      type: object
      description: '`storeLocator` stores seconds, or the playhead when it is absent.'
      required: [action, number]
      properties:
        action:
          type: string
          enum: [recallLocator, storeLocator]
        number: {type: integer, minimum: 1, maximum: 100}
        seconds: {$ref: '#/components/schemas/SongSeconds'}
        isConfirmed: {type: boolean}

    MarkerListEvent:
      type: object
      description: '`listMarkers` is acknowledged with `{markers: [{time, name}]}`, in time order.'
      required: [action]
      properties:
        action:
          type: string
          enum: [listMarkers, checkMarkers, reloadMarkers]

    AddMarkerEvent:
      type: object
      description: Adds a marker at seconds, or at the playhead when it is absent. Acknowledged with `{time}`.
      required: [action]
      properties:
        action:
          type: string
          enum: [addMarker]
        seconds: {$ref: '#/components/schemas/SongSeconds'}
        name: {$ref: '#/components/schemas/ConsoleName'}

    EditMarkerEvent:
      type: object
      required: [action, time]
      properties:
        action:
          type: string
          enum: [renameMarker, deleteMarker]
        time: {type: integer, description: 'The time that listMarkers gave, in blocks of 16 samples.'}
        name: {$ref: '#/components/schemas/ConsoleName'}

    StateFormatEvent:
      type: object
      description: Supplies the rates that the console does not report, until it reconnects.
      required: [action]
      properties:
        action:
          type: string
          enum: [stateFormat]
        sampleRate:
          type: integer
          enum: [32000, 44100, 48000]
        frameRate:
          type: string
          enum: ['24', '25', 29D, 29N, '30']
