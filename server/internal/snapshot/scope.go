package snapshot

import "longthrow/server/internal/roland"

// Scope is a part of a snapshot that a recall includes or leaves out.
type Scope string

// The scopes.
const (
	ScopeFaders   Scope = "faders"
	ScopeMutes    Scope = "mutes"
	ScopeEQ       Scope = "eq"
	ScopeDynamics Scope = "dynamics"
	ScopeSends    Scope = "sends"
	ScopeEffects  Scope = "effects"
	ScopeRouting  Scope = "routing"
	ScopeVTracks  Scope = "vTracks"
)

// MixScopes together cover a snapshot of KindMix.
var MixScopes = []Scope{ScopeFaders, ScopeMutes, ScopeEQ, ScopeDynamics, ScopeSends, ScopeEffects}

var scopesByCategory = map[roland.Category]Scope{
	roland.CategoryFader:    ScopeFaders,
	roland.CategoryPan:      ScopeFaders,
	roland.CategoryMute:     ScopeMutes,
	roland.CategoryEQ:       ScopeEQ,
	roland.CategoryInput:    ScopeEQ,
	roland.CategoryDynamics: ScopeDynamics,
	roland.CategorySend:     ScopeSends,
	roland.CategoryBus:      ScopeSends,
	roland.CategoryEffect:   ScopeEffects,
}

// GetScope returns the mix scope of category, or "" for a category that no mix holds.
func GetScope(category roland.Category) Scope {
	return scopesByCategory[category]
}

// GetScope returns the scope of a parameter that a snapshot of this kind holds.
func (k Kind) GetScope(parameter *roland.Parameter) Scope {
	switch k {
	case KindRouting:
		return ScopeRouting
	case KindVTracks:
		return ScopeVTracks
	default:
		return GetScope(parameter.Category)
	}
}
