package hub

import "longthrow/server/internal/eventloop"

// maxQueuedRequests bounds the memory of requests that wait for a slow disk.
const maxQueuedRequests = 2500

// Respond answers a queued request, and lets the next one start.
type Respond func(result any, err error)

// HandleQueued registers an engineer's action that waits for its turn in queue. handle either
// returns an error or later calls respond, so that each request sees the result of those before it.
func HandleQueued[Payload any](h *Hub, queue *eventloop.Queue, event, action string, handle func(*Request, Payload, Respond) error) {
	HandleAsync(h, event, action, Engineer, func(request *Request, payload Payload) error {
		if queue.Len() >= maxQueuedRequests {
			return NewError(codeRateLimited, "%d requests are already waiting", maxQueuedRequests)
		}
		queue.Add(func(finish func()) {
			respond := func(result any, err error) {
				request.Respond(result, err)
				finish()
			}
			if err := handle(request, payload, respond); err != nil {
				respond(nil, err)
			}
		})
		return nil
	})
}
