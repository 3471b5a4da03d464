package main

import (
	"context"

	"maunium.net/go/mautrix/bridgev2"
	"maunium.net/go/mautrix/bridgev2/database"
	"maunium.net/go/mautrix/bridgev2/networkid"
)

// HandleMatrixMessage passes a message to the remote network, with its event ID as the remote ID.
func (c *client) HandleMatrixMessage(_ context.Context, msg *bridgev2.MatrixMessage) (*bridgev2.MatrixMessageResponse, error) {
	messageID := networkid.MessageID(msg.Event.ID)
	err := c.account.deliverEvent(deliveredEvent{ID: messageID, ChatID: msg.Portal.ID, Content: msg.Event.Content.Raw})
	if err != nil {
		return nil, err
	}
	return &bridgev2.MatrixMessageResponse{
		DB: &database.Message{ID: messageID, SenderID: c.GetUserID()},
	}, nil
}
