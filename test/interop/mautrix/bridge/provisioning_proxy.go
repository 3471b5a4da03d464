package main

import (
	"context"
	"encoding/json"
	"fmt"
	"log"
	"net/http"
	"net/url"
	"strings"

	"maunium.net/go/mautrix"
	"maunium.net/go/mautrix/bridgev2/bridgeconfig"
	"maunium.net/go/mautrix/federation"
	"maunium.net/go/mautrix/id"
)

// registerProvisioningProxy serves the provisioning API under /proxy with a
// stand-in for its OpenID check. The framework verifies an OpenID token over
// federation, which needs DNS, TLS and a public IP address. The proxy asks the
// loopback homeserver instead, and forwards the request with the shared secret.
func registerProvisioningProxy(router *http.ServeMux, config *bridgeconfig.Config) {
	proxy := http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if token, isOpenID := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer openid:"); isOpenID {
			userID := id.UserID(r.URL.Query().Get("user_id"))
			if err := verifyOpenIDToken(r.Context(), config.Homeserver.Address, token, userID); err != nil {
				log.Printf("Rejected the OpenID token of %s: %v", userID, err)
				mautrix.MUnknownToken.WithMessage("Invalid auth token").Write(w)
				return
			}
			r.Header.Set("Authorization", "Bearer "+config.Provisioning.SharedSecret)
		}
		router.ServeHTTP(w, r)
	})
	router.Handle("/proxy/_matrix/provision/", http.StripPrefix("/proxy", proxy))
}

func verifyOpenIDToken(ctx context.Context, homeserverURL, token string, expectedUserID id.UserID) error {
	userInfoURL := homeserverURL + "/_matrix/federation/v1/openid/userinfo?access_token=" + url.QueryEscape(token)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, userInfoURL, nil)
	if err != nil {
		return err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("userinfo returned status %d", response.StatusCode)
	}
	var userInfo federation.RespOpenIDUserInfo
	if err := json.NewDecoder(response.Body).Decode(&userInfo); err != nil {
		return err
	}
	if userInfo.Sub != expectedUserID {
		return fmt.Errorf("the token belongs to %s", userInfo.Sub)
	}
	return nil
}
