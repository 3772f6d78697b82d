package main

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"longthrow/server/internal/realtime/realtimetest"
)

func TestMain(m *testing.M) { goleak.VerifyTestMain(m) }

const testOwnerToken = "owner-token"

func createGetenv(pinHash string) func(string) string {
	return func(name string) string {
		return map[string]string{ownerTokenVariable: testOwnerToken, pinHashVariable: pinHash}[name]
	}
}

type runningServer struct {
	url string
	// stop closes stdin and returns the exit code.
	stop func() int
}

func startServer(t *testing.T, dataDirectory, pinHash string) runningServer {
	t.Helper()
	stdin, stdinWriter := io.Pipe()
	stdoutReader, stdout := io.Pipe()
	exitCode := make(chan int)
	go func() {
		arguments := []string{"--data-dir", dataDirectory, "--port", "0", "--exit-on-stdin-close"}
		code := run(context.Background(), environment{arguments, createGetenv(pinHash), stdin, stdout, os.Stderr})
		_ = stdout.Close()
		exitCode <- code
	}()
	stop := sync.OnceValue(func() int {
		_ = stdinWriter.Close()
		return <-exitCode
	})
	t.Cleanup(func() { stop() })
	var port int
	_, err := fmt.Fscanf(bufio.NewReader(stdoutReader), "port %d\nlistening\n", &port)
	require.NoError(t, err)
	return runningServer{url: fmt.Sprint("http://127.0.0.1:", port), stop: stop}
}

// callAPI returns the status and the decoded body, if there is one.
func (s runningServer) callAPI(t *testing.T, method, path, body string) (status int, result map[string]any) {
	t.Helper()
	request, err := http.NewRequest(method, s.url+"/api/v1"+path, strings.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+testOwnerToken)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	_ = json.NewDecoder(response.Body).Decode(&result)
	return response.StatusCode, result
}

func occupyPort(t *testing.T) (port int, socket net.Listener) {
	t.Helper()
	socket, err := net.Listen("tcp4", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	return socket.Addr().(*net.TCPAddr).Port, socket
}

// requireStartError returns the error line of a start that must fail with expectedExitCode.
func requireStartError(t *testing.T, expectedExitCode int, getenv func(string) string, arguments ...string) string {
	t.Helper()
	var stdout, stderr strings.Builder
	require.Equal(t, expectedExitCode, run(t.Context(), environment{arguments, getenv, nil, &stdout, &stderr}), stderr.String())
	require.Empty(t, stdout.String())
	require.Equal(t, 1, strings.Count(stderr.String(), "\n"), stderr.String())
	return stderr.String()
}

func TestVersionEqualsTheAppVersion(t *testing.T) {
	content, err := os.ReadFile("../../../package.json")
	require.NoError(t, err)
	var manifest struct{ Version string }
	require.NoError(t, json.Unmarshal(content, &manifest))

	assert.Equal(t, manifest.Version, version)
}

func TestClosingStdinShutsDownWithClientsConnected(t *testing.T) {
	server := startServer(t, t.TempDir(), "")
	client := realtimetest.Join(t, server.url, "engineer")

	assert.Equal(t, 0, server.stop())

	client.WaitUntilClosed()
}

func TestPinHoldsAfterARestart(t *testing.T) {
	dataDirectory := t.TempDir()
	first := startServer(t, dataDirectory, "")
	_, result := first.callAPI(t, http.MethodPut, "/pin", `{"pin":"1234"}`)
	first.stop()

	client := realtimetest.Dial(t, startServer(t, dataDirectory, result["pinHash"].(string)).url)

	assert.Equal(t, true, client.ReadEvent("status")["pinRequired"])
	assert.Equal(t, "pin_required", client.Request("auth", realtimetest.Object{"role": "engineer"})["error"])
	assert.Contains(t, client.Request("auth", realtimetest.Object{"role": "engineer", "pin": "1234"}), "token")
}

func TestPortChangeIsAnsweredAndKeepsClientsConnected(t *testing.T) {
	server := startServer(t, t.TempDir(), "")
	client := realtimetest.Join(t, server.url, "engineer")
	port, socket := occupyPort(t)
	require.NoError(t, socket.Close())

	status, _ := server.callAPI(t, http.MethodPut, "/network", fmt.Sprintf(`{"port":%d,"lanAddress":""}`, port))

	require.Equal(t, http.StatusNoContent, status)
	assert.Empty(t, client.Request("view", realtimetest.Object{"section": ""}))
	realtimetest.Join(t, fmt.Sprint("http://127.0.0.1:", port), "engineer")
}

func TestPortInUseIsNamed(t *testing.T) {
	port, _ := occupyPort(t)

	line := requireStartError(t, exitPortInUse, createGetenv(""), "--data-dir", t.TempDir(), "--port", strconv.Itoa(port))

	assert.Contains(t, line, fmt.Sprintf(":%d: port is in use", port))
}

func TestUnusableDataDirectoryIsNamed(t *testing.T) {
	file := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(file, nil, 0o600))

	line := requireStartError(t, exitDataDirectory, createGetenv(""), "--data-dir", file, "--port", "0")

	assert.Contains(t, line, "data directory "+file)
}

func TestBadArgumentIsNamed(t *testing.T) {
	for expected, arguments := range map[string][]string{
		"--data-dir": {"--data-dir="},
		"colour":     {"--colour"},
		"70000":      {"--port", "70000"},
		"eighty":     {"--port", "eighty"},
		"0.0.0.0":    {"--lan-address", "0.0.0.0"},
		"extra":      {"extra"},
	} {
		arguments = append([]string{"--data-dir", t.TempDir(), "--port", "0"}, arguments...)
		assert.Contains(t, requireStartError(t, exitUsage, createGetenv(""), arguments...), expected)
	}
}

func TestMissingOwnerTokenIsNamed(t *testing.T) {
	line := requireStartError(t, exitUsage, func(string) string { return "" }, "--data-dir", t.TempDir(), "--port", "0")

	assert.Contains(t, line, ownerTokenVariable)
}

func TestMalformedPinHashIsNamed(t *testing.T) {
	line := requireStartError(t, exitUsage, createGetenv("1234"), "--data-dir", t.TempDir(), "--port", "0")

	assert.Contains(t, line, pinHashVariable)
}
