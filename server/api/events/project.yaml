# Payloads of the project feature. openapi.yaml refers to ProjectEvent, and every
# schema that is reachable from it gets a type in api/schema.d.ts.
components:
  schemas:
    ProjectEvent:
      type: object
      additionalProperties: true
      required: [action]
      properties:
        action: {type: string}
        isConfirmed: {type: boolean}
