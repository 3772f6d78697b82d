package mixer

import (
	"regexp"

	"longthrow/server/internal/hub"
)

var colourPattern = regexp.MustCompile(`^#[0-9A-Fa-f]{6}$`)

func getMaxNameLength(section string) int {
	if section == sectionMuteGroups {
		return hub.MaxNameLength
	}
	return hub.MaxChannelNameLength
}

func setName(d *draft, c channel, set hub.Set) error {
	name, err := parseValue[string](set)
	if err != nil {
		return err
	}
	if name, err = hub.CleanName(name, getMaxNameLength(c.section)); err != nil {
		return err
	}
	storeUnlessZero(d, set.Path, name)
	return nil
}

func setColour(d *draft, _ channel, set hub.Set) error {
	colour, err := parseValue[string](set)
	if err != nil {
		return err
	}
	if colour != "" && !colourPattern.MatchString(colour) {
		return hub.NewError(hub.CodeInvalidRequest, "set %s: v is neither #RRGGBB nor empty", set.Path)
	}
	storeUnlessZero(d, set.Path, colour)
	return nil
}
