# Payloads of the monitor feature. openapi.yaml refers to MonitorEvent, and every
# schema that is reachable from it gets a type in api/schema.d.ts.
components:
  schemas:
    MonitorEvent:
      oneOf:
        - $ref: '#/components/schemas/MonitorClaimEvent'
        - $ref: '#/components/schemas/MonitorSetEvent'
        - $ref: '#/components/schemas/MonitorAddEvent'
        - $ref: '#/components/schemas/MonitorSaveEvent'
        - $ref: '#/components/schemas/MonitorSavedMixEvent'
        - $ref: '#/components/schemas/MonitorBusEvent'
        - $ref: '#/components/schemas/MonitorConfigureEvent'
        - $ref: '#/components/schemas/MonitorTakeoverEvent'
        - $ref: '#/components/schemas/MonitorMuteAllEvent'
        - $ref: '#/components/schemas/MonitorSetupEvent'
        - $ref: '#/components/schemas/MonitorPlainEvent'

    MonitorClaimEvent:
      type: object
      description: Musician. Claims a bus, changes the own claim, or regains a name's claim. Writes nothing.
      required: [action, name]
      properties:
        action: {type: string, enum: [claim]}
        name: {type: string, minLength: 1, maxLength: 60}
        auxBusId: {type: integer, description: Omit it to keep the bus that the name has.}
        meChannelIds:
          type: array
          description: An input brings the track that it records to. Omit it to keep the name's channels.
          items: {type: string, example: inputs.8}

    MonitorSetEvent:
      type: object
      description: Musician. Numbers are clamped.
      required: [action]
      properties:
        action: {type: string, enum: [set]}
        meLevel: {type: integer, minimum: 0, maximum: 127}
        bandLevel: {type: integer, minimum: 0, maximum: 127}
        trims:
          type: object
          description: Steps by channel id. Other channels keep their trim.
          additionalProperties: {type: integer, minimum: -161, maximum: 161}

    MonitorAddEvent:
      type: object
      description: Musician. Ramps up those of the channels whose send is silent or unknown.
      required: [action, channelIds]
      properties:
        action: {type: string, enum: [add]}
        channelIds:
          type: array
          items: {type: string}

    MonitorSaveEvent:
      type: object
      description: Musician. `save` is acknowledged with `{id}`.
      required: [action, name]
      properties:
        action: {type: string, enum: [save, rename]}
        name: {type: string, minLength: 1, maxLength: 60}
        id: {type: string, description: 'The mix to rename, or to replace instead of adding one.'}

    MonitorSavedMixEvent:
      type: object
      description: Musician.
      required: [action, id]
      properties:
        action: {type: string, enum: [recall, delete]}
        id: {type: string}

    MonitorBusEvent:
      type: object
      description: Engineer. A musician may send `copyMainMix` for their own bus.
      required: [action, auxBusId]
      properties:
        action: {type: string, enum: [assign, release, copyMainMix]}
        auxBusId: {type: integer}
        name: {type: string, maxLength: 60, description: Required for `assign`.}

    MonitorConfigureEvent:
      type: object
      description: Engineer.
      required: [action, auxBusId]
      properties:
        action: {type: string, enum: [configure]}
        auxBusId: {type: integer}
        isLocked: {type: boolean}
        maxSend: {type: integer, minimum: 0, maximum: 127, description: Sends above it are lowered at once.}

    MonitorTakeoverEvent:
      type: object
      description: Engineer. Answers an entry of `monitors.takeovers`.
      required: [action, id, isApproved]
      properties:
        action: {type: string, enum: [answerTakeover]}
        id: {type: string}
        isApproved: {type: boolean}

    MonitorMuteAllEvent:
      type: object
      description: Engineer.
      required: [action]
      properties:
        action: {type: string, enum: [muteAll]}
        isMuted: {type: boolean, description: False unmutes what this action muted; true if omitted.}

    MonitorSetupEvent:
      type: object
      description: Engineer. Acknowledged with `{mixes, changes, loweredSendCount, mutedChannelIds}`.
      required: [action, musicianCount]
      properties:
        action: {type: string, enum: [previewSetup, applySetup]}
        musicianCount: {type: integer, minimum: 1}
        isStereo: {type: boolean}
        isConfirmed: {type: boolean}

    MonitorPlainEvent:
      type: object
      description: '`leave` and `restore` are a musician''s, `restoreAll` is an engineer''s, and `dismissRestore` is for both.'
      required: [action]
      properties:
        action: {type: string, enum: [leave, restore, restoreAll, dismissRestore]}
