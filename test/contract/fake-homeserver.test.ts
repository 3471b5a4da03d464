import { startHomeserver } from "../homeserver";
import { defineHomeserverContract } from "./homeserver-contract";

defineHomeserverContract(appservices => startHomeserver({ appservices }));
