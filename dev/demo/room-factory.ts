import {
  createMatrixDirectChat,
  createMatrixGroupChat,
  type Deployment,
  type DirectChat,
  type GroupChat,
  type MatrixUser,
  type RemoteContact,
  type RoomMember
} from "../../test/bridges";
import { enableEncryption } from "../../test/bridges/encryption-device";
import { declareFeatures } from "../../test/bridges/relations";
import type { SendOptions } from "../../test/bridges/room-member";
import type { BasicEvent } from "../../test/homeserver";
import { renderAvatar } from "./avatars/render-avatar";
import { getNetworkFeatures } from "./data/network-features";
import { ana } from "./data/people";
import type {
  DemoNetwork,
  DemoThread,
  GroupThread,
  Person
} from "./data/types";
import type { EncryptionDevices } from "./encryption-devices";
import { uploadAttachment, type DemoAttachment } from "./media/attachments";

export interface DemoRoom {
  roomId: string;
  thread: DemoThread;
  uploader: MatrixUser;
  getMember(person: Person): RoomMember;
  /** Encrypts if the room is encrypted, unlike the member's own method. Returns the event ID. */
  sendText(
    sender: Person,
    text: string,
    options?: SendOptions
  ): Promise<string>;
  sendEvent(
    sender: Person,
    event: BasicEvent,
    options?: SendOptions
  ): Promise<string>;
  sendAttachment(
    sender: Person,
    attachment: DemoAttachment,
    caption: string,
    options?: SendOptions
  ): Promise<string>;
}

/** Returns the `mxc://` URI, or undefined for no avatar. */
export async function uploadAvatar(
  uploader: MatrixUser,
  shapes: string | undefined
): Promise<string | undefined> {
  return shapes && uploader.uploadMedia(renderAvatar(shapes), "image/png");
}

/** Creates a thread's empty rooms, and the users in them. */
export class RoomFactory {
  private readonly matrixUsers = new Map<Person, Promise<MatrixUser>>();

  constructor(
    private readonly deployment: Deployment,
    private readonly encryptionDevices: EncryptionDevices
  ) {}

  async createRoom(
    thread: DemoThread,
    network: DemoNetwork
  ): Promise<DemoRoom> {
    const chat =
      "contact" in thread
        ? await this.createDirectChat(thread.contact, network)
        : await this.createGroupChat(thread, network);
    function getMember(person: Person) {
      if (person === ana) return chat.user;
      return "contact" in chat ? chat.contact : chat.getMember(person.name);
    }

    const features = getNetworkFeatures(network, "members" in thread);
    if (features) await declareFeatures(chat.creator, features);

    const isEncrypted = network === "matrix" || thread.isEncrypted;
    if (isEncrypted) await enableEncryption(chat.creator);
    const sendEvent = async (
      sender: Person,
      { type, content }: BasicEvent,
      options?: SendOptions
    ) => {
      if (!isEncrypted)
        return getMember(sender).sendEvent(type, content, options);
      const device = await this.encryptionDevices.getDevice(
        await this.getEncryptingUser(sender, network)
      );
      return device.sendEvent(getMember(sender), type, content, options);
    };

    return {
      roomId: chat.roomId,
      thread,
      uploader: this.deployment.user,
      getMember,
      sendEvent,
      sendText: (sender, body, options) =>
        sendEvent(
          sender,
          { type: "m.room.message", content: { msgtype: "m.text", body } },
          options
        ),
      sendAttachment: async (sender, attachment, caption, options) =>
        sendEvent(
          sender,
          await uploadAttachment(this.deployment.user, attachment, caption),
          options
        )
    };
  }

  private async getEncryptingUser(
    sender: Person,
    network: DemoNetwork
  ): Promise<MatrixUser> {
    const { user, bridges } = this.deployment;
    if (network !== "matrix") return bridges[network].bot;
    return sender === ana ? user : this.getMatrixUser(sender);
  }

  private async createDirectChat(
    person: Person,
    network: DemoNetwork
  ): Promise<DirectChat> {
    const { user, bridges } = this.deployment;
    return network === "matrix"
      ? createMatrixDirectChat({
          user,
          contact: await this.getMatrixUser(person)
        })
      : bridges[network].createDirectChat(
          await this.createRemoteContact(person)
        );
  }

  private async createGroupChat(
    { name, avatar, members }: GroupThread,
    network: DemoNetwork
  ): Promise<GroupChat> {
    const { user, bridges } = this.deployment;
    const avatarUrl = await uploadAvatar(user, avatar);
    if (network === "matrix") {
      const matrixUsers = await Promise.all(
        members.map(person => this.getMatrixUser(person))
      );
      return createMatrixGroupChat({
        user,
        name,
        avatarUrl,
        members: matrixUsers
      });
    }
    const contacts = await Promise.all(
      members.map(person => this.createRemoteContact(person))
    );
    return bridges[network].createGroupChat({
      name,
      avatarUrl,
      members: contacts
    });
  }

  private async createRemoteContact({
    name,
    phoneNumber,
    avatar
  }: Person): Promise<RemoteContact> {
    return {
      name,
      phoneNumber,
      avatarUrl: await uploadAvatar(this.deployment.user, avatar)
    };
  }

  private getMatrixUser(person: Person): Promise<MatrixUser> {
    const matrixUser =
      this.matrixUsers.get(person) ?? this.createMatrixUser(person);
    this.matrixUsers.set(person, matrixUser);
    return matrixUser;
  }

  private async createMatrixUser({
    name,
    username,
    avatar
  }: Person): Promise<MatrixUser> {
    if (!username)
      throw new Error(`"${name}" is in a Matrix room and has no username`);
    const avatarUrl = await uploadAvatar(this.deployment.user, avatar);
    return this.deployment.createMatrixUser({
      username,
      displayName: name,
      avatarUrl
    });
  }
}
