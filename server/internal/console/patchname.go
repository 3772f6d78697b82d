package console

import (
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

// WritePatchName writes the name that the console shows for the processor. It takes the same
// barrier as SelectAlgorithm, because a read that finds another name passes for a patch change.
func (l *Link) WritePatchName(change EffectChange, name string) error {
	if err := l.checkEffectChange(change.Processor); err != nil {
		return err
	}
	parameter, value := change.Processor.PatchName, roland.Value{Text: name}
	if parameter == nil || change.Processor.IsAddressUnconfirmed {
		return ErrUnsupported
	}
	if !parameter.Contains(value) {
		return ErrOutOfRange
	}
	l.queueEffectChange(change, []midi.Message{l.codec.EncodeDataSet(parameter.Address, parameter.Encoding.Encode(value))})
	return nil
}
