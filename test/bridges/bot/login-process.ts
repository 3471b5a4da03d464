import type { RoomMember } from "../room-member";
import type { DisplayScript, FlowScript } from "./login-flows";

const EDIT_FALLBACK_LENGTH = 50;

/** One login in progress. `onEnd` sends its result: a failure if it is given a reason. */
export class LoginProcess {
  private stepIndex = -1;
  private qrEventId?: string;

  constructor(
    private readonly room: RoomMember,
    private readonly flow: FlowScript,
    private readonly onEnd: (failureReason?: string) => Promise<void>,
    private readonly onDisplay: (process: LoginProcess) => void
  ) {}

  private get step() {
    return this.flow.steps[this.stepIndex];
  }

  /** Moves on, as when the displayed code has been scanned or entered. */
  async completeStep(): Promise<void> {
    await this.redactQrCode();
    this.stepIndex += 1;
    const { step } = this;
    if (!step) return this.onEnd();
    if ("display" in step) {
      await this.displayValue(step);
      return this.onDisplay(this);
    }
    if (step.instruction) await this.room.sendNotice(step.instruction);
    await this.room.sendNotice(step.prompt);
  }

  async refreshCode(value: string): Promise<void> {
    const { step } = this;
    if (!step || !("display" in step))
      throw new Error("The login displays no code");
    await this.displayValue({ ...step, value });
  }

  async failLogin(reason: string): Promise<void> {
    await this.redactQrCode();
    await this.onEnd(reason);
  }

  timeOutLogin(): Promise<void> {
    return this.failLogin(
      "Entering code or scanning QR timed out. Please try again."
    );
  }

  /** Returns false if the current step takes no input. */
  async submitInput(input: string): Promise<boolean> {
    const { step } = this;
    if (!step || "display" in step) return false;
    const refusal = step.getRefusal?.(input);
    if (!refusal) await this.completeStep();
    else for (const text of refusal) await this.room.sendNotice(text);
    return true;
  }

  private async displayValue({ display, instruction, value }: DisplayScript) {
    await this.room.sendNotice(instruction);
    if (display === "qr") await this.sendQrCode(value);
    else
      await this.room.sendNotice(display === "code" ? `\`${value}\`` : value);
  }

  /** Every code after the first is an edit of the first. */
  private async sendQrCode(payload: string) {
    const content = {
      msgtype: "m.image",
      body: payload,
      filename: "qr.png",
      url: "mxc://example.org/qr"
    };
    const eventId = await this.room.sendEvent("m.room.message", {
      ...content,
      ...(this.qrEventId && {
        body: `${payload.slice(0, EDIT_FALLBACK_LENGTH)}[edit fallback cut…]`,
        "m.new_content": content,
        "m.relates_to": { rel_type: "m.replace", event_id: this.qrEventId }
      })
    });
    this.qrEventId ??= eventId;
  }

  private async redactQrCode() {
    if (this.qrEventId) await this.room.redact(this.qrEventId);
    this.qrEventId = undefined;
  }
}
