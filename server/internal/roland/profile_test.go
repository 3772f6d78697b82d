package roland_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/roland"
)

func TestEveryParameterHasOneBlockOrController(t *testing.T) {
	for _, model := range roland.ListModels() {
		for _, parameter := range model.LoadProfile().Parameters {
			assert.NotEqual(t, parameter.Block != nil, parameter.Controller.Channel != 0, "%s %s", model.ID, parameter.Path)
		}
	}
}

func TestParametersOfABlockNeverOverlap(t *testing.T) {
	for _, model := range roland.ListModels() {
		for _, block := range model.LoadProfile().Blocks {
			for index := 1; index < len(block.Parameters); index++ {
				assert.LessOrEqual(t, block.Parameters[index-1].EndAddress(), block.Parameters[index].Address, "%s %s", model.ID, block.Parameters[index].Path)
			}
		}
	}
}

func TestEveryNumberSurvivesItsView(t *testing.T) {
	scales := map[string]*roland.Scale{}
	for _, declaration := range vs2480.Declarations {
		if declaration.Kind == roland.KindNumber || declaration.Kind == roland.KindTable {
			scales[declaration.Pattern] = &declaration.Scale
		}
	}
	for pattern, scale := range scales {
		for raw := scale.MinRaw; raw <= scale.MaxRaw; raw++ {
			value, err := scale.ConvertFromView(scale.ConvertToView(roland.Value{Raw: raw}))

			require.NoError(t, err)
			require.Equal(t, raw, value.Raw, pattern)
		}
	}
}

func TestEveryStepSurvivesItsLevel(t *testing.T) {
	for step := range roland.MaxStep + 1 {
		assert.Equal(t, step, roland.ConvertLevelToStep(roland.ConvertStepToLevel(step)))
	}
}

func TestOnlySilenceIsStepZero(t *testing.T) {
	assert.Equal(t, 1, roland.ConvertLevelToStep(roland.SilentLevel+1))
}

func TestNumbersClampToTheBandsOwnRange(t *testing.T) {
	lowShelf := vs2480.FindParameter("inputs.1.eq.bands.1.freqHz")

	value, err := lowShelf.ConvertFromView(1e300)

	require.NoError(t, err)
	assert.Equal(t, 1000.0, lowShelf.ConvertToView(value))
}

func TestFamilyCodesNameTheirModels(t *testing.T) {
	for familyCode, expected := range map[[2]byte]string{
		{0x40, 0x01}: "vs-2480", {0x61, 0x01}: "vs-2400cd", {0x70, 0x01}: "vs-2000", {0x0E, 0x01}: "vs-1680", {0x7C, 0x00}: "vs-1680",
	} {
		assert.Equal(t, expected, roland.FindModelByFamilyCode(familyCode).ID)
	}
}

func TestNoProfileCanWritePhantomPower(t *testing.T) {
	const firstPhantomAddress, phantomSwitchCount = 0x02 << 21, 8
	for offset := range roland.Address(phantomSwitchCount) {
		assert.Nil(t, vs2480.FindBlock(firstPhantomAddress+offset))
	}
}

func TestModelWithUnknownMixerAddressesHasNoParameters(t *testing.T) {
	assert.Empty(t, roland.FindModel("vs-2000").LoadProfile().Parameters)
}

func TestDerivedModelOmitsRoutingWhoseValuesAreUnknown(t *testing.T) {
	profile := roland.FindModel("vs-2400cd").LoadProfile()

	assert.Nil(t, profile.FindParameter("inputs.1.source"))
	assert.Nil(t, profile.FindParameter("outputs.phones1.source"))
	assert.NotNil(t, profile.FindParameter("inputs.1.recordTrack"))
}

func TestCompactCatalogOmitsUnestablishedParameters(t *testing.T) {
	const chorusRSS, unestablishedIndex = 7, 4

	assert.Nil(t, roland.FindModel("vs-1680").LoadProfile().Effects.Algorithms[chorusRSS].FindParameter(unestablishedIndex))
	assert.NotNil(t, vs2480.Effects.Algorithms[chorusRSS].FindParameter(unestablishedIndex))
}
