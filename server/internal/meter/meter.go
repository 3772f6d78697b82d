// Package meter relays the console's level meters. The console sends one section at
// a time, so the section follows what engineers view, and rotates when they differ.
package meter

import (
	"encoding/json"
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
)

const (
	frameInterval    = time.Second/15 + time.Millisecond
	rotationInterval = time.Second
	// switchDelay covers the messages of the previous section that are still on their way; they do not name it.
	switchDelay = 100 * time.Millisecond
	sectionPath = "meters.section"
	ownerID     = "meters"

	meterChannel    = 16
	masterLeftNote  = 34
	noteCount       = 36
	silentLevelDb   = -127
	fxReturnSection = "fxReturns"
)

// frame is the payload of a `meter` event. Levels are in dB.
type frame struct {
	Section string `json:"section"`
	Levels  []int  `json:"levels,omitempty"`
	Master  []int  `json:"master"`
}

type relay struct {
	hub           *hub.Hub
	frameTimer    *eventloop.Timer
	rotationTimer *eventloop.Timer
	// levels holds the latest value of each note, and peaks the highest since the last frame.
	levels, peaks  [noteCount]int
	acceptsLevelAt time.Time
}

// Register starts relaying meters.
func Register(h *hub.Hub) {
	r := &relay{hub: h}
	r.frameTimer = h.Loop.NewTimer(r.sendFrame)
	r.rotationTimer = h.Loop.NewTimer(func() { r.chooseSection(true) })
	r.resetLevels()
	h.ObserveClients(func(*hub.Client, hub.ClientEvent) { r.chooseSection(false) })
	h.Console.ObserveMessages(r.receiveMessage)
	h.Console.ObserveEvents(func(event console.Event) {
		if event.Kind == console.EventSynced {
			r.chooseSection(false)
		}
	})
	h.Console.ObserveChanges(func(changes []console.Change) {
		if slices.ContainsFunc(changes, func(change console.Change) bool { return change.Parameter.Path == sectionPath }) {
			r.resetLevels()
		}
	})
}

func (r *relay) listViewedSections() []string {
	clients := r.hub.ListClients()
	return slices.DeleteFunc(slices.Clone(hub.Sections), func(section string) bool {
		return !slices.ContainsFunc(clients, func(client *hub.Client) bool { return client.View.Section == section })
	})
}

// chooseSection keeps a section that someone views, unless advances asks for the next one.
func (r *relay) chooseSection(advances bool) {
	link := r.hub.Console
	viewed := r.listViewedSections()
	if link.State() != console.StateConnected || !link.Profile().HasFeature("meters") || len(viewed) == 0 {
		return
	}
	r.rotationTimer.Start(rotationInterval)
	index := slices.Index(viewed, link.GetText(sectionPath))
	if index >= 0 && !advances {
		return
	}
	write, err := r.hub.BuildWrite(sectionPath, viewed[(index+1)%len(viewed)])
	if err != nil || link.Write(console.Batch{Writes: []console.Write{write}, Class: console.ClassBulk, OwnerID: ownerID}) != nil {
		// The setting has not been read; the next rotation tries again.
		return
	}
	r.rotationTimer.Reset(rotationInterval)
}

func (r *relay) resetLevels() {
	for note := range r.levels {
		r.levels[note], r.peaks[note] = silentLevelDb, silentLevelDb
	}
	r.frameTimer.Stop()
	r.acceptsLevelAt = time.Now().Add(switchDelay)
}

func (r *relay) receiveMessage(message midi.Message) {
	link := r.hub.Console
	if message.Status() != midi.StatusKeyPressure || message.Channel() != meterChannel || message[1] >= noteCount || !link.Profile().HasFeature("meters") {
		return
	}
	if link.CountPending(console.ClassBulk, ownerID) > 0 {
		r.acceptsLevelAt = time.Now().Add(switchDelay)
	}
	if time.Now().Before(r.acceptsLevelAt) {
		return
	}
	note, level := message[1], -int(message[2])
	r.levels[note], r.peaks[note] = level, max(r.peaks[note], level)
	r.frameTimer.Start(frameInterval)
}

func (r *relay) sendFrame() {
	section := r.hub.Console.GetText(sectionPath)
	levelCount := r.hub.Console.CountChannels(section)
	if section == fxReturnSection {
		levelCount *= 2
	}
	master := r.peaks[masterLeftNote:]
	full, _ := json.Marshal(frame{section, r.peaks[:levelCount], master})
	masterOnly, _ := json.Marshal(frame{Master: master})
	for _, client := range r.hub.ListClients() {
		switch client.View.Section {
		case "":
		case section:
			client.SendDroppable("meter", full)
		default:
			client.SendDroppable("meter", masterOnly)
		}
	}
	if r.peaks != r.levels {
		r.peaks = r.levels
		r.frameTimer.Start(frameInterval)
	}
}
