package backup

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	// maxValueBytes bounds the memory for one record. A scene indented by eight spaces has about 250 kB.
	maxValueBytes = 1 << 20
	maxDepth      = 32
)

var (
	errValueTooLarge = fmt.Errorf("a single record is larger than %d bytes", maxValueBytes)
	errTooDeep       = fmt.Errorf("values are nested more than %d deep", maxDepth)
	errTrailingData  = errors.New("more text follows the end of the backup")
)

// contentError is well-formed JSON that a backup cannot hold. The stream is still readable after it.
type contentError struct{ error }

func newContentError(format string, arguments ...any) error {
	return contentError{fmt.Errorf(format, arguments...)}
}

// stream walks a JSON document of any size in bounded memory.
type stream struct {
	decoder *json.Decoder
	limiter *valueLimiter
	// depth is the number of open objects and arrays.
	depth int
}

func newStream(source io.Reader) *stream {
	limiter := &valueLimiter{source: transform.NewReader(source, unicode.BOMOverride(transform.Nop))}
	decoder := json.NewDecoder(limiter)
	decoder.UseNumber()
	return &stream{decoder: decoder, limiter: limiter}
}

// readObject calls readMember, which must consume the value, for each key.
func (s *stream) readObject(name string, readMember func(key string) error) error {
	return s.readContainer(name, '{', func() error {
		token, err := s.readToken()
		if err != nil {
			return err
		}
		key, _ := token.(string)
		return readMember(key)
	})
}

// readArray calls readElement, which must consume the value, for each element.
func (s *stream) readArray(name string, readElement func() error) error {
	return s.readContainer(name, '[', readElement)
}

func (s *stream) readContainer(name string, opening json.Delim, readNext func() error) error {
	token, err := s.readToken()
	if err != nil {
		return err
	}
	if token != opening {
		return newContentError("%s does not begin with %s", name, opening)
	}
	for s.decoder.More() {
		if err := readNext(); err != nil {
			return err
		}
	}
	_, err = s.readToken()
	return err
}

// readValue decodes the next value into target.
func (s *stream) readValue(name string, target any) error {
	s.limiter.byteCount = 0
	var encoded json.RawMessage
	if err := s.decoder.Decode(&encoded); err != nil {
		return err
	}
	// encoding/json would silently replace the invalid bytes in a name.
	if !utf8.Valid(encoded) {
		return newContentError("%s is not UTF-8 text; save the file as UTF-8", name)
	}
	if err := json.Unmarshal(encoded, target); err != nil {
		return newContentError("%s: %w", name, err)
	}
	return nil
}

func (s *stream) skipValue() error {
	depth := s.depth
	if _, err := s.readToken(); err != nil {
		return err
	}
	return s.skipToDepth(depth)
}

func (s *stream) skipToDepth(depth int) error {
	for s.depth > depth {
		if _, err := s.readToken(); err != nil {
			return err
		}
	}
	return nil
}

func (s *stream) readEnd() error {
	switch _, err := s.readToken(); {
	case errors.Is(err, io.EOF):
		return nil
	case err == nil, errors.Is(err, io.ErrUnexpectedEOF):
		return errTrailingData
	default:
		return err
	}
}

func (s *stream) readToken() (json.Token, error) {
	s.limiter.byteCount = 0
	token, err := s.decoder.Token()
	switch token {
	case json.Delim('{'), json.Delim('['):
		if s.depth++; s.depth > maxDepth {
			return nil, errTooDeep
		}
	case json.Delim('}'), json.Delim(']'):
		s.depth--
	}
	return token, err
}

// valueLimiter fails for good once more than maxValueBytes were read since byteCount was reset.
type valueLimiter struct {
	source    io.Reader
	byteCount int
	err       error
}

func (l *valueLimiter) Read(buffer []byte) (int, error) {
	if l.err == nil && l.byteCount > maxValueBytes {
		l.err = errValueTooLarge
	}
	if l.err != nil {
		return 0, l.err
	}
	count, err := l.source.Read(buffer)
	l.byteCount, l.err = l.byteCount+count, err
	return count, err
}
