// Package realtime is the Socket.IO 2 endpoint of the web console.
//
// It uses the Engine.IO session and the packet parser of go-socket.io, behind
// guards. It does not use that library's Server, whose acknowledgements are
// synchronous and whose broadcasts block on a client that stops reading.
package realtime

import (
	"context"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"

	"longthrow/server/internal/auth"
	"longthrow/server/internal/hub"
)

// Server is the http.Handler for /socket.io/. Each socket lives until its
// request's context ends or Close is called.
type Server struct {
	hub    *hub.Hub
	auth   *auth.Service
	roster roster
	// upgrader refuses an Origin that differs from Host.
	upgrader websocket.Upgrader

	mutex    sync.Mutex // orders clients.Add before the Wait in Close
	lifetime context.Context
	cancel   context.CancelFunc
	clients  sync.WaitGroup
}

// NewServer returns a Server that passes its clients' events to clientHub.
func NewServer(clientHub *hub.Hub, authService *auth.Service) *Server {
	server := &Server{hub: clientHub, auth: authService}
	server.lifetime, server.cancel = context.WithCancel(context.Background())
	return server
}

func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if query := r.URL.Query(); query.Get("transport") != "websocket" || query.Get("EIO") == "4" {
		http.Error(w, "expected Socket.IO 2 (EIO=3) with transport=websocket", http.StatusBadRequest)
		return
	}
	if !s.addClient() {
		http.Error(w, "the server is shutting down", http.StatusServiceUnavailable)
		return
	}
	defer s.clients.Done()
	webSocket, err := s.upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has responded.
	}
	socket := newSocket(webSocket)
	defer context.AfterFunc(s.lifetime, socket.abort)()
	defer context.AfterFunc(r.Context(), socket.abort)()

	var writer sync.WaitGroup
	writer.Go(socket.writeFrames)
	newClient(s, socket, r).serve()
	socket.close()
	socket.discardInput()
	socket.abort()
	writer.Wait()
}

// Close disconnects every client, refuses new ones, and returns once the hub has been told.
func (s *Server) Close() {
	s.mutex.Lock()
	s.cancel()
	s.mutex.Unlock()
	s.clients.Wait()
}

func (s *Server) addClient() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.lifetime.Err() != nil {
		return false
	}
	s.clients.Add(1)
	return true
}
