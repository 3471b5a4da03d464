// Child process of process-kill.test.ts. Arguments: directory, delivery as JSON, write position.
import { deliverRoomKey } from "../../crypto/room-key-delivery";

const [directory = "", deliveryJson = "", killPosition] = process.argv.slice(2);
let position = 0;

void deliverRoomKey(directory, JSON.parse(deliveryJson), () => {
  if (position++ === Number(killPosition)) process.kill(process.pid, "SIGKILL");
});
