// Package cli defines the subcommands and wires their dependencies.
package cli

import (
	"errors"

	"github.com/spf13/cobra"

	"tankside/server/internal/config"
	"tankside/server/internal/database"
)

// NewRootCommand returns the tankside-server command.
func NewRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "tankside-server",
		Short:             "The Tankside code pack registry",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(newServeCommand(), newMigrateCommand(), newCreatePublisherCommand())
	return root
}

// runWithDatabase opens the database at DATABASE_URL for the duration of run.
func runWithDatabase(run func(*database.DB) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	return errors.Join(run(db), db.Close())
}
