package main

import (
	"context"

	"maunium.net/go/mautrix/bridgev2"
	"maunium.net/go/mautrix/bridgev2/database"
	"maunium.net/go/mautrix/bridgev2/networkid"
	"maunium.net/go/mautrix/event"
)

var (
	_ bridgev2.EditHandlingNetworkAPI      = (*client)(nil)
	_ bridgev2.ReactionHandlingNetworkAPI  = (*client)(nil)
	_ bridgev2.RedactionHandlingNetworkAPI = (*client)(nil)
	_ bridgev2.PollHandlingNetworkAPI      = (*client)(nil)
)

// deliverEvent passes a Matrix event to the remote network, with its event ID as the remote ID.
func (c *client) deliverEvent(eventType string, evt *event.Event, portal *bridgev2.Portal, targetID networkid.MessageID) error {
	return c.account.deliverEvent(deliveredEvent{
		Type:     eventType,
		ID:       networkid.MessageID(evt.ID),
		ChatID:   portal.ID,
		TargetID: targetID,
		Content:  evt.Content.Raw,
	})
}

// deliverMessage delivers an event that the framework stores as a message. target may be nil.
func (c *client) deliverMessage(eventType string, msg *bridgev2.MatrixMessage, target *database.Message) (*bridgev2.MatrixMessageResponse, error) {
	var targetID networkid.MessageID
	if target != nil {
		targetID = target.ID
	}
	if err := c.deliverEvent(eventType, msg.Event, msg.Portal, targetID); err != nil {
		return nil, err
	}
	return &bridgev2.MatrixMessageResponse{
		DB: &database.Message{ID: networkid.MessageID(msg.Event.ID), SenderID: c.GetUserID()},
	}, nil
}

func (c *client) HandleMatrixMessage(_ context.Context, msg *bridgev2.MatrixMessage) (*bridgev2.MatrixMessageResponse, error) {
	return c.deliverMessage("message", msg, msg.ReplyTo)
}

func (c *client) HandleMatrixPollStart(_ context.Context, msg *bridgev2.MatrixPollStart) (*bridgev2.MatrixMessageResponse, error) {
	return c.deliverMessage("poll", &msg.MatrixMessage, msg.ReplyTo)
}

func (c *client) HandleMatrixPollVote(_ context.Context, msg *bridgev2.MatrixPollVote) (*bridgev2.MatrixMessageResponse, error) {
	return c.deliverMessage("vote", &msg.MatrixMessage, msg.VoteTo)
}

func (c *client) HandleMatrixEdit(_ context.Context, msg *bridgev2.MatrixEdit) error {
	return c.deliverEvent("edit", msg.Event, msg.Portal, msg.EditTarget.ID)
}

func (c *client) HandleMatrixMessageRemove(_ context.Context, msg *bridgev2.MatrixMessageRemove) error {
	return c.deliverEvent("deletion", msg.Event, msg.Portal, msg.TargetMessage.ID)
}

// PreHandleMatrixReaction leaves EmojiID empty, which allows one reaction per user and message.
func (c *client) PreHandleMatrixReaction(_ context.Context, msg *bridgev2.MatrixReaction) (bridgev2.MatrixReactionPreResponse, error) {
	return bridgev2.MatrixReactionPreResponse{SenderID: c.GetUserID(), Emoji: msg.Content.RelatesTo.Key}, nil
}

func (c *client) HandleMatrixReaction(_ context.Context, msg *bridgev2.MatrixReaction) (*database.Reaction, error) {
	return &database.Reaction{}, c.deliverEvent("reaction", msg.Event, msg.Portal, msg.TargetMessage.ID)
}

func (c *client) HandleMatrixReactionRemove(_ context.Context, msg *bridgev2.MatrixReactionRemove) error {
	return c.deliverEvent("reactionRemoval", msg.Event, msg.Portal, msg.TargetReaction.MessageID)
}
