package main

import (
	"context"
	"fmt"
	"sync/atomic"

	"maunium.net/go/mautrix/bridgev2"
	"maunium.net/go/mautrix/bridgev2/database"
	"maunium.net/go/mautrix/bridgev2/networkid"
	"maunium.net/go/mautrix/bridgev2/status"
	"maunium.net/go/mautrix/event"
)

// loginMetadata is persisted, because after a restart the homeserver's queued
// events can arrive before the driver has declared the account again.
type loginMetadata struct {
	UserID networkid.UserID `json:"userId"`
}

// client is one login's connection to an account.
type client struct {
	definition  *networkDefinition
	login       *bridgev2.UserLogin
	account     *account
	isLoggedOut atomic.Bool
}

var _ bridgev2.NetworkAPIWithUserID = (*client)(nil)

func (c *client) setState(state status.BridgeState) {
	c.isLoggedOut.Store(state.StateEvent == status.StateBadCredentials || state.StateEvent == status.StateLoggedOut)
	c.login.BridgeState.Send(state)
}

func (c *client) Connect(context.Context) {
	c.setState(status.BridgeState{StateEvent: status.StateConnected})
}

func (c *client) Disconnect() {}

func (c *client) IsLoggedIn() bool { return !c.isLoggedOut.Load() }

func (c *client) LogoutRemote(context.Context) { c.isLoggedOut.Store(true) }

func (c *client) GetUserID() networkid.UserID { return c.login.Metadata.(*loginMetadata).UserID }

func (c *client) IsThisUser(_ context.Context, userID networkid.UserID) bool {
	return userID == c.GetUserID()
}

// GetChatInfo has nothing to fetch: the request that creates a chat carries its info.
func (c *client) GetChatInfo(_ context.Context, portal *bridgev2.Portal) (*bridgev2.ChatInfo, error) {
	return nil, fmt.Errorf("the info of chat %s is not stored", portal.ID)
}

// GetUserInfo reports no change: user info arrives with chat members and contacts.
func (c *client) GetUserInfo(context.Context, *bridgev2.Ghost) (*bridgev2.UserInfo, error) {
	return nil, nil
}

func (c *client) GetCapabilities(_ context.Context, portal *bridgev2.Portal) *event.RoomFeatures {
	if portal.RoomType == database.RoomTypeDM {
		return c.definition.DirectChatFeatures
	}
	return c.definition.GroupChatFeatures
}
