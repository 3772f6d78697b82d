package roland

import (
	"math"
	"slices"
)

// Levels are raw values in 0.1 dB. Steps are the 0-127 view of them.
const (
	SilentLevel = -906
	MaxLevel    = 60
	UnityStep   = 100
	MaxStep     = 127
)

// LevelTableName is the name of the table that gives each step in dB.
const LevelTableName = "level"

// ConvertStepToLevel returns the level of step, which is clamped to 0-127.
func ConvertStepToLevel(step int) int {
	return ConvertDbToLevel(tables[LevelTableName].Values[min(max(step, 0), MaxStep)])
}

// ConvertLevelToStep returns the nearest step. Only silence is step 0.
func ConvertLevelToStep(level int) int {
	if level <= SilentLevel {
		return 0
	}
	return max(1, findNearestIndex(tables[LevelTableName].Values, ConvertLevelToDb(level)))
}

// ConvertLevelToDb returns level in dB; silence is -90.6.
func ConvertLevelToDb(level int) float64 {
	return float64(level) / 10
}

// ConvertDbToLevel returns the nearest level, clamped to the range from silence to +6 dB.
func ConvertDbToLevel(decibels float64) int {
	return RoundWithin(decibels*10, SilentLevel, MaxLevel)
}

// RoundWithin converts a client's number, which may be fractional or far out of range.
func RoundWithin(value float64, minimum, maximum int) int {
	return int(math.Round(min(max(value, float64(minimum)), float64(maximum))))
}

// findNearestIndex returns the index of the element of the ascending values that is nearest to target.
func findNearestIndex(values []float64, target float64) int {
	index, _ := slices.BinarySearch(values, target)
	if index == len(values) || index > 0 && target-values[index-1] < values[index]-target {
		return index - 1
	}
	return index
}
