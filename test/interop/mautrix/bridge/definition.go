package main

import (
	"encoding/json"
	"fmt"
	"os"

	"maunium.net/go/mautrix/bridgev2"
	"maunium.net/go/mautrix/event"
)

// networkDefinition holds everything that differs between the networks that the
// fixture emulates. The TypeScript driver writes it.
type networkDefinition struct {
	Name               bridgev2.BridgeName `json:"name"`
	LoginFlows         []loginFlow         `json:"loginFlows"`
	DirectChatFeatures *event.RoomFeatures `json:"directChatFeatures"`
	GroupChatFeatures  *event.RoomFeatures `json:"groupChatFeatures"`
}

type loginFlow struct {
	bridgev2.LoginFlow
	Steps []loginStep `json:"steps"`
}

// loginStep has either Display or Field.
type loginStep struct {
	Instructions string                              `json:"instructions"`
	Display      *bridgev2.LoginDisplayAndWaitParams `json:"display"`
	Field        *bridgev2.LoginInputDataField       `json:"field"`
	// When ExpectedInput is set, any other input repeats the step with RetryInstructions.
	ExpectedInput     string `json:"expectedInput"`
	RetryInstructions string `json:"retryInstructions"`
}

func readNetworkDefinition(path string) (*networkDefinition, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var definition networkDefinition
	if err := json.Unmarshal(data, &definition); err != nil {
		return nil, fmt.Errorf("failed to parse %s: %w", path, err)
	}
	return &definition, nil
}
