package roland

import (
	"cmp"
	"path"
	"slices"
	"strconv"
	"strings"
	"sync"
)

// Profile is a model with all its parameters. It is immutable, and safe to share between goroutines.
type Profile struct {
	*Model
	Declarations []*Declaration
	Parameters   []*Parameter
	// Blocks is in the order in which a sync reads them.
	Blocks []*Block
	// Processors lists the effect processors that the model can hold.
	Processors []*Processor
	// Effects is nil on a model whose effect parameters are unknown.
	Effects *EffectCatalog

	byPath       map[string]*Parameter
	byDbPath     map[string]*Parameter
	byController map[Controller][]*Parameter
}

var (
	profileMutex sync.Mutex
	profiles     = map[*Model]*Profile{}
)

// LoadProfile returns the model's profile, which it builds on first use.
func (m *Model) LoadProfile() *Profile {
	profileMutex.Lock()
	defer profileMutex.Unlock()
	if profiles[m] == nil {
		profiles[m] = buildProfile(m)
	}
	return profiles[m]
}

// FindParameter returns the parameter at path, or nil. A nil profile has no parameters.
func (p *Profile) FindParameter(path string) *Parameter {
	if p == nil {
		return nil
	}
	return p.byPath[path]
}

// FindLevelByDbPath returns the level whose view in dB is at path, or nil.
func (p *Profile) FindLevelByDbPath(path string) *Parameter {
	return p.byDbPath[path]
}

// FindByController returns the parameters that one Control Change carries.
func (p *Profile) FindByController(controller Controller) []*Parameter {
	return p.byController[controller]
}

// FindBlock returns the block that holds address, or nil.
func (p *Profile) FindBlock(address Address) *Block {
	for _, block := range p.Blocks {
		if address >= block.Address && address < block.Address+Address(block.Size) {
			return block
		}
	}
	return nil
}

func buildProfile(model *Model) *Profile {
	profile := &Profile{
		Model:        model,
		byPath:       map[string]*Parameter{},
		byDbPath:     map[string]*Parameter{},
		byController: map[Controller][]*Parameter{},
	}
	for _, line := range readRows(model.Directory + "/blocks.csv") {
		profile.addBlocks(line)
	}
	for _, line := range readRows(model.Directory + "/parameters.csv") {
		if !slices.ContainsFunc(model.ExcludedPatterns, func(excluded string) bool { return matchPattern(excluded, line["path"]) }) {
			profile.addParameters(line)
		}
	}
	for _, block := range profile.Blocks {
		slices.SortFunc(block.Parameters, func(a, b *Parameter) int { return cmp.Compare(a.Address, b.Address) })
	}
	profile.addEffects()
	return profile
}

func (p *Profile) addBlocks(line row) {
	for index := range p.countInstances(line["id"]) {
		p.Blocks = append(p.Blocks, &Block{
			Index:   len(p.Blocks),
			ID:      expandPattern(line["id"], index+1),
			Role:    BlockRole(line["role"]),
			Number:  index + 1,
			Address: getInstanceAddress(line, index),
			Size:    parseInt(line["size"]),
		})
	}
}

func (p *Profile) addParameters(line row) {
	declaration := &Declaration{
		Scale:    parseScale(line),
		Pattern:  line["path"],
		Encoding: Encoding(line["encoding"]),
		Category: Category(line["category"]),
		Access:   Access(line["access"]),
		Loudness: parseInt(line["loudness"]),
	}
	for pattern, names := range p.ExcludedChoices {
		if matchPattern(pattern, declaration.Pattern) {
			declaration.Choices = slices.DeleteFunc(declaration.Choices, func(choice Choice) bool { return slices.Contains(names, choice.Name) })
		}
	}
	p.Declarations = append(p.Declarations, declaration)
	controllers := strings.Fields(line["controllers"])
	for index := range p.countInstances(declaration.Pattern) {
		parameter := &Parameter{Declaration: declaration, Number: index + 1, Path: expandPattern(declaration.Pattern, index+1)}
		if len(controllers) > 0 {
			channel, number, _ := strings.Cut(controllers[index], ":")
			parameter.Controller = Controller{Channel: parseInt(channel), Number: parseInt(number)}
		} else {
			parameter.Address = getInstanceAddress(line, index)
			parameter.Block = p.FindBlock(parameter.Address)
		}
		p.indexParameter(parameter)
	}
}

func (p *Profile) indexParameter(parameter *Parameter) {
	parameter.InstancePath = parameter.Section()
	if strings.Contains(parameter.Pattern, "*") {
		parameter.InstancePath = parameter.Path[:len(parameter.InstancePath)+1+len(strconv.Itoa(parameter.Number))]
	}
	parameter.Index = len(p.Parameters)
	p.Parameters = append(p.Parameters, parameter)
	p.byPath[parameter.Path] = parameter
	if parameter.Kind == KindLevel {
		p.byDbPath[GetDbPath(parameter.Path)] = parameter
	}
	if parameter.Block != nil {
		parameter.Block.Parameters = append(parameter.Block.Parameters, parameter)
	} else {
		p.byController[parameter.Controller] = append(p.byController[parameter.Controller], parameter)
	}
}

func (p *Profile) countInstances(pattern string) int {
	if section, _, hasInstances := strings.Cut(pattern, ".*"); hasInstances {
		return p.Counts[section]
	}
	return 1
}

func getInstanceAddress(line row, index int) Address {
	return parseAddress(line["address"]) + Address(index)*parseAddress(line["stride"])
}

func expandPattern(pattern string, number int) string {
	return strings.Replace(pattern, "*", strconv.Itoa(number), 1)
}

func matchPattern(pattern, name string) bool {
	isMatch, err := path.Match(pattern, name)
	mustSucceed(err)
	return isMatch
}
