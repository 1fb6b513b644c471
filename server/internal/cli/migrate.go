package cli

import (
	"fmt"

	"github.com/spf13/cobra"

	"tankside/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			return runWithDatabase(func(db *database.DB) error {
				appliedCount, err := db.Migrate(cmd.Context())
				if err != nil {
					return err
				}
				_, err = fmt.Fprintf(cmd.OutOrStdout(), "Migrations applied: %d\n", appliedCount)
				return err
			})
		},
	}
}
