package main

import (
	"context"
	"fmt"

	"maunium.net/go/mautrix/bridgev2"
	"maunium.net/go/mautrix/bridgev2/networkid"
	"maunium.net/go/mautrix/bridgev2/simplevent"
	"maunium.net/go/mautrix/event"
	"maunium.net/go/mautrix/id"
)

// remoteEvent is an event that originates on the remote network.
type remoteEvent struct {
	// "chat" or "message".
	Type     string                     `json:"type"`
	ID       networkid.MessageID        `json:"id"`
	Chat     remoteChat                 `json:"chat"`
	SenderID networkid.UserID           `json:"senderId"`
	Content  *event.MessageEventContent `json:"content"`
}

func convertMessage(_ context.Context, _ *bridgev2.Portal, _ bridgev2.MatrixAPI, remote remoteEvent) (*bridgev2.ConvertedMessage, error) {
	return &bridgev2.ConvertedMessage{
		Parts: []*bridgev2.ConvertedMessagePart{{Type: event.EventMessage, Content: remote.Content}},
	}, nil
}

func (c *client) convertRemoteEvent(remote remoteEvent, meta simplevent.EventMeta) (bridgev2.RemoteEvent, error) {
	switch remote.Type {
	case "chat":
		return &simplevent.ChatResync{
			EventMeta: meta.WithType(bridgev2.RemoteEventChatResync).WithCreatePortal(true),
			ChatInfo:  c.buildChatInfo(remote.Chat),
		}, nil
	case "message":
		return &simplevent.Message[remoteEvent]{
			EventMeta:          meta.WithType(bridgev2.RemoteEventMessage),
			ID:                 remote.ID,
			Data:               remote,
			ConvertMessageFunc: convertMessage,
		}, nil
	default:
		return nil, fmt.Errorf("unknown remote event type %q", remote.Type)
	}
}

// bridgeRemoteEvent returns the portal's room ID once the framework has handled the event.
func (c *client) bridgeRemoteEvent(ctx context.Context, remote remoteEvent) (id.RoomID, error) {
	handled := make(chan id.RoomID, 1)
	converted, err := c.convertRemoteEvent(remote, simplevent.EventMeta{
		PortalKey:      c.getPortalKey(remote.Chat),
		Sender:         c.getEventSender(remote.SenderID),
		PostHandleFunc: func(_ context.Context, portal *bridgev2.Portal) { handled <- portal.MXID },
	})
	if err != nil {
		return "", err
	}
	if result := c.login.QueueRemoteEvent(converted); result.Error != nil {
		return "", result.Error
	}
	select {
	case roomID := <-handled:
		return roomID, nil
	case <-ctx.Done():
		return "", fmt.Errorf("the %s event in chat %s was not handled: %w", remote.Type, remote.Chat.ID, ctx.Err())
	}
}
