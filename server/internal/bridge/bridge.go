// Package bridge composes the hub and the features into the running product.
package bridge

import (
	"context"
	"log/slog"

	"longthrow/server/internal/backup"
	"longthrow/server/internal/consolecheck"
	"longthrow/server/internal/effect"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/history"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/meter"
	"longthrow/server/internal/mixer"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/project"
	"longthrow/server/internal/recorder"
	"longthrow/server/internal/routing"
	"longthrow/server/internal/setup"
	"longthrow/server/internal/store"
	"longthrow/server/internal/trackstatus"
)

// Options is what the bridge needs from the program.
type Options struct {
	Store         *store.Store
	DataDirectory string
	Version       string
}

// Bridge holds what the HTTP and Socket.IO layers call.
type Bridge struct {
	Hub    *hub.Hub
	Setup  *setup.Service
	Check  *consolecheck.Service
	Backup *backup.Service
}

// New loads the stored data and registers every feature. Observers and guards run in this order.
func New(ctx context.Context, options Options) (*Bridge, error) {
	h, err := hub.New(ctx, eventloop.New(), options.Store, options.Version)
	if err != nil {
		return nil, err
	}
	trackstatus.Register(h)
	meter.Register(h)
	recorderService, mixerService, effects := recorder.New(h), mixer.New(h), effect.New(h)
	history.New(h)
	monitors, err := monitor.New(ctx, h, options.Store, mixerService)
	if err != nil {
		return nil, err
	}
	if _, err := routing.New(ctx, h, options.Store, monitors); err != nil {
		return nil, err
	}
	projects, err := project.New(ctx, h, options.Store, project.Features{Effects: effects, Recorder: recorderService, Monitors: monitors})
	if err != nil {
		return nil, err
	}
	return &Bridge{
		Hub:    h,
		Setup:  setup.New(h),
		Check:  consolecheck.New(h),
		Backup: backup.New(h, options.Store, projects, options.DataDirectory),
	}, nil
}

// Run runs the event loop until ctx ends, and returns once everything is saved.
func (b *Bridge) Run(ctx context.Context) {
	loopContext, stopLoop := context.WithCancel(context.WithoutCancel(ctx))
	go func() {
		defer stopLoop()
		<-ctx.Done()
		if err := b.Hub.Loop.Await(b.Hub.SaveAll); err != nil {
			slog.Error("save at shutdown", "error", err)
		}
	}()
	b.Hub.Loop.Run(loopContext)
}
