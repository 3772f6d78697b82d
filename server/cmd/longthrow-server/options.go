package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"net/netip"

	"longthrow/server/internal/listener"
)

const (
	defaultPort        = 8080
	ownerTokenVariable = "LONGTHROW_OWNER_TOKEN"
	pinHashVariable    = "LONGTHROW_PIN_HASH"
)

type options struct {
	dataDirectory     string
	port              int
	lanAddress        netip.Addr
	exitsOnStdinClose bool
	ownerToken        string
	pinHash           string
}

// parseOptions returns flag.ErrHelp after it has written the usage to helpOutput.
func parseOptions(arguments []string, getenv func(string) string, helpOutput io.Writer) (options, error) {
	parsed := options{ownerToken: getenv(ownerTokenVariable), pinHash: getenv(pinHashVariable)}
	flags := flag.NewFlagSet(programName, flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.StringVar(&parsed.dataDirectory, "data-dir", "", "`directory` of the database (required)")
	flags.IntVar(&parsed.port, "port", defaultPort, "TCP `port`; 0 chooses a free one")
	flags.BoolVar(&parsed.exitsOnStdinClose, "exit-on-stdin-close", false, "shut down when stdin closes")
	lanAddress := flags.String("lan-address", "", "private IPv4 `address` to serve besides 127.0.0.1")

	err := flags.Parse(arguments)
	if errors.Is(err, flag.ErrHelp) {
		_, _ = fmt.Fprintf(helpOutput, "Usage: %s=TOKEN [%s=HASH] %s [flags]\n", ownerTokenVariable, pinHashVariable, programName)
		flags.SetOutput(helpOutput)
		flags.PrintDefaults()
	}
	switch {
	case err != nil:
		return parsed, err
	case flags.NArg() > 0:
		return parsed, fmt.Errorf("unexpected argument %q", flags.Arg(0))
	case parsed.dataDirectory == "":
		return parsed, errors.New("--data-dir is required")
	case parsed.ownerToken == "":
		return parsed, errors.New(ownerTokenVariable + " is required")
	}
	if parsed.port != 0 {
		if err := listener.ValidatePort(parsed.port); err != nil {
			return parsed, err
		}
	}
	parsed.lanAddress, err = listener.ParseLANAddress(*lanAddress)
	return parsed, err
}
