package httpapi

import (
	"errors"
	"net/http"
	"runtime"
	"time"

	"github.com/gin-gonic/gin"

	"longthrow/server/api"
	"longthrow/server/internal/auth"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/listener"
	"longthrow/server/internal/setup"
)

const maxBatteryLevel = 100

// bridgeStatus is the schema BridgeStatus, built from the types of the packages that own its parts.
type bridgeStatus struct {
	Version        string              `json:"version"`
	StartedAt      time.Time           `json:"startedAt"`
	Port           int                 `json:"port"`
	LANAddress     string              `json:"lanAddress"`
	IsPinRequired  bool                `json:"pinRequired"`
	GoroutineCount int                 `json:"goroutineCount"`
	Clients        []hub.ClientSummary `json:"clients"`
	Errors         []hub.Problem       `json:"errors"`
	Console        setup.Status        `json:"console"`
}

func (h *handler) GetHealth(c *gin.Context) {
	c.JSON(http.StatusOK, api.Health{Version: h.Version})
}

func (h *handler) GetStatus(c *gin.Context) {
	status := bridgeStatus{
		Version:        h.Version,
		StartedAt:      h.startedAt,
		IsPinRequired:  h.Auth.IsPinRequired(),
		GoroutineCount: runtime.NumGoroutine(),
		Console:        h.Bridge.Setup.GetStatus(),
	}
	status.Port, status.LANAddress = h.Network.GetAddress()
	status.Clients, status.Errors = h.Bridge.Hub.Summarize()
	c.JSON(http.StatusOK, status)
}

func (h *handler) SetNetwork(c *gin.Context) {
	body, isValid := readBody[api.Network](c, "port", "lanAddress")
	if !isValid {
		return
	}
	lanAddress, err := listener.ParseLANAddress(body.LanAddress)
	if err == nil {
		err = listener.ValidatePort(body.Port)
	}
	if err != nil {
		abortWithCode(c, codeInvalidRequest, "%v", err)
		return
	}
	switch err := h.Network.Listen(body.Port, lanAddress); {
	case errors.Is(err, listener.ErrPortInUse):
		abortWithCode(c, codePortInUse, "%v", err)
	case errors.Is(err, listener.ErrAddressUnavailable):
		abortWithCode(c, codeAddressUnavailable, "%v", err)
	default:
		respondWithoutContent(c, err)
	}
}

func (h *handler) SetBattery(c *gin.Context) {
	battery, isValid := readBody[hub.Battery](c, "level", "isCharging")
	if !isValid {
		return
	}
	if battery.Level < 0 || battery.Level > maxBatteryLevel {
		abortWithCode(c, codeInvalidRequest, "level %d is outside 0 to %d", battery.Level, maxBatteryLevel)
		return
	}
	h.Bridge.Hub.SetBattery(battery)
	c.Status(http.StatusNoContent)
}

func (h *handler) SetPin(c *gin.Context) {
	body, isValid := readBody[api.PinRequest](c, "pin")
	if !isValid {
		return
	}
	switch pinHash, err := h.Auth.SetPin(c.Request.Context(), body.Pin); {
	case errors.Is(err, auth.ErrMalformedPin):
		abortWithCode(c, codeInvalidRequest, "%v", err)
	case err != nil:
		abortWithError(c, hub.NewStorageError(err))
	default:
		c.JSON(http.StatusOK, api.PinHash{PinHash: pinHash})
	}
}

func (h *handler) ClearPin(c *gin.Context) {
	respondWithoutContent(c, hub.NewStorageError(h.Auth.ClearPin(c.Request.Context())))
}
