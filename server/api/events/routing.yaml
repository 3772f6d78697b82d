# Payloads of the routing feature. openapi.yaml refers to RoutingEvent, and every
# schema that is reachable from it gets a type in api/schema.d.ts.
components:
  schemas:
    RoutingEvent:
      type: object
      additionalProperties: true
      required: [action]
      properties:
        action: {type: string}
        isConfirmed: {type: boolean}
