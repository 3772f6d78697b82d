package timecode

import "math"

const samplesPerBlock = 16

// ConvertToBlocks returns the number of 16-sample blocks that is nearest to seconds.
func ConvertToBlocks(seconds float64, sampleRate int) int {
	return int(math.Round(seconds * float64(sampleRate) / samplesPerBlock))
}

// ConvertBlocksToSeconds returns the duration of blockCount blocks of 16 samples.
func ConvertBlocksToSeconds(blockCount, sampleRate int) float64 {
	return float64(blockCount) * samplesPerBlock / float64(sampleRate)
}
