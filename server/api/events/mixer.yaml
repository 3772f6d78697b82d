# Payloads of the mixer feature. openapi.yaml refers to MixerEvent, and every
# schema that is reachable from it gets a type in api/schema.d.ts.
components:
  schemas:
    MixerEvent:
      oneOf:
        - $ref: '#/components/schemas/MixerClearSolo'
        - $ref: '#/components/schemas/MixerFlattenEq'
        - $ref: '#/components/schemas/MixerPaste'

    MixerClearSolo:
      type: object
      description: Ends every channel solo and the AUX solo.
      required: [action]
      properties:
        action: {type: string, enum: [clearSolo]}

    MixerFlattenEq:
      type: object
      description: Turns every EQ band on at 0 dB, and keeps the filter.
      required: [action, channelId]
      properties:
        action: {type: string, enum: [flattenEq]}
        channelId: {type: string}

    MixerPaste:
      type: object
      description: Sets EQ or dynamics fields of one channel, all or none, as one undo step.
      required: [action, channelId, values]
      properties:
        action: {type: string, enum: [paste]}
        channelId: {type: string}
        values:
          type: object
          description: Values by field, such as `eq.bands.2.gainDb` or `dyn.comp.ratio`.
          additionalProperties: true
        isConfirmed: {type: boolean}

    HistoryEvent:
      type: object
      description: Fails with `history_empty`, or with `history_superseded` when nothing of the step is left to revert.
      required: [action]
      properties:
        action: {type: string, enum: [undo, redo]}
        isConfirmed: {type: boolean}
