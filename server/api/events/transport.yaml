# Payloads of the transport feature. openapi.yaml refers to TransportEvent, and every
# schema that is reachable from it gets a type in api/schema.d.ts.
components:
  schemas:
    TransportEvent:
      type: object
      additionalProperties: true
      required: [action]
      properties:
        action: {type: string}
        isConfirmed: {type: boolean}
