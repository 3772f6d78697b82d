// Package trackstatus guards the models on which one Control Change carries both a
// track's mute and its record status, so that a mute never disarms a track.
package trackstatus

import (
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// Register adds the guard.
func Register(h *hub.Hub) {
	h.AddGuard(func(request *hub.Request, edit hub.Edit) error {
		for _, write := range edit.Writes {
			if write.Parameter.Encoding != roland.EncodingMute7 {
				continue
			}
			channelID := write.Parameter.InstancePath
			switch h.Console.GetText(channelID + ".status") {
			case "record", "source":
				return hub.NewError("track_armed", "mute %s: the track is armed, and a mute would disarm it", channelID).With("channelId", channelID)
			case "":
				if request == nil || !request.IsConfirmed {
					return hub.NewConfirmationError("trackStatusUnknown").With("channelId", channelID)
				}
			}
		}
		return nil
	})
}
