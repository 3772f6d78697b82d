package console

import "time"

// Diagnosis refines State with the reason for which the console does not answer.
type Diagnosis string

// The diagnoses, besides "syncing" and "connected".
const (
	DiagnosisDetached     Diagnosis = "detached"
	DiagnosisSearching    Diagnosis = "searching"
	DiagnosisUnresponsive Diagnosis = "unresponsive"
	DiagnosisThru         Diagnosis = "thru"
	DiagnosisDamaged      Diagnosis = "damaged"
	DiagnosisUnknownModel Diagnosis = "unknownModel"
)

const (
	searchPeriod  = 2 * time.Second
	symptomPeriod = 3 * time.Second
)

// Diagnose returns what the owner should know about the link.
func (l *Link) Diagnose() Diagnosis {
	isRecent := func(moment time.Time) bool { return time.Since(moment) < symptomPeriod }
	switch {
	case l.attachment == nil:
		return DiagnosisDetached
	case isRecent(l.traffic.lastCorruptAt) && (l.state == StateDisconnected || l.liveness.unansweredCount >= maxUnansweredCount):
		return DiagnosisDamaged
	case l.state != StateDisconnected:
		return Diagnosis(l.state)
	case isRecent(l.search.ownRequestAt):
		return DiagnosisThru
	case isRecent(l.search.unknownIdentityAt) && l.GetExpectedModel() == nil:
		return DiagnosisUnknownModel
	case time.Since(l.search.startedAt) < searchPeriod:
		return DiagnosisSearching
	default:
		return DiagnosisUnresponsive
	}
}
