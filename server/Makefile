# Run through `go run`, so that the linter's dependencies stay out of go.mod.
GOLANGCI_LINT := github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v2.15.0
GENERATED_FILE := internal/api/api.gen.go

.PHONY: build test benchmark check check-format check-generated

build:
	CGO_ENABLED=0 go build -trimpath -o bin/tankside-server ./cmd/tankside-server

test:
	go test -race ./...

benchmark:
	go test -run '^$$' -bench . ./internal/httpapi

check: check-format check-generated
	go mod tidy -diff
	go vet ./...
	go run $(GOLANGCI_LINT) run

check-format:
	@files=$$(gofmt -l .) && test -z "$$files" || { echo "Run gofmt -w on: $$files"; exit 1; }

check-generated:
	@checksum=$$(cksum $(GENERATED_FILE)) && go generate ./... && \
		test "$$checksum" = "$$(cksum $(GENERATED_FILE))" || \
		{ echo "$(GENERATED_FILE) is stale: run go generate ./... and commit it"; exit 1; }
