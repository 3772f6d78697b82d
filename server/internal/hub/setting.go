package hub

// CheckSetting refuses an action with the code `console_setting` while the console
// setting that has id is known to be wrong, because the console would ignore the action.
func (h *Hub) CheckSetting(id string) error {
	if h.Console.Profile() == nil {
		return nil
	}
	for _, setting := range h.Console.Profile().ListSettings() {
		if current := h.Console.GetText(setting.Path); setting.ID == id && current != "" && current != setting.Required {
			return NewError("console_setting", "console setting %s is %s, expected %s", setting.Name, current, setting.Required).
				With("setting", setting.Name).With("required", setting.Required).With("menuPath", setting.MenuPath)
		}
	}
	return nil
}
