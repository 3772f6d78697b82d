package console

import "time"

// Direction says which way a message went.
type Direction string

// The directions.
const (
	ToConsole   Direction = "toConsole"
	FromConsole Direction = "fromConsole"
)

const rateHistorySeconds = 60

// Statistics describes the traffic since the server started.
type Statistics struct {
	// LastContactAt is zero until a console has answered.
	LastContactAt       time.Time
	CorruptMessageCount int
	// MessageRates counts both directions for each of the last 60 whole seconds, oldest first.
	MessageRates []int
}

type traffic struct {
	observers           []func(Direction, []byte)
	corruptMessageCount int
	lastCorruptAt       time.Time
	// seconds is a ring, indexed by Unix time.
	seconds [rateHistorySeconds + 1]trafficSecond
}

type trafficSecond struct {
	unixTime     int64
	messageCount int
}

// ObserveTraffic registers observer for every whole message in both directions.
func (l *Link) ObserveTraffic(observer func(direction Direction, message []byte)) {
	l.traffic.observers = append(l.traffic.observers, observer)
}

// GetStatistics returns the traffic figures.
func (l *Link) GetStatistics() Statistics {
	rates := make([]int, rateHistorySeconds)
	oldest := time.Now().Unix() - rateHistorySeconds
	for index := range rates {
		rates[index] = l.traffic.getSecond(oldest + int64(index)).messageCount
	}
	return Statistics{l.liveness.lastMessageAt, l.traffic.corruptMessageCount, rates}
}

func (t *traffic) getSecond(unixTime int64) *trafficSecond {
	second := &t.seconds[uint64(unixTime)%uint64(len(t.seconds))]
	if second.unixTime != unixTime {
		*second = trafficSecond{unixTime: unixTime}
	}
	return second
}

func (l *Link) recordTraffic(direction Direction, message []byte) {
	l.traffic.getSecond(time.Now().Unix()).messageCount++
	for _, observer := range l.traffic.observers {
		observer(direction, message)
	}
}

func (l *Link) countCorruptMessage(cause string) {
	l.traffic.corruptMessageCount++
	l.traffic.lastCorruptAt = time.Now()
	l.observers.notifyProblem("corrupt_message", cause)
}
