package hub

import (
	"math"
	"slices"
	"time"

	"longthrow/server/internal/console"
)

// syncProgressSteps limits the number of `status` events in one sync.
const syncProgressSteps = 10

type status struct {
	ConsoleState  console.State `json:"consoleState"`
	Model         string        `json:"model"`
	IsPinRequired bool          `json:"pinRequired"`
	SongName      string        `json:"songName"`
	SyncProgress  float64       `json:"syncProgress"`
	Battery       *Battery      `json:"battery,omitempty"`
	Version       string        `json:"version"`
}

// Problem is one kind of fault, with its latest message.
type Problem struct {
	Code    string    `json:"code"`
	Message string    `json:"message"`
	Count   int       `json:"count"`
	LastAt  time.Time `json:"lastAt"`
}

// ReportProblem adds a fault to the list that the owner sees, newest first.
func (h *Hub) ReportProblem(code, message string) {
	count := 0
	if index := slices.IndexFunc(h.problems, func(problem Problem) bool { return problem.Code == code }); index >= 0 {
		count = h.problems[index].Count
		h.problems = slices.Delete(h.problems, index, index+1)
	}
	h.problems = slices.Insert(h.problems, 0, Problem{code, message, count + 1, time.Now()})
}

func (h *Hub) broadcastStatus() {
	h.status.ConsoleState = h.Console.State()
	h.status.SongName = h.Console.GetText("song.name")
	h.status.SyncProgress = math.Floor(h.Console.GetSyncProgress()*syncProgressSteps) / syncProgressSteps
	if profile := h.Console.Profile(); profile != nil {
		h.status.Model = profile.Name
	}
	if h.status == h.sentStatus {
		return
	}
	h.sentStatus = h.status
	payload := encodeJSON(h.status)
	for _, client := range h.clients {
		client.connection.Send("status", payload)
	}
}
