// Package projecttest drives a running bridge as an engineer, for the tests of projects, scenes and backups.
package projecttest

import (
	"context"
	"maps"
	"testing"
	"time"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/hub"
)

// syncDuration covers noticing another song or scene, and reading the whole console.
const syncDuration = 15 * time.Second

// Fixture is a running bridge with one engineer.
type Fixture struct {
	*bridgetest.Harness
	Engineer *bridgetest.Client
}

// Run is RunWithOptions on the default console.
func Run(t *testing.T, test func(t *testing.T, f *Fixture)) {
	t.Helper()
	RunWithOptions(t, bridgetest.Options{}, test)
}

// RunWithOptions is bridgetest.Run with an engineer who has joined.
func RunWithOptions(t *testing.T, options bridgetest.Options, test func(t *testing.T, f *Fixture)) {
	t.Helper()
	bridgetest.Run(t, options, func(t *testing.T, harness *bridgetest.Harness) {
		test(t, &Fixture{Harness: harness, Engineer: harness.Join(hub.Engineer, "engineer")})
	})
}

// Restart restarts the bridge, and the engineer joins again.
func (f *Fixture) Restart() {
	f.Harness.Restart()
	f.Engineer = f.Join(hub.Engineer, "engineer")
}

// WaitForSync waits until the bridge has read whatever changed on the console.
func (f *Fixture) WaitForSync() {
	bridgetest.Wait(syncDuration)
}

// CreateProject returns the id of a new project, which is then open.
func (f *Fixture) CreateProject(name string) string {
	return f.Engineer.Call("project", bridgetest.Payload{"action": "create", "name": name})["id"].(string)
}

// StoreScene returns the id of a new scene.
func (f *Fixture) StoreScene(name string) string {
	return f.Engineer.Call("scene", bridgetest.Payload{"action": "store", "name": name})["id"].(string)
}

// StartRecall sends the recall, with options unless they are nil, and returns its response.
func (f *Fixture) StartRecall(id string, options bridgetest.Payload) bridgetest.Payload {
	payload := bridgetest.Payload{"action": "recall", "id": id}
	maps.Copy(payload, options)
	return f.Engineer.Call("scene", payload)
}

// Recall is StartRecall, and waits until the console has the scene.
func (f *Fixture) Recall(id string, options bridgetest.Payload) bridgetest.Payload {
	response := f.StartRecall(id, options)
	f.WaitForRecall()
	return response
}

// WaitForRecall waits until the running recall has ended and been read back.
func (f *Fixture) WaitForRecall() {
	for f.GetRecall()["state"] == "running" {
		bridgetest.Wait(time.Second)
	}
	f.Settle()
}

// GetRecall returns the published status of the last recall.
func (f *Fixture) GetRecall() bridgetest.Payload {
	status, _ := f.Engineer.Get("recall").(map[string]any)
	return status
}

// ListField returns one field of each entry in the published list at path.
func (f *Fixture) ListField(path, field string) []string {
	values := []string{}
	for _, entry := range f.Engineer.Get(path).([]any) {
		value, _ := entry.(map[string]any)[field].(string)
		values = append(values, value)
	}
	return values
}

// ListNames returns the names in the published list at path.
func (f *Fixture) ListNames(path string) []string {
	return f.ListField(path, "name")
}

// ClaimBus joins a musician who claims bus.
func (f *Fixture) ClaimBus(name string, bus int) *bridgetest.Client {
	musician := f.Join(hub.Musician, name)
	musician.Call("monitor", bridgetest.Payload{"action": "claim", "auxBusId": bus, "name": name, "meChannelIds": []string{"inputs.1"}})
	return musician
}

// DispatchWhileDiskIsBusy sends the requests in order, and lets none reach the database before the last has been handled.
func (f *Fixture) DispatchWhileDiskIsBusy(requests ...Request) {
	unblockDisk := make(chan struct{})
	f.Hub.Loop.Call(func() {
		f.Hub.Loop.Offload(func(context.Context) error { <-unblockDisk; return nil }, func(error) {})
	})
	for _, request := range requests {
		f.Hub.Dispatch(request.Client.Client, request.Event, []byte(request.Payload), nil)
	}
	bridgetest.Wait(0)
	close(unblockDisk)
	f.Settle()
}

// Request is an event with its payload as JSON text.
type Request struct {
	Client  *bridgetest.Client
	Event   string
	Payload string
}
