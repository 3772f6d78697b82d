package recorder

import (
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// recordBarrierTimeout allows for a lost write, its resend and both read-backs while faders move.
const recordBarrierTimeout = 4 * time.Second

// pendingRecord is a Record whose strobe has not left yet.
type pendingRecord struct {
	request       *hub.Request
	cancelBarrier func()
}

// record starts a take once every write that decides what is recorded has been read back. During a take it punches out.
func (s *Service) record(request *hub.Request, _ struct{}) error {
	if err := s.checkCanCommand(); err != nil {
		return err
	}
	switch {
	case s.pendingRecord != nil:
		return s.CheckNoTake()
	case s.transport.WillRecord():
		request.Respond(nil, s.transport.ExitRecord())
		return nil
	case s.link.State() != console.StateConnected:
		return newRecordNotReadyError("the console is still being read")
	}
	s.pendingRecord = &pendingRecord{request: request}
	s.pendingRecord.cancelBarrier = s.link.AwaitSettled(decidesTake, recordBarrierTimeout, s.passRecordBarrier)
	s.requestTransportPublish()
	return nil
}

func (s *Service) passRecordBarrier(isSettled bool) {
	if !isSettled {
		s.failRecord(newRecordNotReadyError("a V-Track, track status, routing, punch or loop write was not confirmed"))
		return
	}
	passed := s.pendingRecord
	err := s.transport.Record(func() {
		if s.pendingRecord == passed {
			s.pendingRecord = nil
		}
		passed.request.Respond(nil, nil)
	})
	if err != nil {
		s.failRecord(err)
	}
}

func (s *Service) exitRecord(*hub.Request, struct{}) error {
	s.cancelRecord()
	if err := s.checkCanCommand(); err != nil {
		return err
	}
	return s.transport.ExitRecord()
}

func (s *Service) cancelRecord() {
	s.failRecord(hub.NewError("record_cancelled", "record: cancelled before the strobe was sent"))
}

// failRecord answers the pending Record, if any, with err, and deletes its strobe if that is queued.
func (s *Service) failRecord(err error) {
	if failed := s.pendingRecord; failed != nil {
		s.pendingRecord = nil
		failed.cancelBarrier()
		s.transport.CancelRecord()
		failed.request.Respond(nil, err)
		s.requestTransportPublish()
	}
}

// decidesTake accepts the parameters that decide what a take records, and where.
func decidesTake(parameter *roland.Parameter) bool {
	// AUX solo switches the monitor source, which is only heard.
	return parameter.Category == roland.CategoryRecorder ||
		parameter.Category == roland.CategoryRouting && parameter.Path != "outputs.monitor.source"
}

func newRecordNotReadyError(cause string) error {
	return hub.NewError("record_not_ready", "record: %s", cause)
}
