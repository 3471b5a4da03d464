package main

import (
	"go.mau.fi/util/ptr"
	"maunium.net/go/mautrix/bridgev2"
	"maunium.net/go/mautrix/bridgev2/database"
	"maunium.net/go/mautrix/bridgev2/networkid"
	"maunium.net/go/mautrix/event"
)

type remoteUser struct {
	ID          networkid.UserID `json:"remoteId"`
	DisplayName string           `json:"displayName"`
	// Empty when the user hides the number.
	PhoneNumber string `json:"phoneNumber"`
}

func (u remoteUser) toUserInfo() *bridgev2.UserInfo {
	info := &bridgev2.UserInfo{Name: &u.DisplayName, Identifiers: []string{}}
	if u.PhoneNumber != "" {
		info.Identifiers = []string{"tel:" + u.PhoneNumber}
	}
	return info
}

type remoteChat struct {
	ID       networkid.PortalID `json:"id"`
	IsDirect bool               `json:"isDirect"`
	Name     string             `json:"name"`
	Topic    string             `json:"topic"`
	// Members excludes the account's own user.
	Members []remoteUser `json:"members"`
}

// getPortalKey scopes a direct chat to the login; logins share a group's portal.
func (c *client) getPortalKey(chat remoteChat) networkid.PortalKey {
	if chat.IsDirect {
		return networkid.PortalKey{ID: chat.ID, Receiver: c.login.ID}
	}
	return networkid.PortalKey{ID: chat.ID}
}

func (c *client) getEventSender(userID networkid.UserID) bridgev2.EventSender {
	return bridgev2.EventSender{Sender: userID, IsFromMe: userID == c.GetUserID()}
}

func (c *client) buildChatInfo(chat remoteChat) *bridgev2.ChatInfo {
	members := bridgev2.ChatMemberMap{}
	for _, user := range append([]remoteUser{c.account.getProfile().Self}, chat.Members...) {
		members[user.ID] = bridgev2.ChatMember{
			EventSender: c.getEventSender(user.ID),
			Membership:  event.MembershipJoin,
			UserInfo:    user.toUserInfo(),
		}
	}
	info := &bridgev2.ChatInfo{
		Name:    ptr.NonZero(chat.Name),
		Topic:   ptr.NonZero(chat.Topic),
		Type:    new(database.RoomTypeDefault),
		Members: &bridgev2.ChatMemberList{IsFull: true, MemberMap: members},
	}
	if chat.IsDirect {
		info.Type = new(database.RoomTypeDM)
		info.Members.OtherUserID = chat.Members[0].ID
	}
	return info
}
