package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"longthrow/server/api"
)

func (h *handler) ListConsoleModels(c *gin.Context) {
	c.JSON(http.StatusOK, h.Bridge.Setup.ListModels())
}

func (h *handler) SetConsoleModel(c *gin.Context) {
	if body, isValid := readBody[api.ModelOverride](c, "modelId"); isValid {
		respondWithoutContent(c, h.Bridge.Setup.SetModelOverride(body.ModelID))
	}
}

func (h *handler) SetEffectCount(c *gin.Context) {
	if body, isValid := readBody[api.EffectCountOverride](c, "count"); isValid {
		respondWithoutContent(c, h.Bridge.Setup.SetEffectCountOverride(body.Count))
	}
}

func (h *handler) ResyncConsole(c *gin.Context) {
	respondWithoutContent(c, h.Bridge.Setup.Resync())
}

func (h *handler) SetUpConsole(c *gin.Context) {
	respondWithoutContent(c, h.Bridge.Setup.EnableTransmit())
}

func (h *handler) FixConsoleSettings(c *gin.Context) {
	body, isValid := readBody[api.SettingsFix](c, "consents")
	if !isValid {
		return
	}
	consents := make([]string, len(body.Consents))
	for index, consent := range body.Consents {
		consents[index] = string(consent)
	}
	respondWithoutContent(c, h.Bridge.Setup.FixSettings(consents))
}

func (h *handler) ClearConsents(c *gin.Context) {
	respondWithoutContent(c, h.Bridge.Setup.RevokeConsents())
}

func (h *handler) StartConsoleCheck(c *gin.Context) {
	h.Bridge.Check.Start()
	c.Status(http.StatusNoContent)
}

func (h *handler) GetConsoleCheck(c *gin.Context) {
	c.JSON(http.StatusOK, h.Bridge.Check.GetStatus())
}

func (h *handler) StopConsoleCheck(c *gin.Context) {
	h.Bridge.Check.Stop()
	c.Status(http.StatusNoContent)
}

func (h *handler) GetConsoleCheckReport(c *gin.Context) {
	c.Header("Content-Disposition", `attachment; filename="longthrow-console-check.json"`)
	c.JSON(http.StatusOK, h.Bridge.Check.GetReport())
}
