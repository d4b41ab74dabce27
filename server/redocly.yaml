apis:
  roomtone:
    root: openapi/openapi.yaml
extends:
  - recommended-strict
telemetry: 'off'
rules:
  info-license: 'off'
  # Every operation describes its refusals with one default problem response.
  operation-4xx-response: 'off'
  no-unused-components: 'off'
