package cli

import (
	"bufio"
	"cmp"
	"errors"
	"fmt"
	"os"

	"github.com/spf13/cobra"
	"golang.org/x/term"

	"tankside/server/internal/database"
	"tankside/server/internal/publisher"
)

func newCreatePublisherCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "create-publisher EMAIL",
		Short: "Create a publisher, reading the password from standard input",
		Args:  cobra.ExactArgs(1),
		RunE: func(cmd *cobra.Command, args []string) error {
			return runWithDatabase(func(db *database.DB) error {
				return createPublisher(cmd, db, args[0])
			})
		},
	}
}

func createPublisher(cmd *cobra.Command, db *database.DB, email string) error {
	if err := db.CheckReadiness(cmd.Context()); err != nil {
		return err
	}
	password, err := readPassword(cmd)
	if err != nil {
		return fmt.Errorf("read password from standard input: %w", err)
	}
	account, err := publisher.NewStore(db.ORM, publisher.DefaultPasswordCost).Create(cmd.Context(), email, password)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(cmd.OutOrStdout(), "Created publisher %s\n", account.Email)
	return err
}

// readPassword reads one line, without echo when standard input is a terminal.
func readPassword(cmd *cobra.Command) (string, error) {
	if file, ok := cmd.InOrStdin().(*os.File); ok && term.IsTerminal(int(file.Fd())) {
		cmd.PrintErr("Password: ")
		defer cmd.PrintErrln()
		password, err := term.ReadPassword(int(file.Fd()))
		return string(password), err
	}
	lines := bufio.NewScanner(cmd.InOrStdin())
	if !lines.Scan() {
		return "", cmp.Or(lines.Err(), errors.New("the input is empty"))
	}
	return lines.Text(), nil
}
