package main

import (
	"context"

	"go.mau.fi/util/configupgrade"
	"go.mau.fi/util/exsync"
	"maunium.net/go/mautrix/bridgev2"
	"maunium.net/go/mautrix/bridgev2/database"
	"maunium.net/go/mautrix/bridgev2/networkid"
	"maunium.net/go/mautrix/id"
)

// connector is the scripted remote network. Its state is in memory only.
type connector struct {
	definition *networkDefinition
	bridge     *bridgev2.Bridge
	accounts   *exsync.Map[networkid.UserLoginID, *account]
	// The account that each Matrix user's next login authenticates as.
	nextAccounts *exsync.Map[id.UserID, *account]
}

var _ bridgev2.NetworkConnector = (*connector)(nil)

func newConnector(definition *networkDefinition) *connector {
	return &connector{
		definition:   definition,
		accounts:     exsync.NewMap[networkid.UserLoginID, *account](),
		nextAccounts: exsync.NewMap[id.UserID, *account](),
	}
}

func (c *connector) getOrCreateAccount(loginID networkid.UserLoginID) *account {
	account, _ := c.accounts.GetOrSet(loginID, newAccount(loginID))
	return account
}

func (c *connector) Init(bridge *bridgev2.Bridge) { c.bridge = bridge }

func (c *connector) Start(context.Context) error { return nil }

func (c *connector) GetName() bridgev2.BridgeName { return c.definition.Name }

func (c *connector) GetDBMetaTypes() database.MetaTypes {
	return database.MetaTypes{UserLogin: func() any { return &loginMetadata{} }}
}

func (c *connector) GetConfig() (string, any, configupgrade.Upgrader) { return "", nil, nil }

func (c *connector) GetBridgeInfoVersion() (info, capabilities int) { return 1, 1 }

func (c *connector) GetCapabilities() *bridgev2.NetworkGeneralCapabilities {
	return &bridgev2.NetworkGeneralCapabilities{
		Provisioning: bridgev2.ProvisioningCapabilities{
			ResolveIdentifier: bridgev2.ResolveIdentifierCapabilities{
				CreateDM:    true,
				LookupPhone: true,
				ContactList: true,
			},
		},
	}
}

func (c *connector) LoadUserLogin(_ context.Context, login *bridgev2.UserLogin) error {
	login.Client = &client{definition: c.definition, login: login, account: c.getOrCreateAccount(login.ID)}
	return nil
}

func (c *connector) GetLoginFlows() []bridgev2.LoginFlow {
	var flows []bridgev2.LoginFlow
	for _, flow := range c.definition.LoginFlows {
		flows = append(flows, flow.LoginFlow)
	}
	return flows
}

func (c *connector) CreateLogin(_ context.Context, user *bridgev2.User, flowID string) (bridgev2.LoginProcess, error) {
	for _, flow := range c.definition.LoginFlows {
		if flow.ID == flowID {
			return &loginProcess{connector: c, user: user, flow: flow}, nil
		}
	}
	return nil, bridgev2.ErrInvalidLoginFlowID
}
