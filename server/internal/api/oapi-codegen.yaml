package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
