// Package consolecheck lets an owner prove that the bridge decodes their console. It
// only listens: it records the traffic while the owner moves controls on the panel.
//
// The exported methods are for other goroutines.
package consolecheck

import (
	"fmt"
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

const (
	maxCapturedMessages = 5000
	// maxStreamMessages keeps meters and time code from filling the capture.
	maxStreamMessages = 500
	maxCheckDuration  = 15 * time.Minute

	stateWaiting     = "waiting"
	statePassed      = "passed"
	stateUnsupported = "unsupported"
)

var panelSteps = []roland.Category{roland.CategoryFader, roland.CategoryPan, roland.CategoryMute}

// Step is one thing to prove.
type Step struct {
	ID     string `json:"id"`
	State  string `json:"state"`
	Detail string `json:"detail"`
}

// Findings is what a check has found so far.
type Findings struct {
	Steps               []Step `json:"steps"`
	ReplyTimeMs         *int64 `json:"replyTimeMs"`
	CorruptMessageCount int    `json:"corruptMessageCount"`
}

// Status is the progress of the current or last check.
type Status struct {
	IsRunning bool `json:"isRunning"`
	Findings
	CapturedMessageCount int `json:"capturedMessageCount"`
}

// Report is the file that the owner shares.
type Report struct {
	Format    string    `json:"format"`
	Version   int       `json:"version"`
	CreatedAt time.Time `json:"createdAt"`
	ModelID   string    `json:"modelId"`
	Findings
	Capture []CapturedMessage `json:"capture"`
}

// CapturedMessage is one MIDI message, timed from the start of the check.
type CapturedMessage struct {
	TimeMs    int64             `json:"timeMs"`
	Direction console.Direction `json:"direction"`
	Bytes     string            `json:"bytes"`
}

// Service runs one check at a time.
type Service struct {
	hub *hub.Hub
	run run
}

type run struct {
	startedAt, endsAt time.Time
	modelID           string
	// passedDetails has an entry for each step that has passed.
	passedDetails       map[string]string
	requestSentAt       time.Time
	replyTimes          []time.Duration
	corruptMessageCount int
	streamMessageCount  int
	capture             []CapturedMessage
}

// New returns an idle service.
func New(h *hub.Hub) *Service {
	service := &Service{hub: h}
	h.Console.ObserveTraffic(service.recordMessage)
	h.Console.ObserveChanges(service.recordPanelMoves)
	h.Console.ObserveEvents(func(event console.Event) {
		if service.isRunning() && event.Code == "corrupt_message" {
			service.run.corruptMessageCount++
		}
	})
	return service
}

// Start discards the last check and begins a new one.
func (s *Service) Start() {
	s.hub.Loop.Call(func() {
		s.run = run{startedAt: time.Now(), endsAt: time.Now().Add(maxCheckDuration), passedDetails: map[string]string{}}
		if s.hub.Console.State() != console.StateDisconnected {
			// It puts the identity reply into the capture. A link that is still searching asks by itself.
			_ = s.hub.Console.Send(console.Command{Class: console.ClassBulk, Message: midi.EncodeIdentityRequest()})
		}
	})
}

// Stop ends the check and keeps its result.
func (s *Service) Stop() {
	s.hub.Loop.Call(func() { s.run.endsAt = time.Time{} })
}

// GetStatus returns the progress.
func (s *Service) GetStatus() (status Status) {
	s.hub.Loop.Call(func() { status = Status{s.isRunning(), s.buildFindings(), len(s.run.capture)} })
	return status
}

// GetReport returns the findings with the capture.
func (s *Service) GetReport() (report Report) {
	s.hub.Loop.Call(func() {
		report = Report{"longthrow-console-check", 1, time.Now(), s.run.modelID, s.buildFindings(), append([]CapturedMessage{}, s.run.capture...)}
	})
	return report
}

func (s *Service) isRunning() bool {
	return time.Now().Before(s.run.endsAt)
}

func (s *Service) buildFindings() Findings {
	findings := Findings{CorruptMessageCount: s.run.corruptMessageCount, Steps: []Step{s.buildStep("identity", true), s.buildStep("replyTime", true)}}
	if sorted := slices.Sorted(slices.Values(s.run.replyTimes)); len(sorted) > 0 {
		findings.ReplyTimeMs = new(sorted[len(sorted)/2].Milliseconds())
	}
	model := roland.FindModel(s.run.modelID)
	for _, category := range panelSteps {
		findings.Steps = append(findings.Steps, s.buildStep(string(category), model == nil || model.HasFeature("mixer")))
	}
	return findings
}

func (s *Service) buildStep(id string, isSupported bool) Step {
	if detail, hasPassed := s.run.passedDetails[id]; hasPassed {
		return Step{id, statePassed, detail}
	}
	if !isSupported {
		return Step{ID: id, State: stateUnsupported}
	}
	return Step{ID: id, State: stateWaiting}
}

func (s *Service) recordPanelMoves(changes []console.Change) {
	if !s.isRunning() {
		return
	}
	for _, change := range changes {
		if parameter := change.Parameter; change.Source == console.SourcePanel && slices.Contains(panelSteps, parameter.Category) {
			s.run.passedDetails[string(parameter.Category)] = describeMove(s.hub.Console.Profile(), change)
		}
	}
}

func (s *Service) recordMessage(direction console.Direction, message []byte) {
	if !s.isRunning() {
		return
	}
	if s.hub.Console.State() != console.StateDisconnected {
		s.run.modelID = s.hub.Console.Profile().ID
		s.run.passedDetails["identity"] = s.hub.Console.Profile().Name
	}
	s.timeReply(direction, message)
	if status := midi.Message(message).Status(); status == midi.StatusKeyPressure || status == midi.StatusQuarterFrame {
		if s.run.streamMessageCount++; s.run.streamMessageCount > maxStreamMessages {
			return
		}
	}
	if len(s.run.capture) < maxCapturedMessages {
		s.run.capture = append(s.run.capture, CapturedMessage{time.Since(s.run.startedAt).Milliseconds(), direction, fmt.Sprintf("% X", message)})
	}
}

// timeReply measures from a request to the end of the next SysEx message, less that message's time on the wire.
func (s *Service) timeReply(direction console.Direction, message midi.Message) {
	exclusive, _ := s.hub.Console.Codec().Decode(message)
	switch {
	case direction == console.ToConsole && (exclusive.IsRequest || midi.IsIdentityRequest(message)):
		s.run.requestSentAt = time.Now()
	case direction == console.FromConsole && message.Status() == midi.StatusSysEx && !s.run.requestSentAt.IsZero():
		replyTime := max(0, time.Since(s.run.requestSentAt)-time.Duration(len(message))*midi.ByteDuration)
		s.run.replyTimes = append(s.run.replyTimes, replyTime)
		s.run.requestSentAt = time.Time{}
		s.run.passedDetails["replyTime"] = fmt.Sprintf("%d replies", len(s.run.replyTimes))
	}
}
