# Payloads of the monitor feature. openapi.yaml refers to MonitorEvent, and every
# schema that is reachable from it gets a type in api/schema.d.ts.
components:
  schemas:
    MonitorEvent:
      type: object
      additionalProperties: true
      required: [action]
      properties:
        action: {type: string}
        isConfirmed: {type: boolean}
