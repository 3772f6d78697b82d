# Payloads of the effect feature. openapi.yaml refers to EffectEvent, and every
# schema that is reachable from it gets a type in api/schema.d.ts.
components:
  schemas:
    EffectEvent:
      type: object
      additionalProperties: true
      required: [action]
      properties:
        action: {type: string}
        isConfirmed: {type: boolean}
