package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"go.mau.fi/util/exhttp"
	"maunium.net/go/mautrix"
	"maunium.net/go/mautrix/bridgev2/networkid"
	"maunium.net/go/mautrix/bridgev2/status"
)

const controlRequestTimeout = 30 * time.Second

// registerControlAPI adds the routes that the TypeScript driver calls.
func registerControlAPI(router *http.ServeMux, c *connector) {
	const accountPath = "/control/accounts/{loginID}"
	router.Handle("PUT "+accountPath, createHandler(c, c.putProfile))
	router.Handle("PUT "+accountPath+"/state", createHandler(c, c.putState))
	router.Handle("PUT "+accountPath+"/next-failure", createHandler(c, putNextFailure))
	router.Handle("POST "+accountPath+"/login-actions", createHandler(c, postLoginAction))
	router.Handle("POST "+accountPath+"/remote-events", createHandler(c, c.postRemoteEvent))
	router.Handle("GET "+accountPath+"/delivered-events", createHandler(c, getDeliveredEvents))
	// Registered last, because the driver takes a response as proof that all routes exist.
	router.HandleFunc("GET /control/ready", func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusNoContent)
	})
}

// createHandler resolves the account in the path, decodes the body and encodes the result.
func createHandler[Body any](c *connector, handleRequest func(context.Context, *account, Body) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var body Body
		if r.Method != http.MethodGet {
			if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
				mautrix.MBadJSON.WithMessage("%v", err).Write(w)
				return
			}
		}
		ctx, cancel := context.WithTimeout(r.Context(), controlRequestTimeout)
		defer cancel()
		account := c.getOrCreateAccount(networkid.UserLoginID(r.PathValue("loginID")))
		result, err := handleRequest(ctx, account, body)
		if err != nil {
			mautrix.MUnknown.WithMessage("%v", err).Write(w)
			return
		}
		exhttp.WriteJSONResponse(w, http.StatusOK, result)
	}
}

func (c *connector) getClient(account *account) (*client, error) {
	login := c.bridge.GetCachedUserLoginByID(account.loginID)
	if login == nil {
		return nil, fmt.Errorf("the bridge has no login with ID %s", account.loginID)
	}
	return login.Client.(*client), nil
}

func (c *connector) putProfile(_ context.Context, account *account, profile accountProfile) (any, error) {
	if isNew := account.getProfile().MatrixUserID == ""; isNew {
		c.nextAccounts.Set(profile.MatrixUserID, account)
	}
	account.setProfile(profile)
	return nil, nil
}

func (c *connector) putState(_ context.Context, account *account, state status.BridgeState) (any, error) {
	client, err := c.getClient(account)
	if err != nil {
		return nil, err
	}
	client.setState(state)
	return nil, nil
}

func (c *connector) postRemoteEvent(ctx context.Context, account *account, remote remoteEvent) (any, error) {
	client, err := c.getClient(account)
	if err != nil {
		return nil, err
	}
	return client.bridgeRemoteEvent(ctx, remote)
}

func putNextFailure(_ context.Context, account *account, failure deliveryFailure) (any, error) {
	account.setNextFailure(failure)
	return nil, nil
}

func postLoginAction(ctx context.Context, account *account, action loginAction) (any, error) {
	select {
	case account.loginActions <- action:
		return nil, nil
	case <-ctx.Done():
		return nil, fmt.Errorf("no login to account %s is displaying a code: %w", account.loginID, ctx.Err())
	}
}

func getDeliveredEvents(_ context.Context, account *account, _ struct{}) (any, error) {
	return account.listDeliveredEvents(), nil
}
