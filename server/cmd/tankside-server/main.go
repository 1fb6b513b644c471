// Command tankside-server runs and administers the Tankside code pack registry.
package main

import (
	"os"

	"tankside/server/internal/cli"
)

func main() {
	if err := cli.NewRootCommand().Execute(); err != nil {
		os.Exit(1)
	}
}
