package main

import (
	"errors"
	"sync"

	"maunium.net/go/mautrix/bridgev2"
	"maunium.net/go/mautrix/bridgev2/networkid"
	"maunium.net/go/mautrix/event"
	"maunium.net/go/mautrix/id"
)

// accountProfile is the part of an account that the test declares.
type accountProfile struct {
	MatrixUserID   id.UserID  `json:"matrixUserId"`
	LoginName      string     `json:"loginName"`
	SuccessMessage string     `json:"successMessage"`
	Self           remoteUser `json:"self"`
	Contacts       []contact  `json:"contacts"`
}

type contact struct {
	User remoteUser `json:"user"`
	Chat remoteChat `json:"chat"`
}

// deliveredEvent is a Matrix event that reached the remote network.
type deliveredEvent struct {
	ID      networkid.MessageID `json:"id"`
	ChatID  networkid.PortalID  `json:"chatId"`
	Content map[string]any      `json:"content"`
}

type deliveryFailure struct {
	Message     string `json:"message"`
	IsCertain   bool   `json:"isCertain"`
	IsPermanent bool   `json:"isPermanent"`
}

func (f *deliveryFailure) toError() error {
	messageStatus := event.MessageStatusRetriable
	if f.IsPermanent {
		messageStatus = event.MessageStatusFail
	}
	return bridgev2.WrapErrorInStatus(errors.New(f.Message)).
		WithStatus(messageStatus).
		WithErrorReason(event.MessageStatusNetworkError).
		WithIsCertain(f.IsCertain).
		WithErrorAsMessage().
		WithSendNotice(true)
}

// account is an account on the remote network. It outlives the bridge's logins to it.
type account struct {
	loginID networkid.UserLoginID
	// Unbuffered, so that a send completes only when a login process has received the action.
	loginActions chan loginAction

	mutex           sync.Mutex
	profile         accountProfile
	deliveredEvents []deliveredEvent
	nextFailure     *deliveryFailure
}

func newAccount(loginID networkid.UserLoginID) *account {
	return &account{loginID: loginID, loginActions: make(chan loginAction)}
}

func (a *account) getProfile() accountProfile {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	return a.profile
}

func (a *account) setProfile(profile accountProfile) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.profile = profile
}

func (a *account) setNextFailure(failure deliveryFailure) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.nextFailure = &failure
}

// deliverEvent records the event, or consumes and returns the scripted failure.
func (a *account) deliverEvent(delivered deliveredEvent) error {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if failure := a.nextFailure; failure != nil {
		a.nextFailure = nil
		return failure.toError()
	}
	a.deliveredEvents = append(a.deliveredEvents, delivered)
	return nil
}

func (a *account) listDeliveredEvents() []deliveredEvent {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	return append([]deliveredEvent{}, a.deliveredEvents...)
}
