package roland

import (
	"fmt"
	"math"
	"slices"
	"strings"
)

// Kind says how a raw value is shown to clients.
type Kind string

// The kinds, each with the JSON type of its view.
const (
	KindSwitch Kind = "switch" // boolean
	KindLevel  Kind = "level"  // step from 0 to 127
	KindNumber Kind = "number" // raw * Factor + Offset
	KindTable  Kind = "table"  // an entry of Table
	KindChoice Kind = "choice" // the name of one of Choices
	KindText   Kind = "text"   // string
	KindTime   Kind = "time"   // blocks of 16 samples
)

// Table lists the values of consecutive raw values, in ascending order. An
// infinite ratio is 1000, and a filter frequency of "Thru" is 0.
type Table struct {
	Name     string
	FirstRaw int
	Values   []float64
}

// Choice names one raw value.
type Choice struct {
	Raw  int
	Name string
}

// Scale declares a parameter's range and converts between its raw value and its view.
type Scale struct {
	Kind           Kind
	MinRaw, MaxRaw int
	// Factor and Offset apply to KindNumber. A KindSwitch with a negative Factor is inverted.
	Factor, Offset float64
	Unit           string
	Table          *Table
	// Choices lists every value of a KindChoice, and the special values of other kinds.
	Choices []Choice
}

// Contains reports whether the console accepts value.
func (s *Scale) Contains(value Value) bool {
	switch s.Kind {
	case KindText:
		return !strings.ContainsFunc(value.Text, func(character rune) bool { return character < ' ' || character > 0x7F })
	case KindChoice:
		return slices.ContainsFunc(s.Choices, func(choice Choice) bool { return choice.Raw == value.Raw })
	default:
		return value.Raw >= s.MinRaw && value.Raw <= s.MaxRaw
	}
}

// ConvertToView returns what clients see for value, which Contains must accept.
func (s *Scale) ConvertToView(value Value) any {
	switch s.Kind {
	case KindSwitch:
		return (value.Raw == 1) != (s.Factor < 0)
	case KindLevel:
		return ConvertLevelToStep(value.Raw)
	case KindChoice:
		return s.GetChoiceName(value.Raw)
	case KindText:
		return value.Text
	default:
		return s.ConvertToNumber(value.Raw)
	}
}

// ConvertToNumber returns the view of a KindNumber, KindTable or KindTime value.
func (s *Scale) ConvertToNumber(raw int) float64 {
	if s.Kind == KindTable {
		return s.Table.Values[raw-s.Table.FirstRaw]
	}
	// No chart has more than two decimals; rounding removes the binary error of the product.
	return math.Round((float64(raw)*s.Factor+s.Offset)*100) / 100
}

// ConvertFromView returns the raw value for a decoded JSON value. It clamps
// numbers to the range, and fails on another type or an unknown choice.
func (s *Scale) ConvertFromView(view any) (Value, error) {
	switch typed := view.(type) {
	case bool:
		if s.Kind == KindSwitch {
			return Value{Raw: ConvertBoolToRaw(typed != (s.Factor < 0))}, nil
		}
	case string:
		if raw, isChoice := s.FindChoice(typed); isChoice && s.Kind == KindChoice {
			return Value{Raw: raw}, nil
		}
		if s.Kind == KindText && IsStorableName(typed) {
			return Value{Text: strings.TrimRight(typed, " ")}, nil
		}
	case float64:
		switch s.Kind {
		case KindLevel:
			return Value{Raw: ConvertStepToLevel(RoundWithin(typed, 0, MaxStep))}, nil
		case KindTable:
			raw := s.Table.FirstRaw + findNearestIndex(s.Table.Values, typed)
			return Value{Raw: min(max(raw, s.MinRaw), s.MaxRaw)}, nil
		case KindNumber, KindTime:
			return Value{Raw: RoundWithin((typed-s.Offset)/s.Factor, s.MinRaw, s.MaxRaw)}, nil
		}
	}
	return Value{}, fmt.Errorf("value %.40q is not valid for a %s parameter", fmt.Sprint(view), s.Kind)
}

// FindChoice returns the raw value that has name.
func (s *Scale) FindChoice(name string) (raw int, ok bool) {
	for _, choice := range s.Choices {
		if choice.Name == name {
			return choice.Raw, true
		}
	}
	return 0, false
}

// GetChoiceName returns the name of raw, or "" when it has none.
func (s *Scale) GetChoiceName(raw int) string {
	for _, choice := range s.Choices {
		if choice.Raw == raw {
			return choice.Name
		}
	}
	return ""
}
