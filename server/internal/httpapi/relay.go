package httpapi

import (
	"context"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"longthrow/server/internal/console"
)

const (
	sendCompleteMessage = "send_complete"
	// maxRelayFrameBytes is about 20 s of MIDI, far more than one USB transfer.
	maxRelayFrameBytes = 64 << 10
)

var relayUpgrader = websocket.Upgrader{
	Error: func(w http.ResponseWriter, _ *http.Request, _ int, reason error) {
		writeFailure(w, codeInvalidRequest, reason.Error())
	},
}

// relayPort is the console.Port of one relay socket.
type relayPort struct {
	// frames holds one frame, because the link waits for send_complete after each.
	frames chan []byte
	cancel context.CancelFunc
}

// Send implements console.Port. A full channel means that the relay
// acknowledged a frame that it had not read.
func (p *relayPort) Send(frame []byte) {
	select {
	case p.frames <- frame:
	default:
		p.Close()
	}
}

// Close implements console.Port.
func (p *relayPort) Close() { p.cancel() }

// OpenMidiRelay attaches the socket to the console link until either side closes it.
func (h *handler) OpenMidiRelay(c *gin.Context) {
	webSocket, err := relayUpgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has responded.
	}
	webSocket.SetReadLimit(maxRelayFrameBytes)
	ctx, cancel := context.WithCancel(c.Request.Context())
	context.AfterFunc(ctx, func() { _ = webSocket.Close() })
	port := &relayPort{frames: make(chan []byte, 1), cancel: cancel}

	var writer sync.WaitGroup
	writer.Go(func() { port.writeFrames(ctx, webSocket) })
	attachment := h.Bridge.Hub.Console.Attach(port)
	readRelayFrames(webSocket, attachment)
	attachment.Detach()
	cancel()
	writer.Wait()
}

func (p *relayPort) writeFrames(ctx context.Context, webSocket *websocket.Conn) {
	for {
		select {
		case frame := <-p.frames:
			if err := webSocket.WriteMessage(websocket.BinaryMessage, frame); err != nil {
				p.Close()
			}
		case <-ctx.Done():
			return
		}
	}
}

func readRelayFrames(webSocket *websocket.Conn, attachment *console.Attachment) {
	for {
		messageType, content, err := webSocket.ReadMessage()
		switch {
		case err != nil:
			return
		case messageType == websocket.BinaryMessage:
			attachment.Receive(content)
		case string(content) == sendCompleteMessage:
			attachment.CompleteSend()
		}
	}
}
