import { defineHomeserverContract } from "../contract/homeserver-contract";
import { startSynapse } from "./synapse";

defineHomeserverContract(appservices => startSynapse({ appservices }));
