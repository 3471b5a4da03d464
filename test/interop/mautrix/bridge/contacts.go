package main

import (
	"context"

	"maunium.net/go/mautrix/bridgev2"
)

var (
	_ bridgev2.ContactListingNetworkAPI      = (*client)(nil)
	_ bridgev2.IdentifierResolvingNetworkAPI = (*client)(nil)
)

func (c *client) resolveContact(ctx context.Context, contact contact) (*bridgev2.ResolveIdentifierResponse, error) {
	ghost, err := c.login.Bridge.GetGhostByID(ctx, contact.User.ID)
	if err != nil {
		return nil, err
	}
	return &bridgev2.ResolveIdentifierResponse{
		Ghost:    ghost,
		UserID:   contact.User.ID,
		UserInfo: contact.User.toUserInfo(),
		Chat: &bridgev2.CreateChatResponse{
			PortalKey:  c.getPortalKey(contact.Chat),
			PortalInfo: c.buildChatInfo(contact.Chat),
		},
	}, nil
}

func (c *client) GetContactList(ctx context.Context) ([]*bridgev2.ResolveIdentifierResponse, error) {
	var responses []*bridgev2.ResolveIdentifierResponse
	for _, contact := range c.account.getProfile().Contacts {
		response, err := c.resolveContact(ctx, contact)
		if err != nil {
			return nil, err
		}
		responses = append(responses, response)
	}
	return responses, nil
}

// ResolveIdentifier finds a contact by E.164 number or remote ID. A nil response means not found.
func (c *client) ResolveIdentifier(ctx context.Context, identifier string, _ bool) (*bridgev2.ResolveIdentifierResponse, error) {
	for _, contact := range c.account.getProfile().Contacts {
		if identifier == contact.User.PhoneNumber || identifier == string(contact.User.ID) {
			return c.resolveContact(ctx, contact)
		}
	}
	return nil, nil
}
