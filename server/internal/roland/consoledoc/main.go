// Command consoledoc writes the manual's page about the supported consoles, from their profiles.
package main

import (
	"bytes"
	_ "embed"
	"log"
	"os"
	"text/template"

	"longthrow/server/internal/roland"
)

//go:embed consoles.md.tmpl
var pageTemplate string

// label pairs a key of a model's Features or Counts with its row heading.
type label struct{ Key, Heading string }

var featureLabels = []label{
	{"mixer", "Faders, pan and mute"},
	{"readBack", "Reading the mixer's values"},
	{"solo", "Solo"},
	{"sends", "Sends"},
	{"monitors", "Personal monitoring"},
	{"eq", "EQ"},
	{"dynamics", "Dynamics"},
	{"meters", "Meters"},
	{"effects", "Effect patches"},
	{"presetNames", "Preset names"},
	{"effectParameters", "Effect parameters"},
	{"routing", "Routing"},
	{"transport", "Transport and time code"},
	{"trackArm", "Record arm"},
	{"vTracks", "V-Tracks"},
	{"punchLoop", "Auto Punch and Loop"},
	{"metronome", "Metronome"},
	{"markers", "Markers"},
	{"markerNames", "Marker names"},
	{"locators", "Locators"},
	{"scenes", "Console scene recall"},
	{"consoleSetup", "Changing settings from the phone"},
}

var countLabels = []label{
	{"inputs", "Inputs"},
	{"tracks", "Tracks"},
	{"fxReturns", "Returns"},
	{"aux", "Send buses"},
	{"effects", "Effect processors, at most"},
	{"locators", "Locators"},
	{"scenes", "Console scenes"},
}

type page struct {
	Models           []*roland.Model
	Features, Counts []label
	// SettingGroups holds the models that share one list of settings.
	SettingGroups map[string][]*roland.Model
}

func main() {
	content := page{Models: roland.ListModels(), Features: featureLabels, Counts: countLabels, SettingGroups: map[string][]*roland.Model{}}
	for _, model := range content.Models {
		content.SettingGroups[model.Settings] = append(content.SettingGroups[model.Settings], model)
	}
	var rendered bytes.Buffer
	if err := template.Must(template.New("page").Parse(pageTemplate)).Execute(&rendered, content); err != nil {
		log.Fatal(err)
	}
	if err := os.WriteFile(os.Args[1], rendered.Bytes(), 0o644); err != nil {
		log.Fatal(err)
	}
}
