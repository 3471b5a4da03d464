package main

import (
	"context"
	"errors"
	"fmt"

	"maunium.net/go/mautrix/bridgev2"
	"maunium.net/go/mautrix/bridgev2/database"
	"maunium.net/go/mautrix/bridgev2/status"
)

// loginAction is what the remote network does while a QR or pairing code is displayed.
type loginAction struct {
	// "refresh", "confirm" or "fail".
	Type string `json:"type"`
	// The new code for "refresh", or the error message for "fail".
	Value string `json:"value"`
}

// loginProcess runs the steps of a loginFlow in order.
type loginProcess struct {
	connector *connector
	user      *bridgev2.User
	flow      loginFlow
	account   *account
	stepIndex int
}

var (
	_ bridgev2.LoginProcessWithOverride   = (*loginProcess)(nil)
	_ bridgev2.LoginProcessDisplayAndWait = (*loginProcess)(nil)
	_ bridgev2.LoginProcessUserInput      = (*loginProcess)(nil)
)

func (p *loginProcess) Start(context.Context) (*bridgev2.LoginStep, error) {
	account, exists := p.connector.nextAccounts.Get(p.user.MXID)
	if !exists {
		return nil, fmt.Errorf("no remote account exists for %s; call createAccount first", p.user.MXID)
	}
	p.account = account
	return p.convertStep(p.flow.Steps[0]), nil
}

func (p *loginProcess) StartWithOverride(_ context.Context, login *bridgev2.UserLogin) (*bridgev2.LoginStep, error) {
	p.account = p.connector.getOrCreateAccount(login.ID)
	return p.convertStep(p.flow.Steps[0]), nil
}

// Cancel has nothing to release: the framework cancels the context of Wait.
func (p *loginProcess) Cancel() {}

func (p *loginProcess) Wait(ctx context.Context) (*bridgev2.LoginStep, error) {
	select {
	case action := <-p.account.loginActions:
		return p.applyAction(ctx, action)
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

func (p *loginProcess) applyAction(ctx context.Context, action loginAction) (*bridgev2.LoginStep, error) {
	switch action.Type {
	case "refresh":
		step := p.flow.Steps[p.stepIndex]
		step.Display = &bridgev2.LoginDisplayAndWaitParams{Type: step.Display.Type, Data: action.Value}
		return p.convertStep(step), nil
	case "confirm":
		return p.advanceStep(ctx)
	case "fail":
		return nil, errors.New(action.Value)
	default:
		return nil, fmt.Errorf("unknown login action type %q", action.Type)
	}
}

func (p *loginProcess) SubmitUserInput(ctx context.Context, input map[string]string) (*bridgev2.LoginStep, error) {
	step := p.flow.Steps[p.stepIndex]
	if step.ExpectedInput != "" && input[step.Field.ID] != step.ExpectedInput {
		step.Instructions = step.RetryInstructions
		return p.convertStep(step), nil
	}
	return p.advanceStep(ctx)
}

func (p *loginProcess) advanceStep(ctx context.Context) (*bridgev2.LoginStep, error) {
	p.stepIndex++
	if p.stepIndex == len(p.flow.Steps) {
		return p.completeLogin(ctx)
	}
	return p.convertStep(p.flow.Steps[p.stepIndex]), nil
}

func (p *loginProcess) convertStep(step loginStep) *bridgev2.LoginStep {
	converted := &bridgev2.LoginStep{
		StepID:       fmt.Sprintf("%s.%d", p.flow.ID, p.stepIndex),
		Instructions: step.Instructions,
	}
	if step.Display != nil {
		converted.Type = bridgev2.LoginStepTypeDisplayAndWait
		converted.DisplayAndWaitParams = step.Display
	} else {
		converted.Type = bridgev2.LoginStepTypeUserInput
		converted.UserInputParams = &bridgev2.LoginUserInputParams{Fields: []bridgev2.LoginInputDataField{*step.Field}}
	}
	return converted
}

func (p *loginProcess) completeLogin(ctx context.Context) (*bridgev2.LoginStep, error) {
	profile := p.account.getProfile()
	login, err := p.user.NewLogin(ctx, &database.UserLogin{
		ID:            p.account.loginID,
		RemoteName:    profile.LoginName,
		RemoteProfile: status.RemoteProfile{Phone: profile.Self.PhoneNumber},
		Metadata:      &loginMetadata{UserID: profile.Self.ID},
	}, nil)
	if err != nil {
		return nil, err
	}
	login.Client.Connect(ctx)
	return &bridgev2.LoginStep{
		Type:           bridgev2.LoginStepTypeComplete,
		StepID:         p.flow.ID + ".complete",
		Instructions:   profile.SuccessMessage,
		CompleteParams: &bridgev2.LoginCompleteParams{UserLoginID: login.ID, UserLogin: login},
	}, nil
}
