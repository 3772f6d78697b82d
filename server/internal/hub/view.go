package hub

import "slices"

const maxViewedChannels = 64

// Sections lists the sections whose channels are numbered, in the Mixer's order.
var Sections = []string{"inputs", "tracks", "fxReturns", "aux"}

// View is what a client shows.
type View struct {
	// Section is the section whose meters the client wants, or "".
	Section    string   `json:"section"`
	ChannelIDs []string `json:"channelIds"`
}

func (h *Hub) handleView(request *Request, view View) (any, error) {
	if view.Section != "" && !slices.Contains(Sections, view.Section) {
		return nil, NewError(CodeInvalidRequest, "view: section %.40q is not one of %v", view.Section, Sections)
	}
	if len(view.ChannelIDs) > maxViewedChannels {
		return nil, NewLimitError("viewedChannels", maxViewedChannels)
	}
	// The console meters one section at a time, so a musician's view must not take it from the engineers.
	if request.Client.Role == Engineer {
		request.Client.View = view
		h.updateViewedChannels()
		h.notifyClient(request.Client, ClientViewChanged)
	}
	return nil, nil
}

func (h *Hub) updateViewedChannels() {
	var channelIDs []string
	for _, client := range h.clients {
		channelIDs = append(channelIDs, client.View.ChannelIDs...)
	}
	h.Console.SetViewedChannels(channelIDs)
}
