// Command bridge is a test fixture: the mautrix bridge framework with a network
// connector that tests script over HTTP. It contacts only the homeserver.
package main

import (
	"io"
	"log"
	"os"

	"maunium.net/go/mautrix/bridgev2/matrix/mxmain"
)

func main() {
	definition, err := readNetworkDefinition("network.json")
	if err != nil {
		log.Fatal(err)
	}
	network := newConnector(definition)
	bridgeMain := mxmain.BridgeMain{
		Name:        "mautrix-" + definition.Name.NetworkID,
		Description: "A bridge to a scripted network",
		Version:     "0.1.0",
		Connector:   network,
	}
	bridgeMain.PostStart = func() {
		router := bridgeMain.Matrix.AS.Router
		registerProvisioningProxy(router, bridgeMain.Config)
		registerControlAPI(router, network)
		go stopWhenStdinCloses(&bridgeMain)
	}
	bridgeMain.InitVersion("v0.1.0", "unknown", "unknown")
	bridgeMain.Run()
}

// stopWhenStdinCloses prevents an orphan process when the test runner is killed.
func stopWhenStdinCloses(bridgeMain *mxmain.BridgeMain) {
	if _, err := io.Copy(io.Discard, os.Stdin); err != nil {
		bridgeMain.Log.Err(err).Msg("Failed to read stdin")
	}
	bridgeMain.TriggerStop(0)
}
