// Command longthrow-server is the bridge between a Roland VS console and the
// browsers on a local network. docs/protocol.md describes its interfaces.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"longthrow/server/internal/auth"
	"longthrow/server/internal/listener"
)

const (
	programName = "longthrow-server"
	// version equals the version in package.json, which the app compares it with.
	version = "0.1.0"

	// garbageCollectionPercent keeps the heap close to its live size. That is
	// a few megabytes, so the extra collections are cheap.
	garbageCollectionPercent = 25
)

// The app chooses its message by these.
const (
	exitFailure       = 1
	exitUsage         = 2
	exitPortInUse     = 3
	exitDataDirectory = 4
)

// environment is the part of the process that run uses.
type environment struct {
	arguments      []string
	getenv         func(string) string
	stdin          io.Reader
	stdout, stderr io.Writer
}

func main() {
	debug.SetGCPercent(garbageCollectionPercent)
	// A log line written after the parent has died must not cut the last save short.
	signal.Ignore(syscall.SIGPIPE)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop) // A second signal ends the process at once.
	os.Exit(run(ctx, environment{os.Args[1:], os.Getenv, os.Stdin, os.Stdout, os.Stderr}))
}

// run serves until ctx ends, and returns the exit code.
func run(ctx context.Context, process environment) int {
	reportFailure := func(exitCode int, err error) int {
		_, _ = fmt.Fprintf(process.stderr, "%s: %v\n", programName, err)
		return exitCode
	}
	parsed, err := parseOptions(process.arguments, process.getenv, process.stdout)
	if errors.Is(err, flag.ErrHelp) {
		return 0
	}
	if err != nil {
		return reportFailure(exitUsage, err)
	}

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	if parsed.exitsOnStdinClose {
		go func() {
			_, _ = io.Copy(io.Discard, process.stdin)
			cancel()
		}()
	}
	switch err := serve(ctx, parsed, process.stdout); {
	case err == nil:
		return 0
	case errors.Is(err, auth.ErrMalformedPinHash):
		return reportFailure(exitUsage, fmt.Errorf("%s: %w", pinHashVariable, auth.ErrMalformedPinHash))
	case errors.Is(err, listener.ErrPortInUse):
		return reportFailure(exitPortInUse, err)
	case errors.Is(err, errDataDirectory):
		return reportFailure(exitDataDirectory, err)
	default:
		return reportFailure(exitFailure, err)
	}
}
