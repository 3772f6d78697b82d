package listener

import (
	"fmt"
	"net/netip"
)

// The ports that an Android app may bind.
const (
	MinPort = 1024
	MaxPort = 65535
)

// ValidatePort returns an error unless port is between MinPort and MaxPort.
func ValidatePort(port int) error {
	if port < MinPort || port > MaxPort {
		return fmt.Errorf("port %d is outside %d to %d", port, MinPort, MaxPort)
	}
	return nil
}

// ParseLANAddress accepts a private or link-local IPv4 address. The empty
// string gives the zero address, which means loopback only.
func ParseLANAddress(text string) (netip.Addr, error) {
	if text == "" {
		return netip.Addr{}, nil
	}
	address, err := netip.ParseAddr(text)
	if isLocal := address.IsPrivate() || address.IsLinkLocalUnicast(); err != nil || !address.Is4() || !isLocal {
		return netip.Addr{}, fmt.Errorf("LAN address %q is not a private IPv4 address", text)
	}
	return address, nil
}
