# Payloads of the mixer feature. openapi.yaml refers to MixerEvent, and every
# schema that is reachable from it gets a type in api/schema.d.ts.
components:
  schemas:
    MixerEvent:
      type: object
      additionalProperties: true
      required: [action]
      properties:
        action: {type: string}
        isConfirmed: {type: boolean}
