package roland

import (
	"bytes"
	"embed"
	"encoding/csv"
	"encoding/hex"
	"strconv"
	"strings"
)

//go:generate go run ./consoledoc ../../../docs/consoles.md

// The files are part of the program and a test loads them all, so a fault in one panics.
//
//go:embed profiles
var profileFiles embed.FS

// row is one line of a CSV file, by column name.
type row map[string]string

var tables = readTables()

func readFile(name string) []byte {
	content, err := profileFiles.ReadFile("profiles/" + name)
	mustSucceed(err)
	return content
}

func readRows(name string) []row {
	records, err := csv.NewReader(bytes.NewReader(readFile(name))).ReadAll()
	mustSucceed(err)
	rows := make([]row, len(records)-1)
	for rowIndex, record := range records[1:] {
		rows[rowIndex] = row{}
		for columnIndex, column := range records[0] {
			rows[rowIndex][column] = record[columnIndex]
		}
	}
	return rows
}

func readTables() map[string]*Table {
	byName := map[string]*Table{}
	for _, line := range readRows("tables/values.csv") {
		table := &Table{Name: line["table"], FirstRaw: parseInt(line["first_raw"])}
		for field := range strings.FieldsSeq(line["values"]) {
			table.Values = append(table.Values, parseFloat(field, 0))
		}
		byName[table.Name] = table
	}
	return byName
}

// parseScale reads the columns that parameters.csv and effect_parameters.csv share.
func parseScale(line row) Scale {
	scale := Scale{
		Kind:   Kind(line["kind"]),
		MinRaw: parseInt(line["min"]),
		MaxRaw: parseInt(line["max"]),
		Factor: parseFloat(line["factor"], 1),
		Offset: parseFloat(line["offset"], 0),
		Unit:   line["unit"],
		Table:  tables[line["table"]],
	}
	for field := range strings.SplitSeq(line["choices"], "|") {
		if raw, name, isChoice := strings.Cut(field, "="); isChoice {
			scale.Choices = append(scale.Choices, Choice{Raw: parseInt(raw), Name: name})
		}
	}
	return scale
}

func parseInt(text string) int {
	return int(parseFloat(text, 0))
}

func parseFloat(text string, valueIfEmpty float64) float64 {
	if text == "" {
		return valueIfEmpty
	}
	value, err := strconv.ParseFloat(text, 64)
	mustSucceed(err)
	return value
}

func parseHex(text string) []byte {
	decoded, err := hex.DecodeString(strings.ReplaceAll(text, " ", ""))
	mustSucceed(err)
	return decoded
}

func parseAddress(text string) Address {
	return Address(decodeDigits(parseHex(text), 7))
}

func mustSucceed(err error) {
	if err != nil {
		panic("read console profile: " + err.Error())
	}
}
